import type { Fix, PositionStatus } from '../../types/position';
import { formatAge, MINUTE_MS } from '../../utils/parkTime';

/** What the visitor must do in each status in which no fix can arrive. */
export const LOCATION_OFF_HINTS = {
  notAsked: 'It works without a signal',
  denied: 'Tap to allow it for Veldmark',
  blocked: 'Allow it in Settings',
  servicesOff: 'Switch it on in Settings',
};

/** True if the app should offer "Turn on location". */
export function isLocationOff(status: PositionStatus): status is keyof typeof LOCATION_OFF_HINTS {
  return status in LOCATION_OFF_HINTS;
}

/** Completes a phrase such as "Last position …". A stale fix is never "just now". */
export function formatFixAge(fix: Fix, now: number): string {
  return now - fix.timestamp < MINUTE_MS
    ? 'under 1 min ago'
    : formatAge(fix.timestamp, now).toLowerCase();
}
