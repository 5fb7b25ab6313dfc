import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GuideResults } from '../../hooks/useGuideResults';
import { useResultListProps } from '../../hooks/useResultListProps';
import { spacing } from '../../theme';
import { SectionLabel } from '../common/SectionLabel';
import { SpeciesRow } from './SpeciesRow';

interface GuideListProps {
  results: GuideResults;
  /** Scrolls with the rows. */
  header: ReactElement | null;
  onSelect(speciesId: string): void;
}

export function GuideList({ results, header, onSelect }: GuideListProps): ReactElement {
  const listProps = useResultListProps(results.rows);
  useScrollToTop(listProps.ref);
  return (
    <FlashList
      {...listProps}
      testID="guide-list"
      ListHeaderComponent={header}
      getItemType={row => row.kind}
      keyExtractor={row => (row.kind === 'header' ? row.title : row.species.id)}
      renderItem={({ item: row }) =>
        row.kind === 'header' ? (
          <SectionLabel style={styles.initial}>{row.title}</SectionLabel>
        ) : (
          <SpeciesRow
            species={row.species}
            otherName={results.getMatchedOtherName(row.species)}
            onSelect={onSelect}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  initial: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
