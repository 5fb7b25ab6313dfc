import type { ChecklistEntry, PositionChoice } from '../../types/checklist';
import type { Coordinate } from '../../types/geo';
import type { Fix } from '../../types/position';
import { MINUTE_MS } from '../../utils/parkTime';

/** At game-viewing speed, a car moves about a kilometre in this time. */
const FIX_TIME_TOLERANCE_MS = 2 * MINUTE_MS;

/** `entry` is undefined for a new entry. An edit never takes a fix automatically. */
export function getInitialChoice(entry: ChecklistEntry | undefined): PositionChoice {
  if (!entry) {
    return { source: 'automatic', fix: null };
  }
  return entry.position ? { source: 'saved', coordinate: entry.position } : { source: 'none' };
}

/** True if `fix` was taken close enough to `seenAt` to stand for the sighting's position. */
export function isFixNearTime(fix: Fix, seenAt: number): boolean {
  return Math.abs(fix.timestamp - seenAt) <= FIX_TIME_TOLERANCE_MS;
}

function getFixCoordinate({ lat, lon }: Fix): Coordinate {
  return { lat, lon };
}

/** Returns the position to store. An automatic fix does not apply to a back-dated `seenAt`. */
export function resolvePosition(choice: PositionChoice, seenAt: number): Coordinate | null {
  switch (choice.source) {
    case 'automatic':
      return choice.fix && isFixNearTime(choice.fix, seenAt) ? getFixCoordinate(choice.fix) : null;
    case 'currentFix':
    case 'staleFix':
      return getFixCoordinate(choice.fix);
    case 'map':
    case 'saved':
      return choice.coordinate;
    case 'none':
      return null;
  }
}
