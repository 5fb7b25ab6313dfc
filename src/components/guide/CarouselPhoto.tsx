import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Size } from '../../services/map/camera';
import type { Photo } from '../../types/species';
import { Touchable } from '../common/Touchable';

/** Cropping a narrower photo to the landscape frame would cut off its subject. */
const MIN_CROPPED_ASPECT_RATIO = 1.15;

interface CarouselPhotoProps {
  photo: Photo;
  size: Size;
  label: string;
  onPress(): void;
}

export function CarouselPhoto({ photo, size, label, onPress }: CarouselPhotoProps): ReactElement {
  const source = { uri: useServices().packStorage.getFileUri(photo.filePath) };
  const isCropped = photo.width / photo.height >= MIN_CROPPED_ASPECT_RATIO;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.page}>
      {!isCropped && <Image source={source} blurRadius={24} style={[styles.backdrop, size]} />}
      <Image source={source} resizeMode={isCropped ? 'cover' : 'contain'} style={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  backdrop: { position: 'absolute', opacity: 0.55 },
});
