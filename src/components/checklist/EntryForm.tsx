import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryWrite } from '../../hooks/useEntryWrite';
import { useFieldScrolling } from '../../hooks/useFieldScrolling';
import { entrySchema } from '../../services/checklist/entrySchema';
import { spacing } from '../../theme';
import type { ChecklistDraft, ChecklistEntry, LoggedSpecies } from '../../types/checklist';
import type { Coordinate } from '../../types/geo';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { CountField } from './CountField';
import { DeleteEntryButton } from './DeleteEntryButton';
import { DiscardGuard } from './DiscardGuard';
import { NotesField } from './NotesField';
import { PositionField } from './PositionField';
import { SeenAtField } from './SeenAtField';
import { SpeciesField } from './SpeciesField';
import { WriteErrorBanner } from './WriteErrorBanner';

type FieldName = keyof ChecklistDraft;

/** In display order. */
const FIELD_NAMES: FieldName[] = ['species', 'count', 'seenAt', 'position', 'notes'];

interface EntryFormProps {
  title: string;
  /** Undefined for a new entry. */
  entry: ChecklistEntry | undefined;
  pickedSpecies: LoggedSpecies | undefined;
  pickedPosition: Coordinate | undefined;
  onClose(): void;
}

export function EntryForm({
  title,
  entry,
  pickedSpecies,
  pickedPosition,
  onClose,
}: EntryFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [defaultValues] = useState<DefaultValues<ChecklistDraft>>(
    () =>
      entry ?? { species: pickedSpecies, count: 1, seenAt: Date.now(), position: null, notes: '' },
  );
  const form = useForm<ChecklistDraft>({ defaultValues, resolver: zodResolver(entrySchema) });
  const { isPending, isCommitted, failedKind, saveEntry, deleteEntry } = useEntryWrite();
  const { scrollViewProps, contentRef, getFieldProps, setActiveField } =
    useFieldScrolling<FieldName>();

  // Closes in an effect, so that the render before it has switched `DiscardGuard` off.
  const closeForm = useEffectEvent(onClose);
  useEffect(() => {
    if (isCommitted) {
      closeForm();
    }
  }, [isCommitted]);

  function showFirstError(errors: FieldErrors<ChecklistDraft>): void {
    const [name] = FIELD_NAMES.filter(fieldName => fieldName in errors);
    setActiveField(name);
    AccessibilityInfo.announceForAccessibility(errors[name]?.message ?? '');
  }

  const fields: Record<FieldName, ReactElement> = {
    species: <SpeciesField pickedSpecies={pickedSpecies} />,
    count: <CountField onFocusChange={isFocused => setActiveField(isFocused ? 'count' : null)} />,
    seenAt: <SeenAtField />,
    position: <PositionField entry={entry} pickedPosition={pickedPosition} />,
    notes: <NotesField onFocusChange={isFocused => setActiveField(isFocused ? 'notes' : null)} />,
  };

  return (
    <Screen
      title={title}
      onBack={onClose}
      action={entry && <DeleteEntryButton onConfirm={() => deleteEntry(entry.id)} />}
    >
      {/* The keyboard covers the bottom inset, which the bar's padding already includes. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} style={styles.fields}>
            <FormProvider {...form}>
              {FIELD_NAMES.map(name => (
                <View key={name} {...getFieldProps(name)}>
                  {fields[name]}
                </View>
              ))}
            </FormProvider>
          </View>
        </ScrollView>
        <BottomBar>
          {failedKind && <WriteErrorBanner kind={failedKind} />}
          <Button
            label="Save"
            icon="check"
            isBusy={isPending}
            onPress={form.handleSubmit(draft => saveEntry(entry?.id, draft), showFirstError)}
          />
        </BottomBar>
      </KeyboardAvoidingView>
      <DiscardGuard
        hasChanges={(form.formState.isDirty || failedKind === 'save') && !isCommitted}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fields: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
