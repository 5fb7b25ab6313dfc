import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { Species, SpeciesDetail } from '../../types/species';
import { ObservationsSection } from '../observations/ObservationsSection';
import { CallCard } from './CallCard';
import { SafetyWarning } from './SafetyWarning';
import { SimilarSpecies } from './SimilarSpecies';
import { SpeciesNames } from './SpeciesNames';
import { SpeciesTags } from './SpeciesTags';
import { TextSection } from './TextSection';

interface SpeciesArticleProps {
  species: Species;
  detail: SpeciesDetail;
  onOpenSpecies(speciesId: string): void;
}

/** Ordered for use beside the animal: safety, identification, behaviour, then background. */
export function SpeciesArticle({
  species,
  detail,
  onOpenSpecies,
}: SpeciesArticleProps): ReactElement {
  const isPlant = species.category === 'plant';
  return (
    <View style={styles.article}>
      <View style={styles.summary}>
        <SpeciesNames species={species} otherNames={detail.otherNames} />
        {detail.warning !== null && <SafetyWarning text={detail.warning} />}
        <SpeciesTags species={species} />
        {detail.sound && <CallCard sound={detail.sound} />}
      </View>
      <TextSection title="Field notes" text={detail.fieldNotes} />
      <SimilarSpecies speciesIds={detail.similarSpeciesIds} onSelect={onOpenSpecies} />
      <TextSection title={isPlant ? 'Growth and flowering' : 'Behaviour'} text={detail.behaviour} />
      <TextSection title={isPlant ? 'Eaten by' : 'Feeding'} text={detail.feeding} />
      <TextSection title={isPlant ? 'Where it grows' : 'Habitat'} text={detail.habitat} />
      <ObservationsSection species={species} />
      <TextSection title="Conservation" text={detail.conservation} />
      <TextSection
        title="Family"
        subtitle={`${detail.familyCommonName} · ${species.family}`}
        text={detail.familyNotes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xxl },
  summary: { gap: spacing.md },
});
