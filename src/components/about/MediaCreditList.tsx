import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SpeciesCredits } from '../../hooks/useMediaCredits';
import { useResultListProps } from '../../hooks/useResultListProps';
import { EmptyState } from '../common/EmptyState';
import { SpeciesCreditsRow } from './SpeciesCreditsRow';

interface MediaCreditListProps {
  rows: readonly SpeciesCredits[];
  onClearSearch(): void;
}

export function MediaCreditList({ rows, onClearSearch }: MediaCreditListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listProps = useResultListProps(rows);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="image-search-outline"
        title="No credits found"
        message="Only species with a photo or a call are listed, so try another name."
        action={{ label: 'Show all credits', onPress: onClearSearch }}
      />
    );
  }
  return (
    <FlashList
      {...listProps}
      keyExtractor={row => row.species.id}
      renderItem={({ item }) => <SpeciesCreditsRow {...item} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
