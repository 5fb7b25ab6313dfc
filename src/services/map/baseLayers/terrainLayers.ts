import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../../../theme';
import { interpolateByZoom, matchProperty, TILE_SOURCE_ID } from '../styleExpressions';

export function buildTerrainLayers(palette: MapPalette): LayerSpecification[] {
  const fill = { type: 'fill', source: TILE_SOURCE_ID } as const;
  const line = {
    type: 'line',
    source: TILE_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return [
    { id: 'outside', type: 'background', paint: { 'background-color': palette.outside } },
    { ...fill, id: 'park', 'source-layer': 'park', paint: { 'fill-color': palette.woodland } },
    {
      ...fill,
      id: 'vegetation',
      'source-layer': 'vegetation',
      paint: {
        // prettier-ignore
        'fill-color': [
          'match', ['get', 'group'],
          'mopane', palette.mopane,
          'open-savanna', palette.openSavanna,
          'thornveld', palette.thornveld,
          'riverine', palette.riverine,
          'hills', palette.hills,
          'sandveld', palette.sandveld,
          palette.woodland,
        ],
      },
    },
    {
      ...line,
      id: 'boundary-band',
      'source-layer': 'boundary',
      paint: {
        'line-color': palette.boundary,
        'line-opacity': 0.22,
        'line-width': interpolateByZoom([6, 5], [13, 14]),
      },
    },
    {
      ...line,
      id: 'boundary',
      'source-layer': 'boundary',
      paint: { 'line-color': palette.boundary, 'line-width': interpolateByZoom([6, 1], [13, 1.6]) },
    },
    {
      ...line,
      id: 'streams',
      'source-layer': 'waterways',
      filter: matchProperty('kind', 'stream'),
      paint: {
        'line-color': palette.water,
        'line-opacity': 0.6,
        'line-width': interpolateByZoom([9, 0.6], [15, 2]),
      },
    },
    {
      ...line,
      id: 'seasonal-rivers',
      'source-layer': 'waterways',
      filter: ['all', matchProperty('kind', 'river'), ['==', ['get', 'is_intermittent'], true]],
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom([6, 0.4], [10, 1.2], [15, 4]),
      },
    },
    {
      ...line,
      id: 'perennial-rivers',
      'source-layer': 'waterways',
      filter: ['all', matchProperty('kind', 'river'), ['!=', ['get', 'is_intermittent'], true]],
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom([6, 0.7], [10, 2], [15, 9]),
      },
    },
    { ...fill, id: 'water', 'source-layer': 'water', paint: { 'fill-color': palette.water } },
  ];
}
