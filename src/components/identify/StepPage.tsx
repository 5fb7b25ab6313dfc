import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { listFilters } from '../../services/identify/answers';
import { getStepPrompt } from '../../services/identify/stepPrompts';
import { isMultipleChoice } from '../../services/identify/wizard';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { FilterChips } from './FilterChips';
import { PlantPhotoLink } from './PlantPhotoLink';
import { StepFooter } from './StepFooter';
import { StepOptions } from './steps/StepOptions';
import type { WizardProps } from './WizardProps';

/** In a compact height the chips follow the options, so that the options start on screen. */
export function StepPage({ wizard }: WizardProps): ReactElement {
  const { answers, step } = wizard;
  const isCompactHeight = useIsCompactHeight();
  const { question, hint } = getStepPrompt(step, answers.category);
  // A chip for the current step could add a row and move the options between two taps.
  const otherFilters = listFilters(answers).filter(filter => filter.step !== step);
  const chips = <FilterChips wizard={wizard} filters={otherFilters} />;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);

  return (
    <>
      <ScrollView key={step} contentContainerStyle={styles.content}>
        {!isCompactHeight && chips}
        {answers.category === 'plant' && <PlantPhotoLink />}
        <View style={styles.prompt}>
          <AppText role="heading" variant="heading">
            {question}
          </AppText>
          <AppText variant="small" color={colors.textSubtle}>
            {hint}
          </AppText>
        </View>
        <View role={isMultipleChoice(step) ? 'group' : 'radiogroup'} style={styles.options}>
          <StepOptions wizard={wizard} />
        </View>
        {isCompactHeight && chips}
      </ScrollView>
      <StepFooter wizard={wizard} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  prompt: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.sm },
});
