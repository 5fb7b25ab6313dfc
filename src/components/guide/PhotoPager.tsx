import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePhotoPager } from '../../hooks/usePhotoPager';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';
import { fitPhoto } from '../../services/guide/photoZoom';
import { colors } from '../../theme';
import type { Photo } from '../../types/species';
import { PhotoViewerControls } from './PhotoViewerControls';
import { ViewerPhoto } from './ViewerPhoto';

interface PhotoPagerProps {
  title: string;
  photos: readonly Photo[];
  photoIndex: number;
  onIndexChange(photoIndex: number): void;
  onClose(): void;
}

export function PhotoPager({
  title,
  photos,
  photoIndex,
  onIndexChange,
  onClose,
}: PhotoPagerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const { zoom, zoomGesture } = usePhotoZoom(fitPhoto(photos[photoIndex], viewport));
  const { pageOffset, swipeGesture, showPhoto } = usePhotoPager({
    photoIndex,
    photoCount: photos.length,
    pageWidth: width,
    zoom,
    onIndexChange,
  });
  const gesture = useSimultaneousGestures(zoomGesture, swipeGesture);
  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pageOffset.get() * width }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport}>
          <Animated.View style={[styles.pages, { width: width * photos.length }, pagesStyle]}>
            {photos.map((photo, index) => (
              <ViewerPhoto
                key={photo.id}
                photo={photo}
                label={`${title}, photo ${index + 1} of ${photos.length}`}
                viewport={viewport}
                zoom={zoom}
                isCurrent={index === photoIndex}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <PhotoViewerControls
        title={title}
        photos={photos}
        photoIndex={photoIndex}
        onShowPhoto={showPhoto}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackground },
  pages: { flex: 1, flexDirection: 'row' },
});
