import { MINUTE_MS } from '../../utils/parkTime';

export const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Returns the time until the next request is allowed, or 0. A `lastFetchedAt` after `now` means that
 * the clock was set back; it allows a request, or the feed would stay blocked until that time.
 */
export function getThrottleDelayMs(lastFetchedAt: number | null, now: number): number {
  if (lastFetchedAt === null || lastFetchedAt > now) {
    return 0;
  }
  return Math.max(0, lastFetchedAt + REFRESH_INTERVAL_MS - now);
}
