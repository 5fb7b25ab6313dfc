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
 * Returns the rest camps and the records. Sparse records are drawn above the camps, whose icons
 * would hide them; dense records are drawn below all labels, which they would make illegible.
 */
export function useObservationOverlays(records: readonly Observation[]): MapOverlay[] {
  const restCamps = useRestCamps();
  const palette = useMapPalette();
  // The order of layers is fixed while a map is mounted.
  const [isDense] = useState(records.length > MAX_SPARSE_RECORD_COUNT);
  const campOverlay = useMemo(
    () => buildPlacesOverlay(restCamps, [], palette),
    [restCamps, palette],
  );
  const recordOverlay = useMemo(
    () => buildObservationsOverlay(records, isDense, palette),
    [records, isDense, palette],
  );
  return [campOverlay, recordOverlay];
}
