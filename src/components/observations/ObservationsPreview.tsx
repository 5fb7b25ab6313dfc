import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraController } from '../../hooks/useCameraController';
import { useObservationOverlays } from '../../hooks/useObservationOverlays';
import { useRestCamps } from '../../hooks/useRestCamps';
import { buildUniformPadding } from '../../services/map/camera';
import {
  getObservationBounds,
  MAX_OBSERVATION_FIT_ZOOM,
  selectCoreRecords,
} from '../../services/observations/observationBounds';
import { colors, floatingSurface, radii, spacing } from '../../theme';
import type { Observation } from '../../types/api';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MapAttribution } from '../map/MapAttribution';
import { ParkMap } from '../map/ParkMap';

/** Keeps the records clear of the expand badge and the attribution. */
const MAP_PADDING = { ...buildUniformPadding(52), bottom: 72 };

interface ObservationsPreviewProps {
  records: readonly Observation[];
  onPress(): void;
}

/** A map that is one button. It receives no touches, so a drag on it scrolls the page. */
export function ObservationsPreview({ records, onPress }: ObservationsPreviewProps): ReactElement {
  const restCamps = useRestCamps();
  const overlays = useObservationOverlays(records);
  const bounds = useMemo(
    () => getObservationBounds(selectCoreRecords(records), restCamps),
    [records, restCamps],
  );
  const camera = useCameraController({
    bounds,
    padding: MAP_PADDING,
    maxZoom: MAX_OBSERVATION_FIT_ZOOM,
  });

  // Online additions can lie outside the initial bounds.
  useEffect(() => camera.revealBounds(bounds, () => MAP_PADDING), [camera, bounds]);

  return (
    <Touchable aria-label="See all records" onPress={() => onPress()} style={styles.frame}>
      <View style={styles.content}>
        <ParkMap camera={camera} overlays={overlays} isInteractive={false} />
        <View style={styles.expandBadge}>
          <Icon name="arrow-expand" size={16} />
          <AppText variant="smallStrong" maxFontSizeMultiplier={1.2}>
            See all
          </AppText>
        </View>
        <MapAttribution camera={camera} style={styles.attribution} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 390,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: { flex: 1, pointerEvents: 'none' },
  expandBadge: {
    ...floatingSurface,
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  attribution: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
