import { interpolatePoints, isInsideRing, orientCounterclockwise, type Point } from './geometry';

/** `positions` holds, for each of the two rings, the edge index plus the fraction along that edge. */
interface Crossing {
  point: Point;
  positions: [number, number];
  /** True where the first ring enters the second. */
  isEntry: boolean;
}

function findCrossings(first: Point[], second: Point[]): Crossing[] {
  const crossings: Crossing[] = [];
  for (let i = 0; i < first.length; i++) {
    const a = first[i];
    const b = first[(i + 1) % first.length];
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

/** Returns the parts of `subject` inside `boundary` (Weiler–Atherton). Both rings must be simple. */
export function clipRing(subject: Point[], boundary: Point[]): Point[][] {
  const rings = [subject, boundary].map(orientCounterclockwise);
  const crossings = findCrossings(rings[0], rings[1]);
  if (crossings.length === 0) {
    return isInsideRing(subject[0], boundary) ? [subject] : [];
  }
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
