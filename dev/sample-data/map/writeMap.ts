import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FeatureCollection, Geometry, Position } from 'geojson';
import type { Place } from '../content';
import { buildBoundary } from './boundary';
import { readNamedPoints } from './gazetteer';
import { orientCounterclockwise, unprojectPoint, type MapShape, type Point } from './geometry';
import { buildVegetation } from './vegetation';
import { buildRivers, buildStreams, buildWaterBodies } from './waterways';

function toPosition(point: Point): Position {
  const { lat, lon } = unprojectPoint(point);
  return [lon, lat];
}

function toPoint({ points }: MapShape): Geometry {
  return { type: 'Point', coordinates: toPosition(points[0]) };
}

function toLineString({ points }: MapShape): Geometry {
  return { type: 'LineString', coordinates: points.map(toPosition) };
}

function toPolygon({ points, holes = [] }: MapShape): Geometry {
  const rings = [
    orientCounterclockwise(points),
    ...holes.map(hole => [...orientCounterclockwise(hole)].reverse()),
  ];
  return { type: 'Polygon', coordinates: rings.map(ring => [...ring, ring[0]].map(toPosition)) };
}

/** Writes the GeoJSON layers and returns their paths relative to `outputDirectory`. */
export async function writeMap(
  places: Place[],
  roads: MapShape[],
  outputDirectory: string,
): Promise<string[]> {
  async function writeLayer(
    name: string,
    shapes: MapShape[],
    toGeometry: (shape: MapShape) => Geometry,
  ): Promise<string> {
    const collection: FeatureCollection = {
      type: 'FeatureCollection',
      features: shapes.map(shape => ({
        type: 'Feature',
        properties: shape.tags,
        geometry: toGeometry(shape),
      })),
    };
    const relativePath = `map/${name}.geojson`;
    await writeFile(path.join(outputDirectory, relativePath), JSON.stringify(collection));
    return relativePath;
  }

  const rivers = buildRivers();
  const boundary = buildBoundary(rivers);
  const towns = readNamedPoints('towns').map(([name, point]) => ({
    tags: { name, place: 'town' },
    points: [point],
  }));
  await mkdir(path.join(outputDirectory, 'map'), { recursive: true });
  return Promise.all([
    writeLayer(
      'boundary',
      [{ tags: { name: 'Kruger National Park' }, points: boundary }],
      toPolygon,
    ),
    writeLayer('roads', roads, toLineString),
    writeLayer('rivers', rivers, toLineString),
    writeLayer('streams', buildStreams(rivers, boundary), toLineString),
    writeLayer('water', buildWaterBodies(places), toPolygon),
    writeLayer('vegetation', buildVegetation(boundary, rivers), toPolygon),
    writeLayer('towns', towns, toPoint),
  ]);
}
