import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/common/EmptyState';
import { ListHeading } from '../components/common/ListHeading';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { SpeciesThumbnail } from '../components/common/SpeciesThumbnail';
import { SpellingNotice } from '../components/common/SpellingNotice';
import { useSpeciesTotals } from '../context/ChecklistContext';
import { useContent } from '../context/ContentContext';
import { useResultListProps } from '../hooks/useResultListProps';
import { useSpeciesSearch } from '../hooks/useSpeciesSearch';
import type { RootScreenProps } from '../navigation/routes';
import { buildPickerRows, listRecentSpecies } from '../services/checklist/speciesChoices';
import type { SpeciesListRow } from '../services/content/speciesRows';
import { spacing } from '../theme';

export function SpeciesPickerScreen({
  navigation,
}: RootScreenProps<'SpeciesPicker'>): ReactElement {
  const { speciesById } = useContent();
  const insets = useSafeAreaInsets();
  const speciesTotals = useSpeciesTotals().data;
  const [query, setQuery] = useState('');
  const { results: matches, correctedQuery } = useSpeciesSearch(query);
  const rows = useMemo(
    () => buildPickerRows(matches, listRecentSpecies(speciesTotals ?? [], speciesById)),
    [matches, speciesTotals, speciesById],
  );
  const listProps = useResultListProps(rows);

  function renderRow({ item: row }: { item: SpeciesListRow }): ReactElement {
    if (row.kind === 'header') {
      return <ListHeading title={row.title} />;
    }
    const { species } = row;
    return (
      <ListRow
        title={species.commonName}
        subtitle={species.scientificName}
        subtitleVariant="smallItalic"
        leading={<SpeciesThumbnail species={species} />}
        accessibilityLabel={species.commonName}
        onPress={() =>
          navigation.popTo('ChecklistForm', { speciesId: species.id }, { merge: true })
        }
      />
    );
  }

  return (
    <Screen title="What did you see?" onBack={navigation.goBack}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search species"
        autoFocus
        style={styles.searchField}
      />
      <SpellingNotice correctedQuery={correctedQuery} />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {rows.length === 0 ? (
          <EmptyState
            icon="magnify"
            title="No species found"
            message="Check the spelling, or try part of the name."
            action={{ label: 'Show all species', onPress: () => setQuery('') }}
          />
        ) : (
          <FlashList
            {...listProps}
            getItemType={row => row.kind}
            renderItem={renderRow}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  results: { flex: 1 },
});
