import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../../../theme';
import { interpolateByZoom, matchProperty, TILE_SOURCE_ID } from '../styleExpressions';

function buildRoadLayer(
  id: string,
  roadClass: string,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: TILE_SOURCE_ID,
    'source-layer': 'roads',
    filter: matchProperty('class', roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

export function buildRoadLayers(palette: MapPalette): LineLayerSpecification[] {
  return [
    buildRoadLayer('closed-roads', 'closed', {
      'line-color': palette.closedRoad,
      'line-dasharray': [2, 2.5],
      'line-width': interpolateByZoom([10, 0.8], [16, 2]),
    }),
    buildRoadLayer('gravel-casing', 'gravel', {
      'line-color': palette.gravelCasing,
      'line-width': interpolateByZoom([6, 0.5], [8, 1.9], [10, 3.4], [16, 11]),
    }),
    buildRoadLayer('gravel-roads', 'gravel', {
      'line-color': palette.gravelRoad,
      'line-width': interpolateByZoom([6, 0.15], [8, 0.7], [10, 1.9], [16, 8]),
    }),
    buildRoadLayer('tar-casing', 'tar', {
      'line-color': palette.tarCasing,
      'line-width': interpolateByZoom([6, 1.3], [8, 2.6], [10, 4.4], [16, 14]),
    }),
    buildRoadLayer('tar-roads', 'tar', {
      'line-color': palette.tarRoad,
      'line-width': interpolateByZoom([6, 1], [8, 1.8], [10, 3], [16, 11]),
    }),
  ];
}
