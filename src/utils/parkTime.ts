export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** UTC+2 all year. */
export const PARK_TIME_ZONE = 'Africa/Johannesburg';
export const PARK_UTC_OFFSET_MS = 2 * HOUR_MS;

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: PARK_TIME_ZONE,
});

/** Number of park calendar days from 1 January 1970 to `timestamp`. */
export function getParkDayIndex(timestamp: number): number {
  return Math.floor((timestamp + PARK_UTC_OFFSET_MS) / DAY_MS);
}

/** Returns 1 for January. */
export function getParkMonth(timestamp: number): number {
  return new Date(timestamp + PARK_UTC_OFFSET_MS).getUTCMonth() + 1;
}

/** Returns the timestamp of `time` (HH:MM) on the park calendar day of `timestamp`. */
export function setParkTime(timestamp: number, time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  const dayStart = getParkDayIndex(timestamp) * DAY_MS - PARK_UTC_OFFSET_MS;
  return dayStart + hours * HOUR_MS + minutes * MINUTE_MS;
}

/** Returns HH:MM. */
export function formatParkTime(timestamp: number): string {
  return new Date(timestamp + PARK_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns, for example, "8 January 2027". */
export function formatParkDate(timestamp: number): string {
  return dateFormat.format(timestamp);
}

function countParkDays(timestamp: number, now: number): number {
  return getParkDayIndex(now) - getParkDayIndex(timestamp);
}

/** Minutes under an hour, hours under a day, then park calendar days. Always ends in "ago". */
export function formatElapsedTime(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) {
    return 'under 1 min ago';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  const dayCount = countParkDays(timestamp, now);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

/** Returns "Just now" or "Yesterday" where they apply, otherwise `formatElapsedTime`. */
export function formatAge(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs >= DAY_MS && countParkDays(timestamp, now) === 1) {
    return 'Yesterday';
  }
  return formatElapsedTime(timestamp, now);
}

/** Rounds up to whole minutes: "45 min", "2 h", "1 h 20 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
