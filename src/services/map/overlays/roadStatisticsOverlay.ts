import { colors, roadStatisticColors } from '../../../theme';
import type { MapOverlay } from '../../../types/map';
import { LOWEST_LABEL_LAYER_ID } from '../baseLayers/labelLayers';
import { interpolateByZoom, TILE_SOURCE_ID, toVisibility } from '../styleExpressions';

export const ROAD_STATISTICS_LAYER_ID = 'road-statistics';

export function buildRoadStatisticsOverlay(isVisible: boolean): MapOverlay {
  const [fewest, few, average, many, most] = roadStatisticColors;
  const line = {
    type: 'line',
    source: TILE_SOURCE_ID,
    'source-layer': 'road_segments',
    layout: { 'line-cap': 'round', 'line-join': 'round', visibility: toVisibility(isVisible) },
  } as const;
  return {
    id: 'road-statistics',
    data: null,
    beforeId: LOWEST_LABEL_LAYER_ID,
    layers: [
      {
        ...line,
        id: 'road-statistics-casing',
        paint: {
          'line-color': colors.onMarker,
          'line-width': interpolateByZoom([6, 2.6], [10, 7], [16, 17]),
        },
      },
      {
        ...line,
        id: ROAD_STATISTICS_LAYER_ID,
        paint: {
          'line-color': ['step', ['get', 'bin'], fewest, 1, few, 2, average, 3, many, 4, most],
          'line-width': interpolateByZoom([6, 1.7], [10, 4.6], [16, 13]),
        },
      },
    ],
  };
}
