import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useContent } from '../../context/ContentContext';
import { useMapPalette } from '../../hooks/useMapAppearance';
import { getScaleBar } from '../../services/map/camera';
import type { CameraController } from '../../services/map/CameraController';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

const SCALE_BAR_MAX_WIDTH = 84;

interface MapAttributionProps {
  camera: CameraController;
  style?: StyleProp<ViewStyle>;
}

/** The scale bar, and the credit for the map's data or the notice that it is sample data. */
export function MapAttribution({ camera, style }: MapAttributionProps): ReactElement | null {
  const { pack, sourceCredits } = useContent();
  const palette = useMapPalette();
  const currentCamera = useStore(camera.store);
  if (!currentCamera) {
    return null;
  }
  const scaleBar = getScaleBar(currentCamera, SCALE_BAR_MAX_WIDTH);
  const credit = pack.manifest.isSample
    ? 'Sample data – not for navigation'
    : sourceCredits.find(source => source.isRoadSource)?.attribution;

  return (
    <View style={[styles.attribution, { backgroundColor: palette.attributionBackground }, style]}>
      <View accessible aria-label={`Map scale: ${scaleBar.label}`} style={styles.scale}>
        <View style={[styles.scaleBar, { width: scaleBar.width, borderColor: palette.label }]} />
        <AppText variant="captionStrong" color={palette.label} maxFontSizeMultiplier={1.2}>
          {scaleBar.label}
        </AppText>
      </View>
      <AppText variant="caption" color={palette.label} maxFontSizeMultiplier={1.2}>
        {credit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
