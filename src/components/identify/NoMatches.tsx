import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listFilters } from '../../services/identify/answers';
import { NO_MATCH_MESSAGE } from '../../services/identify/resultLabels';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { FilterChips } from './FilterChips';
import type { WizardProps } from './WizardProps';

export function NoMatches({ wizard }: WizardProps): ReactElement {
  return (
    <EmptyState icon="filter-remove-outline" title={NO_MATCH_MESSAGE}>
      <FilterChips wizard={wizard} filters={listFilters(wizard.answers)} style={styles.chips} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', marginTop: spacing.sm },
});
