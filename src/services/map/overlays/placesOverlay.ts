import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { MapPalette } from '../../../theme';
import type { MapLayerName, MapOverlay } from '../../../types/map';
import type { FieldNote, Place } from '../../../types/park';
import { isRestCamp } from '../placeLabels';
import { buildLabelPaint, interpolateByZoom, MAP_FONTS, matchProperty } from '../styleExpressions';
import { buildFeatureCollection, buildPointFeature } from './features';

const SOURCE_ID = 'places';

/** Minimum zoom of each tier, least important first: a higher layer wins a collision. */
const TIER_MIN_ZOOMS = {
  fieldNote: 10,
  waterhole: 10,
  other: 9,
  historical: 9,
  viewpoint: 9,
  picnic: 9,
  camp: 9,
  gate: 8,
  restCamp: 0,
};

export const PLACE_LAYER_IDS = Object.keys(TIER_MIN_ZOOMS).map(tier => `places-${tier}`);

export function getPlaceLayerName(place: Place): MapLayerName {
  return place.type === 'historical' ? 'historicalSites' : 'places';
}

export function buildPlaceFeature(place: Place): Feature {
  const tier = isRestCamp(place) ? 'restCamp' : place.type;
  return buildPointFeature(place, {
    kind: 'place',
    id: place.id,
    name: place.name,
    icon: `place-${place.type}`,
    tier,
    lat: place.lat,
  });
}

export function buildFieldNoteFeature(note: FieldNote): Feature {
  return buildPointFeature(note, {
    kind: 'fieldNote',
    id: note.id,
    name: '',
    icon: 'field-note',
    tier: 'fieldNote',
  });
}

/** The symbol of a feature with `icon` and `name` properties. */
export const MARKER_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-image': ['get', 'icon'],
  'icon-size': interpolateByZoom([6, 0.68], [9, 0.95], [12, 1]),
  'text-field': ['get', 'name'],
  'text-font': MAP_FONTS.semiBold,
  'text-size': 12,
  'text-max-width': 8,
  'text-optional': true,
  'text-variable-anchor': ['top', 'left', 'right'],
  'text-radial-offset': 1.35,
};

const REST_CAMP_LAYOUT: SymbolLayerSpecification['layout'] = {
  ...MARKER_LAYOUT,
  'icon-allow-overlap': true,
  // A label avoids only the icons placed before it, and its first choice is south of its own.
  'symbol-sort-key': ['get', 'lat'],
  'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
  'text-size': interpolateByZoom([6, 11], [9, 13], [12, 14]),
  'text-max-width': 6,
  'text-radial-offset': 1.2,
};

export function buildPlacesOverlay(
  places: readonly Place[],
  fieldNotes: readonly FieldNote[],
  palette: MapPalette,
): MapOverlay {
  return {
    id: SOURCE_ID,
    data: buildFeatureCollection([
      ...places.map(buildPlaceFeature),
      ...fieldNotes.map(buildFieldNoteFeature),
    ]),
    layers: Object.entries(TIER_MIN_ZOOMS).map(([tier, minzoom], index) => ({
      id: PLACE_LAYER_IDS[index],
      type: 'symbol',
      source: SOURCE_ID,
      minzoom,
      filter: matchProperty('tier', tier),
      layout: tier === 'restCamp' ? REST_CAMP_LAYOUT : MARKER_LAYOUT,
      paint: buildLabelPaint(palette.label, palette),
    })),
  };
}
