import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraController } from '../../services/map/CameraController';
import { spacing } from '../../theme';
import type { MapSelection } from '../../types/map';
import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { MapLegend } from './MapLegend';
import { NearMeButton } from './NearMeButton';
import { ZoomButtons } from './ZoomButtons';

interface MapControlsProps {
  camera: CameraController;
  isFollowing: boolean;
  onLocatePress(): void;
  onSelect(selection: MapSelection): void;
}

/** The legend, scale and buttons along the bottom of the Map tab. */
export function MapControls({
  camera,
  isFollowing,
  onLocatePress,
  onSelect,
}: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.information}>
        <MapLegend />
        <MapAttribution camera={camera} />
      </View>
      <View style={styles.buttons}>
        <NearMeButton onSelect={onSelect} />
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
