import { offsetNorth } from '../../../../test/factories';
import type { ParkExtent } from '../../../types/park';
import { isOutsideParkMap } from '../parkBounds';

const TRIANGULAR_PARK: ParkExtent = {
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [31, -23],
        [32, -23],
        [32, -25],
        [31, -23],
      ],
    ],
  },
  bounds: [30.8, -25.2, 32.2, -22.8],
};
const ON_NORTHERN_EDGE = { lat: -23, lon: 31.5 };

it.each([
  ['deep inside the boundary', { lat: -23.5, lon: 31.7 }, false],
  ['19.9 km outside an edge', offsetNorth(ON_NORTHERN_EDGE, 19_900), false],
  ['20.1 km outside an edge', offsetNorth(ON_NORTHERN_EDGE, 20_100), true],
  ['inside the bounding box but far from the boundary', { lat: -24.9, lon: 31.1 }, true],
  ['on another continent', { lat: 51.5, lon: -0.1 }, true],
])('classifies a position %s', (_, position, expected) => {
  expect(isOutsideParkMap(position, TRIANGULAR_PARK)).toBe(expected);
});
