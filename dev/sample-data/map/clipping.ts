import {
  interpolatePoints,
  isInsideRing,
  orientCounterclockwise,
  type MapShape,
  type Point,
} from './geometry';

/** `positions` holds, for each of the two rings, the edge index plus the fraction along that edge. */
interface Crossing {
  point: Point;
  positions: [number, number];
  /** True where the first ring passes to the left side of the second. */
  isEntry: boolean;
}

function findCrossings(first: Point[], second: Point[]): Crossing[] {
  const crossings: Crossing[] = [];
  const minY = Math.min(...second.map(point => point[1]));
  const maxY = Math.max(...second.map(point => point[1]));
  for (let i = 0; i < first.length; i++) {
    const a = first[i];
    const b = first[(i + 1) % first.length];
    if (Math.max(a[1], b[1]) < minY || Math.min(a[1], b[1]) > maxY) {
      continue;
    }
    for (let j = 0; j < second.length; j++) {
      const c = second[j];
      const d = second[(j + 1) % second.length];
      const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
      const t = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
      const u = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
      if (t >= 0 && t < 1 && u >= 0 && u < 1) {
        crossings.push({
          point: interpolatePoints(a, b, t),
          positions: [i + t, j + u],
          isEntry: determinant < 0,
        });
      }
    }
  }
  return crossings;
}

/** Returns the regions on the left of both `rings` (Weiler–Atherton). Both rings must be simple. */
function traceParts(rings: Point[][], crossings: Crossing[]): Point[][] {
  const orders = [0, 1].map(ringIndex =>
    [...crossings].sort((a, b) => a.positions[ringIndex] - b.positions[ringIndex]),
  );
  const unvisited = new Set(crossings);
  const parts: Point[][] = [];
  for (let crossing of unvisited) {
    const part: Point[] = [];
    while (unvisited.delete(crossing)) {
      const ringIndex = crossing.isEntry ? 0 : 1;
      const ring = rings[ringIndex];
      const order = orders[ringIndex];
      const next = order[(order.indexOf(crossing) + 1) % order.length];
      const start = crossing.positions[ringIndex];
      const end = start + ((next.positions[ringIndex] - start + ring.length) % ring.length);
      part.push(crossing.point);
      for (let index = Math.floor(start) + 1; index < end; index++) {
        part.push(ring[index % ring.length]);
      }
      crossing = next;
    }
    parts.push(part);
  }
  return parts;
}

/** Returns the parts of `subject` inside `boundary`. */
export function clipRing(subject: Point[], boundary: Point[]): Point[][] {
  const rings = [subject, boundary].map(orientCounterclockwise);
  const crossings = findCrossings(rings[0], rings[1]);
  if (crossings.length === 0) {
    return isInsideRing(subject[0], boundary) ? [subject] : [];
  }
  return traceParts(rings, crossings);
}

/** Returns the parts of `subject` outside all `cutouts`. No two rings may share an edge. */
export function subtractRings(subject: Point[], cutouts: Point[][]): Omit<MapShape, 'tags'>[] {
  for (const cutout of cutouts) {
    const rings = [orientCounterclockwise(subject), [...orientCounterclockwise(cutout)].reverse()];
    const crossings = findCrossings(rings[0], rings[1]);
    if (crossings.length > 0) {
      const remainingCutouts = cutouts.filter(other => other !== cutout);
      return traceParts(rings, crossings).flatMap(part => subtractRings(part, remainingCutouts));
    }
  }
  if (cutouts.some(cutout => isInsideRing(subject[0], cutout))) {
    return [];
  }
  return [{ points: subject, holes: cutouts.filter(cutout => isInsideRing(cutout[0], subject)) }];
}
