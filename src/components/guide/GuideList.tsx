import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { GuideResults } from '../../hooks/useGuideResults';
import { useResultListProps } from '../../hooks/useResultListProps';
import { ListHeading } from '../common/ListHeading';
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
          <ListHeading title={row.title} />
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
