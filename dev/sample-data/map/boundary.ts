import { readRoutes } from './gazetteer';
import type { MapShape, Point } from './geometry';

export function buildBoundary(rivers: MapShape[]): Point[] {
  return readRoutes('boundary').flatMap(({ name, landmarks }) => {
    if (name === undefined) {
      return landmarks.slice(1);
    }
    const river = rivers.find(({ tags }) => tags.name === name)?.points ?? [];
    const [start, end] = landmarks.map(landmark => river.indexOf(landmark));
    if (start < 0 || end < 0) {
      throw new Error(`The boundary leg "${name}" must start and end at landmarks of that river`);
    }
    return start < end ? river.slice(start + 1, end + 1) : river.slice(end, start).reverse();
  });
}
