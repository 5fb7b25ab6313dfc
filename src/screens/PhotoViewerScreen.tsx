import type { ReactElement } from 'react';
import { PhotoViewer } from '../components/guide/PhotoViewer';
import { RemovedContent } from '../components/guide/RemovedContent';
import { useContent } from '../context/ContentContext';
import type { RootScreenProps } from '../navigation/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { speciesId, photoIndex } = route.params;
  const species = useContent().speciesById.get(speciesId);
  return species ? (
    <PhotoViewer species={species} initialIndex={photoIndex} onClose={navigation.goBack} />
  ) : (
    <RemovedContent subject="photo" onBack={navigation.goBack} />
  );
}
