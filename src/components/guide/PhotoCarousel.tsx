import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Size } from '../../services/map/camera';
import { spacing } from '../../theme';
import type { Photo } from '../../types/species';
import { clamp } from '../../utils/math';
import { CarouselPhoto } from './CarouselPhoto';
import { PhotoCredit } from './PhotoCredit';

interface PhotoCarouselProps {
  /** Must not be empty. */
  photos: readonly Photo[];
  size: Size;
  onOpenPhoto(photoIndex: number): void;
}

export function PhotoCarousel({ photos, size, onOpenPhoto }: PhotoCarouselProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <ScrollView
        testID="photo-carousel"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))}
      >
        {photos.map((photo, index) => (
          <CarouselPhoto
            key={photo.id}
            photo={photo}
            size={size}
            label={`Enlarge photo ${index + 1} of ${photos.length}`}
            onPress={() => onOpenPhoto(index)}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PhotoCredit photos={photos} photoIndex={clamp(pageIndex, 0, photos.length - 1)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
