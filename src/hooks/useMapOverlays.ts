import { useMemo } from 'react';
import { useContent } from '../context/ContentContext';
import { useRecentSightings } from '../context/SightingsContext';
import { buildPlacesOverlay, getPlaceLayerName } from '../services/map/overlays/placesOverlay';
import { buildPridesOverlay } from '../services/map/overlays/pridesOverlay';
import { buildRoadStatisticsOverlay } from '../services/map/overlays/roadStatisticsOverlay';
import {
  buildSelectedMarkerOverlay,
  buildSelectedShapeOverlay,
} from '../services/map/overlays/selectionOverlay';
import { buildSightingsOverlay } from '../services/map/overlays/sightingsOverlay';
import type { MapOverlay, SheetContent } from '../types/map';
import { useMapPalette } from './useMapAppearance';
import { useNow } from './useNow';
import { usePreference } from './usePreference';

/** Returns the Map tab's overlays, lowest first. Each keeps its identity until its inputs change. */
export function useMapOverlays(sheetContent: SheetContent | undefined): MapOverlay[] {
  const { places, fieldNotes, prides } = useContent();
  const sightings = useRecentSightings();
  const palette = useMapPalette();
  const now = useNow();
  const [layers] = usePreference('mapLayers');
  // The selected marker has its own overlay, so the places overlay leaves it out.
  const selectedPlaceId = sheetContent?.kind === 'place' ? sheetContent.place.id : null;
  const selectedNoteId = sheetContent?.kind === 'fieldNote' ? sheetContent.note.id : null;

  return [
    useMemo(() => buildRoadStatisticsOverlay(layers.roadStatistics), [layers.roadStatistics]),
    useMemo(
      () => buildPridesOverlay(layers.lionPrides ? prides : [], palette),
      [layers.lionPrides, prides, palette],
    ),
    useMemo(() => buildSelectedShapeOverlay(sheetContent, palette), [sheetContent, palette]),
    useMemo(
      () =>
        buildPlacesOverlay(
          places.filter(place => layers[getPlaceLayerName(place)] && place.id !== selectedPlaceId),
          fieldNotes.filter(note => layers.fieldNotes && note.id !== selectedNoteId),
          palette,
        ),
      [places, fieldNotes, layers, selectedPlaceId, selectedNoteId, palette],
    ),
    useMemo(
      () => buildSightingsOverlay(layers.dailySightings ? sightings : [], now, palette),
      [layers.dailySightings, sightings, now, palette],
    ),
    useMemo(() => buildSelectedMarkerOverlay(sheetContent, palette), [sheetContent, palette]),
  ];
}
