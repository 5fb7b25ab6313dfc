import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../../theme';
import type { PackStorage } from '../pack/PackStorage';
import { buildLabelLayers } from './baseLayers/labelLayers';
import { buildRoadLayers } from './baseLayers/roadLayers';
import { buildTerrainLayers } from './baseLayers/terrainLayers';
import { TILE_SOURCE_ID } from './styleExpressions';

/** Builds a style whose every resource is a file in the pack's `mapDirectory`. */
export function buildBaseStyle(
  storage: PackStorage,
  mapDirectory: string,
  palette: MapPalette,
): StyleSpecification {
  const tilesPath = storage.resolvePath(`${mapDirectory}/tiles.mbtiles`);
  const directoryUri = storage.getFileUri(mapDirectory);
  return {
    version: 8,
    glyphs: `${directoryUri}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${directoryUri}/sprite`,
    sources: { [TILE_SOURCE_ID]: { type: 'vector', url: `mbtiles://${encodeURI(tilesPath)}` } },
    layers: [
      ...buildTerrainLayers(palette),
      ...buildRoadLayers(palette),
      ...buildLabelLayers(palette),
    ],
  };
}
