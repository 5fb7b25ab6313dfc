import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/parkTime';
import { formatOfflineMessage } from '../feedLabels';

it.each([
  [0, 'Offline – updated under 1 min ago'],
  [42 * MINUTE_MS, 'Offline – updated 42 min ago'],
  [3 * HOUR_MS, 'Offline – updated 3 h ago'],
  [DAY_MS, 'Offline – updated 1 day ago'],
  [2 * DAY_MS, 'Offline – updated 2 days ago'],
])('formats a cache age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatOfflineMessage(Date.now() - ageMs, Date.now())).toBe(expected);
});
