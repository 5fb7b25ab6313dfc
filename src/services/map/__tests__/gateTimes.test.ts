import { buildPlace } from '../../../../test/factories';
import { MINUTE_MS } from '../../../utils/parkTime';
import { getGateCountdown, getGateTimes, getPlaceGateHours } from '../gateTimes';

const GATE_TIMES = [
  { month: 1, entranceOpens: '05:30', campOpens: '04:30', closes: '18:30' },
  { month: 2, entranceOpens: '05:30', campOpens: '05:30', closes: '18:30' },
];

it('takes the month from park time', () => {
  expect(getGateTimes(GATE_TIMES, Date.parse('2027-01-31T22:30:00Z')).month).toBe(2);
});

it.each([
  ['16:29', undefined],
  ['16:30', 120 * MINUTE_MS],
  ['18:29', MINUTE_MS],
  ['18:30', undefined],
])('counts down at %s with %s ms left', (time, expected) => {
  expect(getGateCountdown(GATE_TIMES, Date.parse(`2027-01-08T${time}:00+02:00`))?.remainingMs).toBe(
    expected,
  );
});

it.each([
  ['camp', '04:30'],
  ['gate', '05:30'],
  ['picnic', undefined],
] as const)('opens a %s at %s', (type, expected) => {
  expect(getPlaceGateHours(buildPlace({ type }), GATE_TIMES, Date.now())?.opens).toBe(expected);
});
