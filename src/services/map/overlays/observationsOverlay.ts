import type { MapPalette } from '../../../theme';
import type { Observation } from '../../../types/api';
import type { MapOverlay, OverlayLayer } from '../../../types/map';
import { LOWEST_LABEL_LAYER_ID } from '../baseLayers/labelLayers';
import { interpolateByZoom } from '../styleExpressions';
import { buildFeatureCollection, buildPointFeature } from './features';

const SOURCE_ID = 'observations';

/** Up to this count each record is a marker of its own; above it the records form a pattern. */
export const MAX_SPARSE_RECORD_COUNT = 30;
const MAX_MEDIUM_RECORD_COUNT = 400;

/** In points, at the zoom that shows the whole park. */
interface DotStyle {
  radius: number;
  casingWidth: number;
  opacity: number;
}

/** Denser records get smaller, translucent dots, so that overlaps show as a deeper colour. */
function getDotStyle(recordCount: number): DotStyle {
  if (recordCount <= MAX_SPARSE_RECORD_COUNT) {
    return { radius: 4.5, casingWidth: 1.75, opacity: 1 };
  }
  if (recordCount <= MAX_MEDIUM_RECORD_COUNT) {
    return { radius: 2.8, casingWidth: 1, opacity: 0.85 };
  }
  return { radius: 1.6, casingWidth: 0.6, opacity: 0.7 };
}

function buildCircleLayer(
  id: string,
  radius: number,
  color: string,
  opacity: number,
): OverlayLayer {
  return {
    id,
    type: 'circle',
    source: SOURCE_ID,
    paint: {
      'circle-radius': interpolateByZoom([6, radius], [9, radius + 1.8], [13, radius + 4.5]),
      'circle-color': color,
      'circle-opacity': opacity,
    },
  };
}

export function buildObservationsOverlay(
  records: readonly Observation[],
  isBelowLabels: boolean,
  palette: MapPalette,
): MapOverlay {
  const { radius, casingWidth, opacity } = getDotStyle(records.length);
  return {
    id: SOURCE_ID,
    beforeId: isBelowLabels ? LOWEST_LABEL_LAYER_ID : undefined,
    data: buildFeatureCollection(
      records.map(record => buildPointFeature(record, { id: record.id })),
    ),
    // The casing is a layer of its own, because a stroke would cover neighbouring dots.
    layers: [
      buildCircleLayer('observation-casings', radius + casingWidth, palette.halo, 1),
      buildCircleLayer('observation-dots', radius, palette.observation, opacity),
    ],
  };
}
