import type { Coordinate } from '../../../src/types/geo';

/** Kilometres east and north in an equirectangular projection that is true to scale in the park. */
export type Point = readonly [x: number, y: number];

/** A line, or a ring without a repeated end point, with its OpenStreetMap tags. */
export interface MapShape {
  tags: Record<string, string | undefined>;
  points: Point[];
  holes?: Point[][];
}

const kmPerDegreeLatitude = 110.8;
const kmPerDegreeLongitude = 101.7;

export function projectCoordinate({ lat, lon }: Coordinate): Point {
  return [lon * kmPerDegreeLongitude, lat * kmPerDegreeLatitude];
}

export function unprojectPoint([x, y]: Point): Coordinate {
  return {
    lat: Number((y / kmPerDegreeLatitude).toFixed(5)),
    lon: Number((x / kmPerDegreeLongitude).toFixed(5)),
  };
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function interpolatePoints(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

/** Returns the unit vector from `a` to `b`. */
export function getDirection(a: Point, b: Point): Point {
  const distance = getDistance(a, b);
  return [(b[0] - a[0]) / distance, (b[1] - a[1]) / distance];
}

export function findNearestPoint(target: Point, points: Point[]): Point {
  let nearest = points[0];
  let nearestDistance = Infinity;
  for (const point of points) {
    const distance = getDistance(target, point);
    if (distance < nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  }
  return nearest;
}

export function getNearestDistance(target: Point, points: Point[]): number {
  return getDistance(target, findNearestPoint(target, points));
}

export function isInsideRing([x, y]: Point, ring: Point[]): boolean {
  let isInside = false;
  let a = ring[ring.length - 1];
  for (const b of ring) {
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) {
      isInside = !isInside;
    }
    a = b;
  }
  return isInside;
}

export function orientCounterclockwise(ring: Point[]): Point[] {
  const signedArea = ring.reduce((sum, a, index) => {
    const b = ring[(index + 1) % ring.length];
    return sum + (a[0] - b[0]) * (a[1] + b[1]);
  }, 0);
  return signedArea > 0 ? ring : [...ring].reverse();
}
