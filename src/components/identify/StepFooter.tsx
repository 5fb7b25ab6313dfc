import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listFilters } from '../../services/identify/answers';
import { formatMatchCount, NO_MATCH_MESSAGE } from '../../services/identify/resultLabels';
import { listSteps } from '../../services/identify/wizard';
import { spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import type { WizardProps } from './WizardProps';

export function StepFooter({ wizard }: WizardProps): ReactElement {
  const { answers, step, matches, dispatch } = wizard;
  const isLastStep = listSteps(answers).at(-1) === step;
  const isAnswered = listFilters(answers).some(filter => filter.step === step);
  return (
    <View style={styles.footer}>
      {matches.length === 0 && (
        <Banner tone="warning" icon="filter-remove-outline" message={NO_MATCH_MESSAGE} />
      )}
      <View aria-live="polite" style={styles.buttons}>
        <Button
          label={`Show ${formatMatchCount(matches.length)}`}
          variant={isLastStep ? 'primary' : 'secondary'}
          onPress={() => dispatch({ type: 'showResults' })}
          style={styles.resultsButton}
        />
        {!isLastStep && (
          <Button
            label={isAnswered ? 'Next' : 'Skip'}
            trailingIcon="arrow-right"
            onPress={() => dispatch({ type: 'goForward' })}
            style={styles.forwardButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  resultsButton: { flex: 1, paddingHorizontal: spacing.sm },
  forwardButton: { minWidth: '36%' },
});
