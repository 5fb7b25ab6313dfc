import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Filter, isFilterSelected } from '../../../services/identify/answers';
import { getFilterLabel } from '../../../services/identify/filterLabels';
import { isMultipleChoice } from '../../../services/identify/wizard';
import { colors, radii } from '../../../theme';
import { Touchable } from '../../common/Touchable';
import type { WizardProps } from '../WizardProps';

interface OptionCardProps extends WizardProps {
  filter: Filter;
  /** Appended to the accessibility label. */
  detail?: string;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OptionCard({
  wizard: { answers, dispatch },
  filter,
  detail,
  isDisabled,
  style,
  children,
}: OptionCardProps): ReactElement {
  const label = getFilterLabel(filter, answers.category);
  const isCheckbox = isMultipleChoice(filter.step);
  const isSelected = isFilterSelected(answers, filter);
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => dispatch({ type: isCheckbox ? 'toggleFilter' : 'selectOption', filter })}
      style={[styles.card, style, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
});
