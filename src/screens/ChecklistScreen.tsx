import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryTotals } from '../components/checklist/CategoryTotals';
import { EntryList } from '../components/checklist/EntryList';
import { ReadError } from '../components/checklist/ReadError';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useSpeciesTotals } from '../context/ChecklistContext';
import { useChecklistRows } from '../hooks/useChecklistRows';
import type { TabScreenProps } from '../navigation/routes';
import { formatSummary } from '../services/checklist/totals';
import { spacing } from '../theme';

const TITLE = 'My checklist';

/** The add button's height with a margin above and below it. */
const ADD_BUTTON_CLEARANCE = 56 + 2 * spacing.lg;

export function ChecklistScreen({ navigation }: TabScreenProps<'Checklist'>): ReactElement {
  const totals = useSpeciesTotals();
  const { rows, isError, loadNextPage, refetch } = useChecklistRows();
  const editEntry = useCallback(
    (entryId: string) => navigation.navigate('ChecklistForm', { entryId }),
    [navigation],
  );

  function retryReads(): void {
    refetch();
    totals.refetch();
  }

  if (isError || totals.isError) {
    return (
      <Screen title={TITLE}>
        <ReadError onRetry={retryReads} />
      </Screen>
    );
  }
  if (!totals.data || !rows) {
    return <Screen title={TITLE} />;
  }
  return (
    <Screen title={TITLE} subtitle={formatSummary(totals.data)}>
      {rows.length === 0 ? (
        <EmptyState
          icon="clipboard-check-outline"
          title={'No sightings yet.\nTap + to log one.'}
          message="Your checklist stays on this phone."
        />
      ) : (
        <EntryList
          rows={rows}
          header={<CategoryTotals speciesTotals={totals.data} />}
          bottomPadding={ADD_BUTTON_CLEARANCE}
          onEntryPress={editEntry}
          onEndReached={loadNextPage}
        />
      )}
      <IconButton
        icon="plus"
        label="Add a sighting"
        variant="primary"
        onPress={() => navigation.navigate('ChecklistForm', {})}
        style={styles.addButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
