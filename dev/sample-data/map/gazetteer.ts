import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { projectCoordinate, type Point } from './geometry';

interface RouteEntry {
  name?: string;
  ref?: string;
  route: string;
}

export interface Route {
  name?: string;
  ref?: string;
  landmarks: Point[];
}

function readGazetteerFile<T>(baseName: string): T {
  return parse(readFileSync(path.join(__dirname, 'gazetteer', `${baseName}.yaml`), 'utf8'));
}

export function readNamedPoints(baseName: string): [name: string, point: Point][] {
  return Object.entries(readGazetteerFile<Record<string, [number, number]>>(baseName)).map(
    ([name, [lat, lon]]) => [name, projectCoordinate({ lat, lon })],
  );
}

const landmarksByName = new Map(
  ['places', 'junctions', 'river-points', 'boundary-points'].flatMap(readNamedPoints),
);

export function readRoutes(baseName: string): Route[] {
  return readGazetteerFile<RouteEntry[]>(baseName).map(({ route, ...tags }) => ({
    ...tags,
    landmarks: route.split(', ').map(name => {
      const landmark = landmarksByName.get(name);
      if (!landmark) {
        throw new Error(`${baseName}.yaml refers to the undefined landmark "${name}"`);
      }
      return landmark;
    }),
  }));
}
