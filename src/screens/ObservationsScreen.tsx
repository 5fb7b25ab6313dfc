import type { ReactElement } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ExpandedObservations } from '../components/observations/ExpandedObservations';
import { useContent } from '../context/ContentContext';
import type { RootScreenProps } from '../navigation/routes';

export function ObservationsScreen({
  navigation,
  route,
}: RootScreenProps<'Observations'>): ReactElement {
  const species = useContent().speciesById.get(route.params.speciesId);
  return (
    <Screen
      title={species?.commonName ?? 'Species'}
      subtitle="Where it has been seen"
      onBack={navigation.goBack}
    >
      {species ? (
        <ExpandedObservations species={species} />
      ) : (
        <EmptyState icon="book-remove-outline" title="No longer in the guide" />
      )}
    </Screen>
  );
}
