import type { ReactElement } from 'react';
import { RemovedContent } from '../components/guide/RemovedContent';
import { SpeciesPage } from '../components/guide/SpeciesPage';
import { useContent } from '../context/ContentContext';
import type { RootScreenProps } from '../navigation/routes';

export function SpeciesScreen({ navigation, route }: RootScreenProps<'Species'>): ReactElement {
  const { speciesId } = route.params;
  const species = useContent().speciesById.get(speciesId);
  if (!species) {
    return <RemovedContent subject="species" onBack={navigation.goBack} />;
  }
  return (
    <SpeciesPage
      key={speciesId}
      species={species}
      onBack={navigation.goBack}
      onOpenPhoto={photoIndex => navigation.navigate('PhotoViewer', { speciesId, photoIndex })}
      onOpenSpecies={similarId => navigation.push('Species', { speciesId: similarId })}
      onAddToChecklist={() => navigation.navigate('ChecklistForm', { speciesId })}
    />
  );
}
