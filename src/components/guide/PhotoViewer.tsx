import { type ReactElement, useState } from 'react';
import { useSpeciesDetail } from '../../hooks/useSpeciesDetail';
import type { Species } from '../../types/species';
import { PhotoPager } from './PhotoPager';
import { RemovedContent } from './RemovedContent';

interface PhotoViewerProps {
  species: Species;
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({
  species,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const photos = useSpeciesDetail(species)?.photos;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  if (!photos) {
    return null;
  }
  if (photoIndex >= photos.length) {
    return <RemovedContent subject="photo" onBack={onClose} />;
  }
  return (
    <PhotoPager
      title={species.commonName}
      photos={photos}
      photoIndex={photoIndex}
      onIndexChange={setPhotoIndex}
      onClose={onClose}
    />
  );
}
