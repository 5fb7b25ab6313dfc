import type { MapPalette } from '../../../theme';
import type { MapOverlay } from '../../../types/map';
import type { RecentSighting } from '../../../types/sighting';
import { formatAge, HOUR_MS } from '../../../utils/parkTime';
import { MAX_PERIOD_HOURS } from '../../sightings/recentSightings';
import { buildLabelPaint, interpolateByZoom, MAP_FONTS } from '../styleExpressions';
import { buildFeatureCollection, buildPointFeature } from './features';

const SOURCE_ID = 'sightings';
export const SIGHTING_LAYER_ID = 'sighting-pins';

/** Stops of `[age in hours, opacity]`. */
const OPACITY_BY_AGE = [
  [3, 1],
  [MAX_PERIOD_HOURS, 0.4],
];

export function buildSightingsOverlay(
  sightings: readonly RecentSighting[],
  now: number,
  palette: MapPalette,
): MapOverlay {
  // Labels use no text from the feed: one character outside the pack's glyphs would block a tile.
  const features = sightings.map(sighting =>
    buildPointFeature(sighting, {
      kind: 'sighting',
      id: sighting.id,
      label: `${sighting.species.commonName}\n${formatAge(sighting.reportedAt, now)}`,
      ageHours: (now - sighting.reportedAt) / HOUR_MS,
    }),
  );
  return {
    id: SOURCE_ID,
    data: buildFeatureCollection(features),
    // Labels have their own, lower layer, so that they give way to every pin.
    layers: [
      {
        id: 'sighting-labels',
        type: 'symbol',
        source: SOURCE_ID,
        layout: {
          'symbol-sort-key': ['get', 'ageHours'],
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 11,
          'text-anchor': 'top',
          'text-offset': [0, 0.6],
        },
        paint: buildLabelPaint(palette.label, palette),
      },
      {
        id: SIGHTING_LAYER_ID,
        type: 'symbol',
        source: SOURCE_ID,
        layout: {
          'icon-image': 'sighting-pin',
          'icon-anchor': 'bottom',
          'icon-size': interpolateByZoom([6, 0.65], [10, 1]),
          'icon-allow-overlap': true,
        },
        paint: {
          'icon-opacity': [
            'interpolate',
            ['linear'],
            ['get', 'ageHours'],
            ...OPACITY_BY_AGE.flat(),
          ],
        },
      },
    ],
  };
}
