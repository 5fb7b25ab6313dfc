import type { Polygon, Position } from 'geojson';
import type { Bounds, Coordinate } from '../types/geo';

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toLonLat({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

export function toCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon };
}

/** Haversine great-circle distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export interface WithDistance<Item> {
  item: Item;
  distanceM: number;
}

/** Returns the items within `radiusM` of `center`, nearest first. */
export function findWithinRadius<Item extends Coordinate>(
  items: readonly Item[],
  center: Coordinate,
  radiusM: number,
): WithDistance<Item>[] {
  // The latitude difference is a lower bound of the distance and needs no trigonometry.
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  return items
    .filter(item => Math.abs(item.lat - center.lat) <= radiusDeg)
    .map(item => ({ item, distanceM: getDistanceM(center, item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function getBounds(positions: readonly Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function getBoundsCenter([west, south, east, north]: Bounds): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

const CIRCLE_VERTEX_COUNT = 64;

/** Uses a local flat projection, which is adequate for a radius of a few kilometres. */
export function buildCircle(center: Coordinate, radiusM: number): Polygon {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(toRadians(center.lat));
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [center.lon + lonRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
