import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_NOTES_LENGTH } from '../../services/checklist/entrySchema';
import { colors, fonts, spacing, typography } from '../../theme';
import type { ChecklistDraft } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { FormField } from './FormField';
import { type FocusProps, FormTextInput } from './FormTextInput';

/** The input has no `maxLength`, which would truncate pasted or dictated text without a warning. */
export function NotesField({ onFocusChange }: FocusProps): ReactElement {
  const { field, fieldState } = useController<ChecklistDraft, 'notes'>({ name: 'notes' });
  // Counts code points, as the schema does.
  const characterCount = Array.from(field.value).length;
  const isTooLong = characterCount > MAX_NOTES_LENGTH;

  return (
    <FormField
      label="Notes"
      accessory={
        <AppText
          variant="caption"
          color={isTooLong ? colors.statusError : colors.textHint}
          aria-label={`${characterCount} of ${MAX_NOTES_LENGTH} characters`}
        >
          {`${characterCount} / ${MAX_NOTES_LENGTH}`}
        </AppText>
      }
      errorMessage={fieldState.error?.message}
    >
      <FormTextInput
        aria-label="Notes"
        value={field.value}
        onChangeText={field.onChange}
        placeholder="Anything you want to remember"
        multiline
        isInvalid={isTooLong}
        onFocusChange={onFocusChange}
        style={styles.input}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    // Fits between the header and Save above the keyboard of a 568-point screen.
    height: 104,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
