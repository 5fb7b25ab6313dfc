import { formatElapsedTime } from '../../utils/parkTime';

export function formatOfflineMessage(lastFetchedAt: number, now: number): string {
  return `Offline – updated ${formatElapsedTime(lastFetchedAt, now)}`;
}
