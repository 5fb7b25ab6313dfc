import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STEP_LABELS } from '../../services/identify/stepPrompts';
import { listSteps } from '../../services/identify/wizard';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import type { WizardProps } from './WizardProps';

/** Five labels share one line of a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** A progress bar whose segments open their steps. */
export function StepProgress({ wizard }: WizardProps): ReactElement {
  const steps = listSteps(wizard.answers);
  const currentIndex = wizard.isShowingResults ? steps.length : steps.indexOf(wizard.step);
  return (
    <View style={styles.row}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={step}
            aria-label={`Step ${index + 1}: ${STEP_LABELS[step]}`}
            aria-selected={isCurrent}
            onPress={() => wizard.dispatch({ type: 'openStep', step })}
            style={styles.segment}
          >
            <View style={[styles.bar, index <= currentIndex && styles.filledBar]} />
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? colors.text : colors.textHint}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              numberOfLines={1}
            >
              {STEP_LABELS[step]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
  },
  segment: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
});
