import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../../../theme';
import { buildLabelPaint, interpolateByZoom, MAP_FONTS, TILE_SOURCE_ID } from '../styleExpressions';

/** Line and polygon overlays go under this layer, so that they cover no label. */
export const LOWEST_LABEL_LAYER_ID = 'town-names';

export function buildLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const symbol = { type: 'symbol', source: TILE_SOURCE_ID } as const;
  return [
    {
      ...symbol,
      id: LOWEST_LABEL_LAYER_ID,
      'source-layer': 'towns',
      minzoom: 7,
      layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONTS.regular, 'text-size': 12 },
      paint: buildLabelPaint(palette.townLabel, palette),
    },
    {
      ...symbol,
      id: 'road-numbers',
      'source-layer': 'roads',
      minzoom: 8,
      filter: ['all', ['has', 'ref'], ['!=', ['get', 'class'], 'closed']],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 120,
        'text-field': ['get', 'ref'],
        'text-font': MAP_FONTS.semiBold,
        'text-size': interpolateByZoom([8, 11], [14, 13]),
        'text-rotation-alignment': 'viewport',
        'text-max-angle': 180,
        'text-padding': interpolateByZoom([8, 14], [11, 4]),
      },
      paint: { ...buildLabelPaint(palette.roadLabel, palette), 'text-halo-width': 2.2 },
    },
    {
      ...symbol,
      id: 'river-names',
      'source-layer': 'waterway_names',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 200,
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.italic,
        'text-size': interpolateByZoom([8, 11], [14, 14]),
        'text-letter-spacing': 0.04,
        'text-max-angle': 30,
      },
      paint: buildLabelPaint(palette.waterLabel, palette),
    },
  ];
}
