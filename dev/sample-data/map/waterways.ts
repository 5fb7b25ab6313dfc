import type { Place } from '../content';
import { SeededRandom } from '../random';
import { buildCurve, buildIrregularRing } from './curves';
import { readRoutes } from './gazetteer';
import {
  findNearestPoint,
  getDistance,
  getNearestDistance,
  interpolatePoints,
  isInsideRing,
  projectCoordinate,
  type MapShape,
  type Point,
} from './geometry';

const waterRadiusKmByLabel: Record<string, number | undefined> = { Dam: 0.22, Pan: 0.1 };
const streamAttemptCount = 2400;
const minStreamLengthKm = 3.5;
const maxStreamLengthKm = 15;

export function buildRivers(): MapShape[] {
  return readRoutes('rivers').map(({ name, landmarks }) => ({
    // The gazetteer adds "River" to the names of the main rivers only.
    tags: { waterway: 'river', name, intermittent: name?.endsWith('River') ? undefined : 'yes' },
    points: buildCurve(
      landmarks,
      { amplitudeKm: 1.3, wavelengthKm: 5.5 },
      new SeededRandom(`river ${name}`),
    ),
  }));
}

/** Grows unnamed tributaries: each runs from a random source to the nearest waterway east of it. */
export function buildStreams(rivers: MapShape[], boundary: Point[]): MapShape[] {
  const random = new SeededRandom('streams');
  const network = rivers.flatMap(river => river.points);
  const streams: MapShape[] = [];
  for (let attempt = 0; attempt < streamAttemptCount; attempt++) {
    const source = projectCoordinate({
      lat: random.generateFloat(-25.5, -22.3),
      lon: random.generateFloat(30.9, 32),
    });
    if (!isInsideRing(source, boundary)) {
      continue;
    }
    const distance = getNearestDistance(source, network);
    const mouth = findNearestPoint([source[0] + distance * 0.6, source[1]], network);
    if (distance < minStreamLengthKm || getDistance(source, mouth) > maxStreamLengthKm) {
      continue;
    }
    const [bendX, bendY] = interpolatePoints(source, mouth, 0.5);
    const bend: Point = [
      bendX + random.generateOffset(distance * 0.4),
      bendY + random.generateOffset(distance * 0.4),
    ];
    const points = buildCurve(
      [source, bend, mouth],
      { amplitudeKm: 0.5, wavelengthKm: 2.6 },
      random,
    );
    streams.push({ tags: { waterway: 'stream' }, points });
    network.push(...points);
  }
  return streams;
}

export function buildWaterBodies(places: Place[]): MapShape[] {
  return places.flatMap(place => {
    const radiusKm = waterRadiusKmByLabel[place.label ?? ''];
    if (radiusKm === undefined) {
      return [];
    }
    return {
      tags: { natural: 'water', name: place.name },
      points: buildIrregularRing(projectCoordinate(place), radiusKm, new SeededRandom(place.id)),
    };
  });
}
