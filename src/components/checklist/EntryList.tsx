import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useNow } from '../../hooks/useNow';
import type { ChecklistRow } from '../../services/checklist/dayGroups';
import { formatDay } from '../../services/checklist/entryLabels';
import { ListHeading } from '../common/ListHeading';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  rows: readonly ChecklistRow[];
  header: ReactElement;
  /** Space after the last row, in points. */
  bottomPadding: number;
  onEntryPress(entryId: string): void;
  onEndReached(): void;
}

export function EntryList({
  rows,
  header,
  bottomPadding,
  onEntryPress,
  onEndReached,
}: EntryListProps): ReactElement {
  const list = useRef<FlashListRef<ChecklistRow>>(null);
  const now = useNow();
  useScrollToTop(list);

  // Brings an entry that has just been logged into view.
  const latestEntryId = rows.find(row => row.kind === 'entry')?.key;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestEntryId]);

  return (
    <FlashList
      ref={list}
      testID="checklist-entries"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'day' ? (
          <ListHeading title={formatDay(row.timestamp, now)} />
        ) : (
          <EntryRow entry={row.entry} onPress={onEntryPress} />
        )
      }
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}
