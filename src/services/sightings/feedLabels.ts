import { formatAge } from '../../utils/parkTime';

const ELAPSED_TIME_LABELS: Record<string, string> = {
  'Just now': 'under 1 min ago',
  Yesterday: '1 day ago',
};

/** The message always has the form "Offline – updated X ago". */
export function formatOfflineMessage(lastFetchedAt: number, now: number): string {
  const age = formatAge(lastFetchedAt, now);
  return `Offline – updated ${ELAPSED_TIME_LABELS[age] ?? age}`;
}
