import type { Polygon, Position } from 'geojson';
import type { Coordinate } from '../types/geo';
import { METRES_PER_DEGREE, toRadians } from './geo';
import { clamp } from './math';

/** Even-odd ray casting, so that holes are excluded. */
export function isInsidePolygon({ lat, lon }: Coordinate, polygon: Polygon): boolean {
  let isInside = false;
  for (const ring of polygon.coordinates) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      const isCrossingLatitude = start[1] > lat !== end[1] > lat;
      if (
        isCrossingLatitude &&
        lon < start[0] + ((lat - start[1]) * (end[0] - start[0])) / (end[1] - start[1])
      ) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

/** Measures in a flat projection centred on `point`, which is adequate over tens of kilometres. */
export function getDistanceToLineM(point: Coordinate, line: readonly Position[]): number {
  const lonScale = Math.cos(toRadians(point.lat));
  const vertices = line.map(([lon, lat]) => ({
    x: (lon - point.lon) * lonScale,
    y: lat - point.lat,
  }));
  let minDistanceDeg = Infinity;
  for (let index = 1; index < vertices.length; index++) {
    const start = vertices[index - 1];
    const deltaX = vertices[index].x - start.x;
    const deltaY = vertices[index].y - start.y;
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const fraction =
      squaredLength === 0 ? 0 : clamp(-(start.x * deltaX + start.y * deltaY) / squaredLength, 0, 1);
    const distanceDeg = Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
    minDistanceDeg = Math.min(minDistanceDeg, distanceDeg);
  }
  return minDistanceDeg * METRES_PER_DEGREE;
}
