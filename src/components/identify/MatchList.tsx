import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultListProps } from '../../hooks/useResultListProps';
import { listFilters } from '../../services/identify/answers';
import { formatScoreHeading } from '../../services/identify/resultLabels';
import { spacing } from '../../theme';
import { ListHeading } from '../common/ListHeading';
import { FilterChips } from './FilterChips';
import { MatchRow } from './MatchRow';
import { PlantPhotoLink } from './PlantPhotoLink';
import { SizeSuggestion } from './SizeSuggestion';
import type { WizardProps } from './WizardProps';

export function MatchList({ wizard }: WizardProps): ReactElement {
  const { answers, matches } = wizard;
  const filters = listFilters(answers);
  const listProps = useResultListProps(matches);
  return (
    <FlashList
      {...listProps}
      keyExtractor={match => match.species.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterChips wizard={wizard} filters={filters} />
          {answers.category === 'plant' && <PlantPhotoLink />}
        </View>
      }
      renderItem={({ item: { species, score }, index }) => (
        <>
          {score !== matches[index - 1]?.score && (
            <ListHeading title={formatScoreHeading(score, filters.length)} />
          )}
          <MatchRow species={species} answers={answers} />
        </>
      )}
      ListFooterComponent={<SizeSuggestion wizard={wizard} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
