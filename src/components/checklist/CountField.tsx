import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_COUNT, MIN_COUNT } from '../../services/checklist/entrySchema';
import { colors, fonts, spacing, typography } from '../../theme';
import type { ChecklistDraft } from '../../types/checklist';
import { clamp } from '../../utils/math';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FormField } from './FormField';
import { inputStyles } from './inputStyles';
import { type FocusProps, FormTextInput } from './FormTextInput';

/** One digit more than `MAX_COUNT` has, so that 1000 gets an error instead of becoming 100. */
const COUNT_TEXT_PATTERN = /^\d{0,4}$/;

/** The form's `count` is NaN while the input is empty. */
export function CountField({ onFocusChange }: FocusProps): ReactElement {
  const {
    field: { value: count, onChange },
    fieldState,
  } = useController<ChecklistDraft, 'count'>({ name: 'count' });

  function stepCount(delta: number): void {
    onChange(clamp((count || 0) + delta, MIN_COUNT, MAX_COUNT));
  }

  function changeText(text: string): void {
    if (COUNT_TEXT_PATTERN.test(text)) {
      onChange(Number.parseInt(text, 10));
    }
  }

  return (
    <FormField label="How many" errorMessage={fieldState.error?.message}>
      <View style={styles.row}>
        <Touchable
          aria-label="One fewer"
          disabled={count <= MIN_COUNT}
          onPress={() => stepCount(-1)}
          style={[inputStyles.frame, styles.stepButton]}
        >
          <Icon name="minus" />
        </Touchable>
        <FormTextInput
          aria-label="How many"
          value={Number.isNaN(count) ? '' : String(count)}
          onChangeText={changeText}
          inputMode="numeric"
          selectTextOnFocus
          isInvalid={fieldState.invalid}
          onFocusChange={onFocusChange}
          style={styles.input}
        />
        <Touchable
          aria-label="One more"
          disabled={count >= MAX_COUNT}
          onPress={() => stepCount(1)}
          style={[inputStyles.frame, styles.stepButton]}
        >
          <Icon name="plus" />
        </Touchable>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stepButton: { flex: 1, alignItems: 'center', backgroundColor: colors.surfaceRaised },
  input: {
    flex: 1.5,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.semiBold,
    fontSize: typography.figure.fontSize,
  },
});
