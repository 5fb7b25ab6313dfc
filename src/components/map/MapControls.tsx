import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraController } from '../../services/map/CameraController';
import { spacing } from '../../theme';
import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { MapLegend } from './MapLegend';
import { ZoomButtons } from './ZoomButtons';

interface MapControlsProps {
  camera: CameraController;
  isFollowing: boolean;
  onLocatePress(): void;
}

/** The legend, scale, zoom and locate controls along the bottom of the Map tab. */
export function MapControls({
  camera,
  isFollowing,
  onLocatePress,
}: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.information}>
        <MapLegend />
        <MapAttribution camera={camera} />
      </View>
      <View style={styles.buttons}>
        <ZoomButtons camera={camera} />
        <LocateButton isFollowing={isFollowing} onPress={onLocatePress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  information: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  buttons: {
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
