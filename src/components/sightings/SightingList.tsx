import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { RecentSighting } from '../../types/sighting';
import { LocationPrompt } from '../position/LocationPrompt';
import { StalePositionNote } from '../position/StalePositionNote';
import { FeedRefreshControl } from './FeedRefreshControl';
import { SightingRow } from './SightingRow';

interface SightingListProps {
  sightings: readonly RecentSighting[];
  onRefresh(): Promise<void>;
}

export function SightingList({ sightings, onRefresh }: SightingListProps): ReactElement {
  const showOnMap = useShowOnMap();
  const now = useNow();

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
        refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
      />
    </>
  );
}
