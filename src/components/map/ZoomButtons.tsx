import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { CameraController } from '../../services/map/CameraController';
import { floatingSurface, radii } from '../../theme';
import { IconButton } from '../common/IconButton';

interface ZoomButtonsProps {
  camera: CameraController;
  style?: StyleProp<ViewStyle>;
}

export function ZoomButtons({ camera, style }: ZoomButtonsProps): ReactElement {
  return (
    <View style={[styles.group, style]}>
      <IconButton
        icon="plus"
        label="Zoom in"
        variant="plain"
        onPress={() => camera.changeZoom(1)}
      />
      <IconButton
        icon="minus"
        label="Zoom out"
        variant="plain"
        onPress={() => camera.changeZoom(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...floatingSurface, borderRadius: radii.full },
});
