import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { MapAttribution } from './MapAttribution';
import { ParkMap } from './ParkMap';
import { ZoomButtons } from './ZoomButtons';

type ZoomableMapProps = Pick<ComponentProps<typeof ParkMap>, 'camera' | 'overlays' | 'onTap'>;

/** A map with zoom buttons and attribution that fills the remaining height of a screen. */
export function ZoomableMap({ camera, overlays, onTap }: ZoomableMapProps): ReactElement {
  return (
    <View style={styles.map}>
      <ParkMap camera={camera} overlays={overlays} onTap={onTap} />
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
