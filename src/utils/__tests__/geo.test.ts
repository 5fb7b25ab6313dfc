import fc from 'fast-check';
import { SATARA, SKUKUZA } from '../../../test/factories';
import { formatDirection, formatDistance } from '../format';
import { buildCircle, findWithinRadius, getBearingDeg, getDistanceM, toCoordinate } from '../geo';
import { isInsidePolygon } from '../planarGeometry';

const anyCoordinate = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const parkCoordinate = fc
  .record({
    lat: fc.integer({ min: -25_100, max: -24_900 }),
    lon: fc.integer({ min: 31_500, max: 31_700 }),
  })
  .map(({ lat, lon }) => ({ lat: lat / 1000, lon: lon / 1000 }));

describe('getDistanceM', () => {
  it('gives 69.8 km from Skukuza to Satara', () => {
    expect(formatDistance(getDistanceM(SKUKUZA, SATARA))).toBe('69.8 km');
  });

  it('is zero from a point to itself', () => {
    fc.assert(fc.property(anyCoordinate, point => getDistanceM(point, point) === 0));
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(anyCoordinate, anyCoordinate, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(getDistanceM(to, from), 3);
      }),
    );
  });

  it('satisfies the triangle inequality to within a metre', () => {
    fc.assert(
      fc.property(anyCoordinate, anyCoordinate, anyCoordinate, (from, via, to) => {
        expect(getDistanceM(from, to)).toBeLessThanOrEqual(
          getDistanceM(from, via) + getDistanceM(via, to) + 1,
        );
      }),
    );
  });
});

it.each([
  [0.1, 0, 'north'],
  [0.1, -0.01, 'north'],
  [0, 0.1, 'east'],
  [-0.1, 0.1, 'south-east'],
  [0, -0.1, 'west'],
])(
  'names the direction of an offset of %d° latitude and %d° longitude',
  (latDelta, lonDelta, expected) => {
    const destination = { lat: SKUKUZA.lat + latDelta, lon: SKUKUZA.lon + lonDelta };

    expect(formatDirection(getBearingDeg(SKUKUZA, destination))).toBe(expected);
  },
);

it('finds the same points within a radius as measuring every point', () => {
  fc.assert(
    fc.property(fc.array(parkCoordinate, { minLength: 20 }), parkCoordinate, (points, center) => {
      const expected = points
        .map(point => getDistanceM(center, point))
        .filter(distanceM => distanceM <= 5000)
        .sort((first, second) => first - second);

      expect(findWithinRadius(points, center, 5000).map(match => match.distanceM)).toEqual(
        expected,
      );
    }),
  );
});

it('builds a circle whose vertices are all at the radius', () => {
  const distances = buildCircle(SKUKUZA, 5000).coordinates[0].map(vertex =>
    formatDistance(getDistanceM(SKUKUZA, toCoordinate(vertex))),
  );

  expect(new Set(distances)).toEqual(new Set(['5.0 km']));
});

it('treats a point in a hole as outside the polygon', () => {
  const rings = [5000, 1000].map(radiusM => buildCircle(SKUKUZA, radiusM).coordinates[0]);

  expect(isInsidePolygon(SKUKUZA, { type: 'Polygon', coordinates: rings })).toBe(false);
});
