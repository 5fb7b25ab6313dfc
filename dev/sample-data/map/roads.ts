import type { Place } from '../content';
import { SeededRandom } from '../random';
import { buildCurve, type Meander } from './curves';
import { readRoutes } from './gazetteer';
import { findNearestPoint, getDistance, projectCoordinate, type MapShape } from './geometry';

const tarMeander: Meander = { amplitudeKm: 0.35, wavelengthKm: 6 };
const gravelMeander: Meander = { amplitudeKm: 0.5, wavelengthKm: 4.5 };
const minAccessRoadKm = 0.3;

function buildNumberedRoads(baseName: string, surface: string, meander: Meander): MapShape[] {
  return readRoutes(baseName).map(({ ref, name, landmarks }) => ({
    tags: { highway: 'unclassified', ref, name, surface },
    points: buildCurve(landmarks, meander, new SeededRandom(`road ${ref}`)),
  }));
}

/** Returns the numbered roads, and an unnumbered access road to each place that lies off them. */
export function buildRoads(places: Place[]): MapShape[] {
  const roads = [
    ...buildNumberedRoads('tar-roads', 'asphalt', tarMeander),
    ...buildNumberedRoads('gravel-roads', 'gravel', gravelMeander),
  ];
  const network = roads.flatMap(road => road.points);
  for (const place of places) {
    const destination = projectCoordinate(place);
    const junction = findNearestPoint(destination, network);
    if (getDistance(junction, destination) >= minAccessRoadKm) {
      const points = buildCurve([junction, destination], gravelMeander, new SeededRandom(place.id));
      roads.push({ tags: { highway: 'unclassified', surface: 'gravel' }, points });
      network.push(...points);
    }
  }
  return roads;
}
