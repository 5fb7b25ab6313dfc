import type { MapPalette } from '../../../theme';
import type { MapOverlay } from '../../../types/map';
import type { LionPride } from '../../../types/park';
import { getBounds, getBoundsCenter } from '../../../utils/geo';
import { buildLabelPaint, interpolateByZoom, MAP_FONTS, matchProperty } from '../styleExpressions';
import { buildFeature, buildFeatureCollection, buildPointFeature } from './features';

const SOURCE_ID = 'prides';
export const PRIDE_LAYER_ID = 'pride-areas';

export function buildPridesOverlay(prides: readonly LionPride[], palette: MapPalette): MapOverlay {
  // A separate point carries the name, because a polygon is labelled once in every tile it touches.
  const features = prides.flatMap(({ id, name, polygon }) => [
    buildFeature(polygon, { kind: 'pride', id }),
    buildPointFeature(getBoundsCenter(getBounds(polygon.coordinates[0])), { kind: 'label', name }),
  ]);
  const area = { source: SOURCE_ID, filter: matchProperty('kind', 'pride') };
  return {
    id: SOURCE_ID,
    data: buildFeatureCollection(features),
    layers: [
      {
        ...area,
        id: PRIDE_LAYER_ID,
        type: 'fill',
        paint: { 'fill-color': palette.prideFill, 'fill-opacity': 0.2 },
      },
      {
        ...area,
        id: 'pride-outlines',
        type: 'line',
        paint: { 'line-color': palette.prideOutline, 'line-width': 1.6, 'line-dasharray': [3, 2] },
      },
      {
        id: 'pride-names',
        type: 'symbol',
        source: SOURCE_ID,
        filter: matchProperty('kind', 'label'),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': interpolateByZoom([7, 10], [11, 13]),
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.06,
          'text-max-width': 7,
          'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
          'text-radial-offset': 1.6,
        },
        paint: buildLabelPaint(palette.prideLabel, palette),
      },
    ],
  };
}
