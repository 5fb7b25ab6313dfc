import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { MapAttribution } from '../map/MapAttribution';
import { ParkMap } from '../map/ParkMap';
import { ZoomButtons } from '../map/ZoomButtons';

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
  return (
    <View style={styles.map}>
      <ParkMap camera={camera} overlays={overlays} />
      <MapAttribution camera={camera} style={styles.attribution} />
      <ZoomButtons camera={camera} style={styles.zoomButtons} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  attribution: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
  zoomButtons: { position: 'absolute', right: spacing.md, bottom: spacing.lg },
});
