import { SeededRandom } from '../random';
import { clipRing, subtractRings } from './clipping';
import { buildCorridor, buildCurve, buildIrregularRing } from './curves';
import { projectCoordinate, type MapShape, type Point } from './geometry';

/**
 * Schematic zones as "latitude longitude" corners. They follow the geology:
 * granite woodland in the west, basalt plains in the east, the Lebombo hills on the border and
 * mopane north of the Olifants River.
 */
const zones = [
  {
    group: 'mopane',
    name: 'Mopane veld',
    corners:
      '-22.1 30.6, -22.1 32.2, -24.0 32.2, -24.1 31.75, -24.27 31.6, -24.36 31.45, -24.3 30.6',
  },
  {
    group: 'thornveld',
    name: 'Sabie and Crocodile thickets',
    corners:
      '-24.9 31.33, -24.9 31.62, -24.97 31.8, -25.1 31.95, -25.5 31.95, -25.48 31.58, -25.29 31.64, -25.24 31.78, -25.13 31.68, -25.09 31.5, -25.06 31.36',
  },
  {
    group: 'thornveld',
    name: 'Delagoa thorn thickets',
    corners: '-24.3 31.68, -24.5 31.9, -25.04 31.92, -24.9 31.8, -24.7 31.75, -24.5 31.7',
  },
  {
    group: 'open-savanna',
    name: 'Knob thorn and marula savanna',
    corners:
      '-24.1 31.73, -24.07 32.15, -25.55 32.2, -25.4 31.88, -25.1 31.87, -24.8 31.83, -24.58 31.82, -24.42 31.74, -24.25 31.68',
  },
  {
    group: 'open-savanna',
    name: 'Northern plains',
    corners: '-22.72 31.25, -22.85 31.37, -23.02 31.43, -22.95 31.32, -22.85 31.26',
  },
  {
    group: 'open-savanna',
    name: 'Nshawu plains',
    corners: '-23.26 31.44, -23.3 31.6, -23.7 31.7, -23.72 31.57, -23.55 31.47, -23.4 31.41',
  },
  {
    group: 'hills',
    name: 'Lebombo hills',
    corners:
      '-22.72 31.36, -22.7 32.3, -25.6 32.3, -25.42 31.98, -25.15 31.97, -24.95 31.94, -24.8 31.89, -24.65 31.94, -24.38 31.95, -24.15 31.86, -23.98 31.77, -23.82 31.65, -23.62 31.63, -23.48 31.53, -23.2 31.53, -22.98 31.44',
  },
  {
    group: 'hills',
    name: 'Malelane mountains',
    corners:
      '-25.23 31.33, -25.3 31.42, -25.36 31.49, -25.45 31.54, -25.62 31.4, -25.45 31.24, -25.34 31.32',
  },
  {
    group: 'sandveld',
    name: 'Punda Maria sandveld',
    corners: '-22.45 30.85, -22.47 31.1, -22.58 31.12, -22.7 31.08, -22.82 30.97, -22.75 30.8',
  },
  {
    group: 'sandveld',
    name: 'Nwambiya sandveld',
    corners: '-22.49 31.32, -22.55 31.5, -22.8 31.5, -22.76 31.36, -22.63 31.29',
  },
];

const patches = [
  { group: 'hills', name: 'Luvuvhu hills', lat: -22.46, lon: 31.14, radiusKm: 6 },
  { group: 'hills', name: 'Dzundzwini', lat: -22.78, lon: 31.16, radiusKm: 2.5 },
  { group: 'hills', name: 'Phalaborwa koppies', lat: -23.97, lon: 31.28, radiusKm: 4 },
  { group: 'hills', name: 'Pretoriuskop koppies', lat: -25.16, lon: 31.25, radiusKm: 3.5 },
  { group: 'hills', name: 'Muntshe', lat: -25.02, lon: 31.925, radiusKm: 1.5 },
  {
    group: 'woodland',
    name: 'Bushwillow and mopane woodland',
    lat: -23.36,
    lon: 31.13,
    radiusKm: 11,
  },
  {
    group: 'woodland',
    name: 'Bushwillow and mopane woodland',
    lat: -23.85,
    lon: 31.38,
    radiusKm: 7,
  },
  { group: 'open-savanna', name: 'Orpen plains', lat: -24.42, lon: 31.44, radiusKm: 6 },
  { group: 'open-savanna', name: 'Muzandzeni plains', lat: -24.6, lon: 31.64, radiusKm: 5.5 },
  { group: 'open-savanna', name: 'Lugmag plains', lat: -24.86, lon: 31.7, radiusKm: 3.5 },
  { group: 'open-savanna', name: 'Ship Mountain plains', lat: -25.17, lon: 31.35, radiusKm: 4 },
  { group: 'open-savanna', name: 'Afsaal plains', lat: -25.28, lon: 31.52, radiusKm: 3.5 },
];

function buildZoneRing(corners: string, random: SeededRandom): Point[] {
  const points = corners.split(', ').map(corner => {
    const [lat, lon] = corner.split(' ').map(Number);
    return projectCoordinate({ lat, lon });
  });
  return buildCurve([...points, points[0]], { amplitudeKm: 2, wavelengthKm: 10 }, random).slice(1);
}

/** Returns polygons that cover the park without overlap. Where zones overlap, the later one wins. */
export function buildVegetation(boundary: Point[], rivers: MapShape[]): MapShape[] {
  const random = new SeededRandom('vegetation');
  const unclipped: MapShape[] = [
    ...zones.map(({ corners, ...tags }) => ({ tags, points: buildZoneRing(corners, random) })),
    ...patches.map(({ lat, lon, radiusKm, ...tags }) => ({
      tags,
      points: buildIrregularRing(projectCoordinate({ lat, lon }), radiusKm, random),
    })),
    ...rivers.map(river => ({
      tags: { group: 'riverine', name: 'Riverine forest' },
      points: buildCorridor(river.points, river.tags.intermittent ? 0.35 : 0.7, random),
    })),
  ];
  const layers = [
    { tags: { group: 'woodland', name: 'Mixed bushwillow woodland' }, rings: [boundary] },
    ...unclipped.map(({ tags, points }) => ({ tags, rings: clipRing(points, boundary) })),
  ];
  return layers.flatMap(({ tags, rings }, index) => {
    const laterRings = unclipped.slice(index).map(shape => shape.points);
    return rings.flatMap(ring => subtractRings(ring, laterRings)).map(part => ({ tags, ...part }));
  });
}
