import type { Fix, PositionStatus } from '../../types/position';
import { formatDistance } from '../../utils/format';
import { formatElapsedTime } from '../../utils/parkTime';

const MAX_PRECISE_ACCURACY_M = 200;

/** What the visitor must do in each status in which no fix can arrive. */
export const LOCATION_OFF_HINTS = {
  notAsked: 'It works without a signal',
  denied: 'Tap to allow precise location',
  blocked: 'Allow precise location in Settings',
  servicesOff: 'Switch it on in Settings',
};

/** True if the app should offer "Turn on location". */
export function isLocationOff(status: PositionStatus): status is keyof typeof LOCATION_OFF_HINTS {
  return status in LOCATION_OFF_HINTS;
}

/** Completes a phrase such as "Last position …". */
export function formatFixAge(fix: Fix, now: number): string {
  return formatElapsedTime(fix.timestamp, now);
}

/** True for a weak first fix, and for every fix while iOS's Precise Location is off. */
export function isFixApproximate(fix: Fix): boolean {
  return fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

export function formatAccuracyWarning(fix: Fix): string {
  return `Your position may be ${formatDistance(fix.accuracyM)} out`;
}
