import { formatPlaybackTime } from '../mediaLabels';

it.each([
  [8, '0:08'],
  [0.2, '0:01'],
  [59.5, '1:00'],
  [-1.2, '0:00'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatPlaybackTime(durationSec)).toBe(expectedText);
});
