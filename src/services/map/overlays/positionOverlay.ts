import type { Feature } from 'geojson';
import { colors } from '../../../theme';
import type { MapOverlay } from '../../../types/map';
import type { Fix, PositionState } from '../../../types/position';
import { buildCircle } from '../../../utils/geo';
import { matchProperty } from '../styleExpressions';
import { buildFeature, buildFeatureCollection, buildPointFeature } from './features';

const SOURCE_ID = 'position';

/** Below walking pace the receiver's heading is noise, and Android reports 0 for "unknown". */
const MIN_HEADING_SPEED_MPS = 1;

function buildFixFeatures(fix: Fix, isCurrent: boolean): Feature[] {
  const color = isCurrent ? colors.positionMarker : colors.positionMarkerStale;
  const features = [
    buildFeature(buildCircle(fix, fix.accuracyM), { part: 'accuracy', color }),
    buildPointFeature(fix, { part: 'dot', color }),
  ];
  if (isCurrent && fix.headingDeg !== null && fix.speedMps >= MIN_HEADING_SPEED_MPS) {
    features.push(buildPointFeature(fix, { part: 'heading', headingDeg: fix.headingDeg }));
  }
  return features;
}

export function buildPositionOverlay({ status, fix }: PositionState): MapOverlay {
  const dot = { type: 'circle', source: SOURCE_ID, filter: matchProperty('part', 'dot') } as const;
  return {
    id: SOURCE_ID,
    data: buildFeatureCollection(fix ? buildFixFeatures(fix, status === 'current') : []),
    layers: [
      {
        id: 'position-accuracy',
        type: 'fill',
        source: SOURCE_ID,
        filter: matchProperty('part', 'accuracy'),
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.14 },
      },
      {
        ...dot,
        id: 'position-halo',
        paint: { 'circle-color': ['get', 'color'], 'circle-opacity': 0.22, 'circle-radius': 24 },
      },
      {
        ...dot,
        id: 'position-dot',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': 8,
          'circle-stroke-color': colors.onMarker,
          'circle-stroke-width': 3,
        },
      },
      {
        id: 'position-heading',
        type: 'symbol',
        source: SOURCE_ID,
        filter: matchProperty('part', 'heading'),
        layout: {
          'icon-image': 'position-heading',
          'icon-rotate': ['get', 'headingDeg'],
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
      },
    ],
  };
}
