import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import type { Photo } from '../../types/species';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PhotoCredit } from './PhotoCredit';

interface PhotoViewerControlsProps {
  title: string;
  photos: readonly Photo[];
  photoIndex: number;
  onShowPhoto(photoIndex: number): void;
  onClose(): void;
}

export function PhotoViewerControls({
  title,
  photos,
  photoIndex,
  onShowPhoto,
  onClose,
}: PhotoViewerControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasSeveralPhotos = photos.length > 1;
  return (
    <>
      <View style={[styles.bar, { top: insets.top + spacing.xs }]}>
        <IconButton icon="close" label="Close photo" variant="floating" onPress={onClose} />
        <View style={styles.title}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
      <View style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="floating"
            isDisabled={photoIndex === 0}
            onPress={() => onShowPhoto(photoIndex - 1)}
          />
        )}
        <View style={styles.credit}>
          <PhotoCredit photos={photos} photoIndex={photoIndex} />
        </View>
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="floating"
            isDisabled={photoIndex === photos.length - 1}
            onPress={() => onShowPhoto(photoIndex + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.overlay,
  },
  credit: { flex: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
});
