import type { ChecklistEntry } from '../../types/checklist';
import { getParkDayIndex } from '../../utils/parkTime';

export type ChecklistRow =
  | { kind: 'day'; key: string; timestamp: number }
  | { kind: 'entry'; key: string; entry: ChecklistEntry };

/** Inserts a heading before each park calendar day. `entries` must be sorted by `seenAt`. */
export function groupEntriesByDay(entries: readonly ChecklistEntry[]): ChecklistRow[] {
  const rows: ChecklistRow[] = [];
  let previousDayIndex: number | null = null;
  for (const entry of entries) {
    const dayIndex = getParkDayIndex(entry.seenAt);
    if (dayIndex !== previousDayIndex) {
      rows.push({ kind: 'day', key: String(dayIndex), timestamp: entry.seenAt });
      previousDayIndex = dayIndex;
    }
    rows.push({ kind: 'entry', key: entry.id, entry });
  }
  return rows;
}
