import fc from 'fast-check';
import {
  DAY_MS,
  formatAge,
  formatElapsedTime,
  HOUR_MS,
  MINUTE_MS,
  PARK_TIME_ZONE,
} from '../parkTime';

const timestamps = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: PARK_TIME_ZONE });

/** Uses the time zone database, independently of the fixed offset in `formatAge`. */
function countCalendarDays(from: number, to: number) {
  return (Date.parse(isoDateFormat.format(to)) - Date.parse(isoDateFormat.format(from))) / DAY_MS;
}

function parseAgeMs(label: string) {
  const fixedAges: Record<string, number> = { 'Just now': 0, Yesterday: DAY_MS };
  const unitDurations: Record<string, number> = { min: MINUTE_MS, h: HOUR_MS, days: DAY_MS };
  const [count, unit] = label.split(' ');
  return fixedAges[label] ?? Number(count) * unitDurations[unit];
}

describe('formatAge', () => {
  it('returns "Just now" for an age under a minute or a time in the future', () => {
    fc.assert(
      fc.property(timestamps, fc.integer({ min: -DAY_MS, max: MINUTE_MS - 1 }), (now, ageMs) => {
        expect(formatAge(now - ageMs, now)).toBe('Just now');
      }),
    );
  });

  it.each([
    { unit: 'min', unitMs: MINUTE_MS, maxCount: 59 },
    { unit: 'h', unitMs: HOUR_MS, maxCount: 23 },
  ])('rounds down to whole units up to $maxCount $unit', ({ unit, unitMs, maxCount }) => {
    const counts = fc.integer({ min: 1, max: maxCount });
    fc.assert(
      fc.property(timestamps, counts, fc.nat(unitMs - 1), (now, count, remainderMs) => {
        expect(formatAge(now - count * unitMs - remainderMs, now)).toBe(`${count} ${unit} ago`);
      }),
    );
  });

  it('counts park calendar days from 24 hours on', () => {
    fc.assert(
      fc.property(timestamps, fc.integer({ min: DAY_MS, max: 5 * DAY_MS }), (now, ageMs) => {
        const dayCount = countCalendarDays(now - ageMs, now);
        expect(formatAge(now - ageMs, now)).toBe(
          dayCount === 1 ? 'Yesterday' : `${dayCount} days ago`,
        );
      }),
    );
  });

  it('never decreases as time passes', () => {
    const durations = fc.nat(2 * DAY_MS);
    fc.assert(
      fc.property(timestamps, durations, durations, (timestamp, ageMs, delayMs) => {
        const earlierAgeMs = parseAgeMs(formatAge(timestamp, timestamp + ageMs));
        const laterAgeMs = parseAgeMs(formatAge(timestamp, timestamp + ageMs + delayMs));
        expect(laterAgeMs).toBeGreaterThanOrEqual(earlierAgeMs);
      }),
    );
  });

  it.each([
    ['2027-01-07T23:59:00+02:00', 'Yesterday'],
    ['2027-01-08T00:00:00+02:00', '2 days ago'],
  ])('changes day at midnight in the park: at %s it returns "%s"', (now, expected) => {
    expect(formatAge(Date.parse('2027-01-06T23:00:00+02:00'), Date.parse(now))).toBe(expected);
  });
});

describe('formatElapsedTime', () => {
  const now = Date.parse('2027-01-08T10:00:00+02:00');

  it.each([
    [MINUTE_MS - 1, 'under 1 min ago'],
    [MINUTE_MS, '1 min ago'],
    [DAY_MS - 1, '23 h ago'],
    [DAY_MS, '1 day ago'],
    [35 * HOUR_MS, '2 days ago'],
  ])('formats %i ms as "%s"', (elapsedMs, expected) => {
    expect(formatElapsedTime(now - elapsedMs, now)).toBe(expected);
  });
});
