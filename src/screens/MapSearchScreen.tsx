import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { SearchField } from '../components/common/SearchField';
import { SpellingNotice } from '../components/common/SpellingNotice';
import { MapSearchResult } from '../components/map/MapSearchResult';
import { useContent } from '../context/ContentContext';
import { useResultListProps } from '../hooks/useResultListProps';
import { useShowOnMap } from '../hooks/useShowOnMap';
import type { RootScreenProps } from '../navigation/routes';
import { createMapSearch } from '../services/map/mapSearch';
import { spacing } from '../theme';

export function MapSearchScreen({ navigation }: RootScreenProps<'MapSearch'>): ReactElement {
  const { places, roads } = useContent();
  const insets = useSafeAreaInsets();
  const showOnMap = useShowOnMap();
  const [query, setQuery] = useState('');
  const searchMap = useMemo(() => createMapSearch(places, roads), [places, roads]);
  const { results: rows, correctedQuery } = useMemo(() => searchMap(query), [searchMap, query]);
  const listProps = useResultListProps(rows);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Place, road or meaning"
          autoFocus
          style={styles.field}
        />
      </View>
      <SpellingNotice correctedQuery={correctedQuery} />
      {rows.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title="Nothing found"
          message="Try a camp, a waterhole or a road number such as S100."
          action={{ label: 'Browse all names', onPress: () => setQuery('') }}
        />
      ) : (
        <FlashList
          {...listProps}
          getItemType={row => row.kind}
          renderItem={({ item }) => <MapSearchResult row={item} onSelect={showOnMap} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  field: { flex: 1 },
});
