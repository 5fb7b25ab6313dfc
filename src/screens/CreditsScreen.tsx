import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { MediaCreditList } from '../components/about/MediaCreditList';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { SpellingNotice } from '../components/common/SpellingNotice';
import { useMediaCredits } from '../hooks/useMediaCredits';
import { useSpeciesSearch } from '../hooks/useSpeciesSearch';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  const [query, setQuery] = useState('');
  const { results, correctedQuery } = useSpeciesSearch(query);
  const rows = useMediaCredits(results);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen title="Photo and call credits" onBack={navigation.goBack}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Species name"
          style={styles.search}
        />
        <SpellingNotice correctedQuery={correctedQuery} />
        {rows && <MediaCreditList rows={rows} onClearSearch={() => setQuery('')} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
