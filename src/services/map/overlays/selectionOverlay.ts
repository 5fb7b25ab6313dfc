import type { Feature, Position } from 'geojson';
import { colors, type MapPalette } from '../../../theme';
import type { Bounds } from '../../../types/geo';
import type { MapOverlay, SheetContent } from '../../../types/map';
import { buildCircle, getBounds } from '../../../utils/geo';
import { LOWEST_LABEL_LAYER_ID } from '../baseLayers/labelLayers';
import { NEARBY_RADIUS_M } from '../nearby';
import { buildLabelPaint, interpolateByZoom, matchProperty } from '../styleExpressions';
import { buildFeature, buildFeatureCollection, buildPointFeature } from './features';
import { buildFieldNoteFeature, buildPlaceFeature, MARKER_LAYOUT } from './placesOverlay';

const SHAPE_SOURCE_ID = 'selected-shape';
const MARKER_SOURCE_ID = 'selected-marker';
export const SELECTED_MARKER_LAYER_ID = 'selected-marker';

function buildHighlightFeatures(content: SheetContent | undefined): Feature[] {
  switch (content?.kind) {
    case 'place':
      return [buildPlaceFeature(content.place)];
    case 'fieldNote':
      return [buildFieldNoteFeature(content.note)];
    case 'sighting':
      return [buildPointFeature(content.sighting, { shape: 'pin' })];
    case 'checklistEntry':
      return [buildPointFeature(content.coordinate, { icon: 'place-other', name: '' })];
    case 'pride':
      return [buildFeature(content.pride.polygon, { shape: 'area' })];
    case 'road':
      return content.segments.map(segment => buildFeature(segment.geometry, { shape: 'road' }));
    case 'roadSegment':
      return [buildFeature(content.segment.geometry, { shape: 'road' })];
    case 'nearby':
      return [
        buildFeature(buildCircle(content.coordinate, NEARBY_RADIUS_M), { shape: 'area' }),
        buildPointFeature(content.coordinate, { shape: 'center' }),
      ];
    default:
      return [];
  }
}

function listPositions({ geometry }: Feature): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates[0];
    default:
      return [];
  }
}

/** Returns the extent of the highlight of `content`, or null if it has none. */
export function getHighlightBounds(content: SheetContent): Bounds | null {
  const positions = buildHighlightFeatures(content).flatMap(listPositions);
  return positions.length > 0 ? getBounds(positions) : null;
}

/** The part of the highlight that lies under the labels and markers. */
export function buildSelectedShapeOverlay(
  content: SheetContent | undefined,
  palette: MapPalette,
): MapOverlay {
  const source = SHAPE_SOURCE_ID;
  const area = { source, filter: matchProperty('shape', 'area') };
  const road = {
    type: 'line',
    source,
    filter: matchProperty('shape', 'road'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return {
    id: source,
    data: buildFeatureCollection(
      buildHighlightFeatures(content).filter(feature => feature.properties?.shape),
    ),
    beforeId: LOWEST_LABEL_LAYER_ID,
    layers: [
      {
        ...area,
        id: 'selected-area',
        type: 'fill',
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.1 },
      },
      {
        ...area,
        id: 'selected-area-outline',
        type: 'line',
        paint: { 'line-color': palette.radiusRing, 'line-width': 2 },
      },
      {
        ...road,
        id: 'selected-road-casing',
        paint: {
          'line-color': colors.onAccent,
          'line-width': interpolateByZoom([6, 6], [10, 11], [16, 22]),
        },
      },
      {
        ...road,
        id: 'selected-road',
        paint: {
          'line-color': colors.accent,
          'line-width': interpolateByZoom([6, 3.5], [10, 8], [16, 18]),
        },
      },
      {
        id: 'selected-center',
        type: 'circle',
        source,
        filter: matchProperty('shape', 'center'),
        paint: {
          'circle-color': colors.accent,
          'circle-radius': 5,
          'circle-stroke-color': colors.onAccent,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'selected-pin',
        type: 'circle',
        source,
        filter: matchProperty('shape', 'pin'),
        paint: {
          'circle-color': colors.accent,
          'circle-opacity': 0.35,
          'circle-radius': 25,
          'circle-translate': [0, -22],
          'circle-stroke-color': palette.radiusRing,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}

/** The selected marker on a gold disc. It shows at every zoom and wins every collision. */
export function buildSelectedMarkerOverlay(
  content: SheetContent | undefined,
  palette: MapPalette,
): MapOverlay {
  const source = MARKER_SOURCE_ID;
  return {
    id: source,
    data: buildFeatureCollection(
      buildHighlightFeatures(content).filter(feature => feature.properties?.icon),
    ),
    layers: [
      {
        id: 'selected-marker-disc',
        type: 'circle',
        source,
        paint: { 'circle-color': colors.accent, 'circle-radius': 22 },
      },
      {
        id: SELECTED_MARKER_LAYER_ID,
        type: 'symbol',
        source,
        layout: {
          ...MARKER_LAYOUT,
          'icon-size': 1,
          'icon-allow-overlap': true,
          'icon-padding': 8,
          'text-size': 14,
          'text-radial-offset': 1.8,
        },
        paint: buildLabelPaint(palette.label, palette),
      },
    ],
  };
}
