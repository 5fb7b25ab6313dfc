import { useMemo, useState } from 'react';
import {
  buildObservationsOverlay,
  MAX_SPARSE_RECORD_COUNT,
} from '../services/map/overlays/observationsOverlay';
import { buildPlacesOverlay } from '../services/map/overlays/placesOverlay';
import type { Observation } from '../types/api';
import type { MapOverlay } from '../types/map';
import { useMapPalette } from './useMapAppearance';
import { useRestCamps } from './useRestCamps';

/**
 * Returns the records and the rest camps, lowest first. Sparse records lie above the camps, whose
 * icons would hide them; dense records lie below, so that the camps' names stay legible.
 */
export function useObservationOverlays(records: readonly Observation[]): MapOverlay[] {
  const restCamps = useRestCamps();
  const palette = useMapPalette();
  // The order of overlays is fixed while a map is mounted.
  const [isSparse] = useState(records.length <= MAX_SPARSE_RECORD_COUNT);
  const campOverlay = useMemo(
    () => buildPlacesOverlay(restCamps, [], palette),
    [restCamps, palette],
  );
  const recordOverlay = useMemo(
    () => buildObservationsOverlay(records, palette),
    [records, palette],
  );
  return isSparse ? [campOverlay, recordOverlay] : [recordOverlay, campOverlay];
}
