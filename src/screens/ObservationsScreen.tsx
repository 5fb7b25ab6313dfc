import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { RemovedContent } from '../components/guide/RemovedContent';
import { ExpandedObservations } from '../components/observations/ExpandedObservations';
import { useContent } from '../context/ContentContext';
import type { RootScreenProps } from '../navigation/routes';

export function ObservationsScreen({
  navigation,
  route,
}: RootScreenProps<'Observations'>): ReactElement {
  const species = useContent().speciesById.get(route.params.speciesId);
  if (!species) {
    return <RemovedContent subject="species" onBack={navigation.goBack} />;
  }
  return (
    <Screen title={species.commonName} subtitle="Where it has been seen" onBack={navigation.goBack}>
      <ExpandedObservations species={species} />
    </Screen>
  );
}
