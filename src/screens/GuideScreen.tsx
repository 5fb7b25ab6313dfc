import { type ReactElement, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../components/common/SearchField';
import { SpellingNotice } from '../components/common/SpellingNotice';
import { CategoryChips } from '../components/guide/CategoryChips';
import { GuideHeader } from '../components/guide/GuideHeader';
import { GuideList } from '../components/guide/GuideList';
import { NoSpeciesFound } from '../components/guide/NoSpeciesFound';
import { useGuideResults } from '../hooks/useGuideResults';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import type { Category } from '../types/species';

export function GuideScreen({ navigation }: TabScreenProps<'Guide'>): ReactElement {
  const insets = useSafeAreaInsets();
  // In a short window the chips scroll with the list, and are hidden while the keyboard is open.
  const areChipsFixed = !useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const results = useGuideResults(query, category);
  const { counts, rows, isSearching } = results;

  const hasHeader = !isKeyboardVisible && !isSearching;
  const paddingTop = insets.top + (hasHeader ? 0 : spacing.sm);
  const chips =
    areChipsFixed || !isKeyboardVisible ? (
      <CategoryChips counts={counts} selectedCategory={category} onSelect={setCategory} />
    ) : null;

  function openSpecies(speciesId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Species', { speciesId });
  }

  function clearFilters(): void {
    setQuery('');
    setCategory(null);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop }]}>
      {hasHeader && (
        <GuideHeader
          filteredCount={category && counts[category]}
          onOpenAbout={() => navigation.navigate('About')}
        />
      )}
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Common or scientific name"
        style={styles.search}
      />
      <SpellingNotice correctedQuery={results.correctedQuery} />
      {(areChipsFixed || rows.length === 0) && chips}
      {rows.length === 0 ? (
        <NoSpeciesFound
          counts={counts}
          category={category}
          onClearCategory={() => setCategory(null)}
          onClearFilters={clearFilters}
        />
      ) : (
        <GuideList results={results} header={areChipsFixed ? null : chips} onSelect={openSpecies} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
