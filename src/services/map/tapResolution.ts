import type { Feature, Position } from 'geojson';
import type { Coordinate } from '../../types/geo';
import type { MapSelection, MapTap } from '../../types/map';
import { getBounds, getBoundsCenter, getDistanceM, toCoordinate } from '../../utils/geo';
import { getDistanceToLineM } from '../../utils/planarGeometry';
import { PLACE_LAYER_IDS } from './overlays/placesOverlay';
import { PRIDE_LAYER_ID } from './overlays/pridesOverlay';
import { ROAD_STATISTICS_LAYER_ID } from './overlays/roadStatisticsOverlay';
import { SELECTED_MARKER_LAYER_ID } from './overlays/selectionOverlay';
import { SIGHTING_LAYER_ID } from './overlays/sightingsOverlay';

export const TAPPABLE_LAYER_IDS = [
  SIGHTING_LAYER_ID,
  SELECTED_MARKER_LAYER_ID,
  ...PLACE_LAYER_IDS,
  ROAD_STATISTICS_LAYER_ID,
  PRIDE_LAYER_ID,
];

const POINT_KINDS = ['sighting', 'place', 'fieldNote'];

/** Polygons are measured to their centre, which separates overlapping prides. */
function getFeatureDistanceM({ geometry }: Feature, tap: Coordinate): number {
  const getCenterDistanceM = (ring: Position[]): number =>
    getDistanceM(tap, getBoundsCenter(getBounds(ring)));
  switch (geometry.type) {
    case 'Point':
      return getDistanceM(tap, toCoordinate(geometry.coordinates));
    case 'LineString':
      return getDistanceToLineM(tap, geometry.coordinates);
    case 'MultiLineString':
      return Math.min(...geometry.coordinates.map(line => getDistanceToLineM(tap, line)));
    case 'Polygon':
      return getCenterDistanceM(geometry.coordinates[0]);
    default:
      return Number.MAX_VALUE;
  }
}

/** Picks the nearest point feature, then road segment, then pride, and otherwise Nearby. */
export function resolveTap({ coordinate, features }: MapTap): MapSelection {
  const nearestFirst = features
    .map(feature => ({
      properties: feature.properties ?? {},
      distanceM: getFeatureDistanceM(feature, coordinate),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ properties }) => properties);

  const point = nearestFirst.find(properties => POINT_KINDS.includes(properties.kind));
  if (point) {
    return { kind: point.kind, id: point.id };
  }
  const segment = nearestFirst.find(properties => 'bin' in properties);
  if (segment) {
    return { kind: 'roadSegment', id: segment.id };
  }
  const pride = nearestFirst.find(properties => properties.kind === 'pride');
  return pride ? { kind: 'pride', id: pride.id, coordinate } : { kind: 'nearby', coordinate };
}
