import { offsetNorth, SKUKUZA } from '../../../../test/factories';
import { buildCircle } from '../../../utils/geo';
import { buildFeature, buildPointFeature } from '../overlays/features';
import { resolveTap } from '../tapResolution';

function buildPoint(kind: string, distanceM: number) {
  return buildPointFeature(offsetNorth(SKUKUZA, distanceM), { kind, id: `${kind}-id` });
}

function buildSegment(id: number, distanceM: number) {
  const { lat, lon } = offsetNorth(SKUKUZA, distanceM);
  return buildFeature(
    {
      type: 'LineString',
      coordinates: [
        [lon - 0.01, lat],
        [lon + 0.01, lat],
      ],
    },
    { id, bin: 0 },
  );
}

function buildPrideArea(id: string, distanceM: number) {
  return buildFeature(buildCircle(offsetNorth(SKUKUZA, distanceM), 4000), { kind: 'pride', id });
}

it.each([
  [
    'the nearest point of any kind',
    [buildPoint('sighting', 200), buildPoint('fieldNote', 50), buildPoint('place', 100)],
    { kind: 'fieldNote', id: 'fieldNote-id' },
  ],
  [
    'a point before a nearer road segment',
    [buildSegment(1, 0), buildPoint('place', 200)],
    { kind: 'place', id: 'place-id' },
  ],
  [
    'the nearest road segment',
    [buildSegment(1, 200), buildSegment(2, 50)],
    { kind: 'roadSegment', id: 2 },
  ],
  [
    'a road segment before a pride',
    [buildPrideArea('near', 0), buildSegment(1, 200)],
    { kind: 'roadSegment', id: 1 },
  ],
  [
    'the pride with the nearest centre',
    [buildPrideArea('far', 3000), buildPrideArea('near', 500)],
    { kind: 'pride', id: 'near', coordinate: SKUKUZA },
  ],
  ['Nearby on empty map', [], { kind: 'nearby', coordinate: SKUKUZA }],
])('picks %s', (_, features, expected) => {
  expect(resolveTap({ coordinate: SKUKUZA, features })).toEqual(expected);
});
