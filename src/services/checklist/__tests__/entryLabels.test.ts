import { buildPlace, JOHANNESBURG, offsetNorth, SKUKUZA } from '../../../../test/factories';
import { formatDay, formatPosition } from '../entryLabels';

describe('formatDay', () => {
  it.each([
    ['2027-01-07T22:00:00Z', 'Today'],
    ['2027-01-07T21:59:59Z', 'Yesterday'],
    ['2027-01-06T21:59:59Z', '6 January 2027'],
    ['2027-01-08T22:00:00Z', '9 January 2027'],
  ])('labels %s as %s', (time, expectedLabel) => {
    expect(formatDay(Date.parse(time), Date.now())).toBe(expectedLabel);
  });
});

describe('formatPosition', () => {
  const places = [buildPlace(), buildPlace({ name: 'Lake Panic', ...offsetNorth(SKUKUZA, 3000) })];

  it('names the nearest place within 5 km', () => {
    expect(formatPosition(offsetNorth(SKUKUZA, 2000), places)).toBe('near Lake Panic');
  });

  it('gives the distance and direction from a place beyond 5 km', () => {
    expect(formatPosition(offsetNorth(SKUKUZA, -8000), places)).toBe('8.0 km south of Skukuza');
  });

  it('gives coordinates far from every place', () => {
    expect(formatPosition(JOHANNESBURG, places)).toBe('-26.2041, 28.0473');
  });
});
