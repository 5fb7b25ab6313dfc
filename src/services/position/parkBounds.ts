import type { Coordinate } from '../../types/geo';
import type { ParkExtent } from '../../types/park';
import { getDistanceToLineM, isInsidePolygon } from '../../utils/planarGeometry';

const PARK_MARGIN_M = 20_000;

/** True for a position more than 20 km outside the boundary polygon. */
export function isOutsideParkMap(position: Coordinate, { boundary }: ParkExtent): boolean {
  return (
    !isInsidePolygon(position, boundary) &&
    getDistanceToLineM(position, boundary.coordinates[0]) > PARK_MARGIN_M
  );
}
