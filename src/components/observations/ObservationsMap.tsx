import type { ReactElement } from 'react';
import { useCameraController } from '../../hooks/useCameraController';
import { useObservationOverlays } from '../../hooks/useObservationOverlays';
import { useRestCamps } from '../../hooks/useRestCamps';
import { buildUniformPadding } from '../../services/map/camera';
import {
  getObservationBounds,
  MAX_OBSERVATION_FIT_ZOOM,
} from '../../services/observations/observationBounds';
import { spacing } from '../../theme';
import type { Observation } from '../../types/api';
import { ZoomableMap } from '../map/ZoomableMap';

/** Keeps the records clear of the zoom buttons and the attribution. */
const MAP_PADDING = { ...buildUniformPadding(72), top: spacing.xl };

/** An interactive map that starts with every record in view. */
export function ObservationsMap({ records }: { records: readonly Observation[] }): ReactElement {
  const restCamps = useRestCamps();
  const overlays = useObservationOverlays(records);
  const camera = useCameraController({
    bounds: getObservationBounds(records, restCamps),
    padding: MAP_PADDING,
    maxZoom: MAX_OBSERVATION_FIT_ZOOM,
  });
  return <ZoomableMap camera={camera} overlays={overlays} />;
}
