import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { fitPhoto, NO_ZOOM, type Zoom } from '../../services/guide/photoZoom';
import type { Size } from '../../services/map/camera';
import type { Photo } from '../../types/species';

interface ViewerPhotoProps {
  photo: Photo;
  label: string;
  viewport: Size;
  /** Applies only while `isCurrent`. */
  zoom: SharedValue<Zoom>;
  isCurrent: boolean;
}

export function ViewerPhoto({
  photo,
  label,
  viewport,
  zoom,
  isCurrent,
}: ViewerPhotoProps): ReactElement {
  const { packStorage } = useServices();
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width: viewport.width }]}>
      <Animated.View accessible role="img" aria-label={label} style={zoomStyle}>
        <Image
          source={{ uri: packStorage.getFileUri(photo.filePath) }}
          resizeMethod="scale"
          style={fitPhoto(photo, viewport).fittedSize}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
