import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { spacing } from '../../theme';
import { Section } from '../common/Section';
import { SpeciesRow } from './SpeciesRow';

interface SimilarSpeciesProps {
  speciesIds: readonly string[];
  onSelect(speciesId: string): void;
}

export function SimilarSpecies({ speciesIds, onSelect }: SimilarSpeciesProps): ReactElement | null {
  const { speciesById } = useContent();
  const speciesList = speciesIds.flatMap(id => speciesById.get(id) ?? []);
  if (speciesList.length === 0) {
    return null;
  }
  return (
    <Section title="Similar species">
      <View style={styles.rows}>
        {speciesList.map(species => (
          <SpeciesRow key={species.id} species={species} onSelect={onSelect} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The rows have their own horizontal padding.
  rows: { marginHorizontal: -spacing.lg },
});
