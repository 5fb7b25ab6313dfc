import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { colors } from '../../theme';
import type { RecentSighting } from '../../types/sighting';
import { LocationPrompt } from './LocationPrompt';
import { SightingRow } from './SightingRow';
import { StalePositionNote } from './StalePositionNote';

interface SightingListProps {
  sightings: readonly RecentSighting[];
  onRefresh(): Promise<void>;
}

export function SightingList({ sightings, onRefresh }: SightingListProps): ReactElement {
  const showOnMap = useShowOnMap();
  const now = useNow();
  // Automatic refreshes do not show the spinner: on iOS it would shift the list.
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPullRefreshing(true);
    await onRefresh();
    setIsPullRefreshing(false);
  }

  return (
    <>
      <StalePositionNote />
      <FlashList
        data={sightings}
        keyExtractor={sighting => sighting.id}
        renderItem={({ item }) => (
          <SightingRow
            sighting={item}
            now={now}
            onPress={() => showOnMap({ kind: 'sighting', id: item.id })}
          />
        )}
        ListHeaderComponent={LocationPrompt}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={isPullRefreshing}
            onRefresh={handlePull}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      />
    </>
  );
}
