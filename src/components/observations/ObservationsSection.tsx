import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useObservations } from '../../hooks/useObservations';
import type { Species } from '../../types/species';
import { Section } from '../common/Section';
import { ObservationsCaption } from './ObservationsCaption';
import { ObservationsNotice } from './ObservationsNotice';
import { ObservationsPreview } from './ObservationsPreview';

export function ObservationsSection({ species }: { species: Species }): ReactElement | null {
  const navigation = useNavigation();
  const observations = useObservations(species);
  if (!observations) {
    return null;
  }
  return (
    <Section title="Where it has been seen">
      {observations.records.length === 0 ? (
        <ObservationsNotice species={species} />
      ) : (
        <>
          <ObservationsPreview
            key={species.id}
            records={observations.records}
            onPress={() => navigation.navigate('Observations', { speciesId: species.id })}
          />
          <ObservationsCaption {...observations} />
        </>
      )}
    </Section>
  );
}
