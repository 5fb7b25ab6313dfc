import type { GateTimes, Place } from '../../types/park';
import { getParkMonth, HOUR_MS, setParkTime } from '../../utils/parkTime';

const COUNTDOWN_DURATION_MS = 2 * HOUR_MS;

export function getGateTimes(gateTimes: readonly GateTimes[], timestamp: number): GateTimes {
  return gateTimes[getParkMonth(timestamp) - 1];
}

/** Returns null for a place that is neither a camp nor a gate. */
export function getPlaceGateHours(
  place: Place,
  gateTimes: readonly GateTimes[],
  now: number,
): { opens: string; closes: string } | null {
  const { entranceOpens, campOpens, closes } = getGateTimes(gateTimes, now);
  if (place.type === 'camp') {
    return { opens: campOpens, closes };
  }
  return place.type === 'gate' ? { opens: entranceOpens, closes } : null;
}

/** Returns the time left in the last two hours before the gates close, and null at other times. */
export function getGateCountdown(
  gateTimes: readonly GateTimes[],
  now: number,
): { closes: string; remainingMs: number } | null {
  const { closes } = getGateTimes(gateTimes, now);
  const remainingMs = setParkTime(now, closes) - now;
  return remainingMs > 0 && remainingMs <= COUNTDOWN_DURATION_MS ? { closes, remainingMs } : null;
}
