import type { Coordinate } from '../../types/geo';
import type { MapOverlay } from '../../types/map';
import { buildFeatureCollection, buildPointFeature } from '../map/overlays/features';

const SOURCE_ID = 'picked-position';

export function buildPickedPositionOverlay(position: Coordinate | null): MapOverlay {
  return {
    id: SOURCE_ID,
    data: buildFeatureCollection(position ? [buildPointFeature(position, {})] : []),
    layers: [
      {
        id: 'picked-position-pin',
        type: 'symbol',
        source: SOURCE_ID,
        layout: {
          'icon-image': 'sighting-pin',
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
      },
    ],
  };
}
