import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listFilters } from '../../services/identify/answers';
import { NO_MATCH_MESSAGE } from '../../services/identify/resultLabels';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { FilterChips } from './FilterChips';
import type { WizardProps } from './WizardProps';

export function NoMatches({ wizard }: WizardProps): ReactElement {
  return (
    <View style={styles.column}>
      <EmptyState icon="filter-remove-outline" title={NO_MATCH_MESSAGE}>
        <FilterChips wizard={wizard} filters={listFilters(wizard.answers)} style={styles.chips} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // At this width the message wraps at its dash.
  column: { flex: 1, width: '100%', maxWidth: 320, alignSelf: 'center' },
  chips: { justifyContent: 'center', marginTop: spacing.sm },
});
