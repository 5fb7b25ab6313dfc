import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../services/checklist/entryLabels';
import { colors, spacing } from '../../theme';
import type { DateTimeInputProps } from '../../types/adapters';
import type { ChecklistDraft } from '../../types/checklist';
import { formatParkTime, PARK_TIME_ZONE, setParkTime } from '../../utils/parkTime';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FormField } from './FormField';
import { inputStyles } from './inputStyles';

type PickerRequest = Pick<DateTimeInputProps, 'mode' | 'value' | 'maximumDate'>;

export function SeenAtField(): ReactElement {
  const { adapters } = useServices();
  const { control, trigger } = useFormContext<ChecklistDraft>();
  const {
    field: { value: seenAt, onChange },
    fieldState,
  } = useController({ control, name: 'seenAt' });
  const [picker, setPicker] = useState<PickerRequest | null>(null);
  const now = useNow();
  const buttons = [
    { mode: 'date', label: 'Date', icon: 'calendar-blank-outline', text: formatDay(seenAt, now) },
    { mode: 'time', label: 'Time', icon: 'clock-outline', text: formatParkTime(seenAt) },
  ] as const;

  function openPicker(mode: PickerRequest['mode']): void {
    Keyboard.dismiss();
    setPicker({ mode, value: new Date(seenAt), maximumDate: new Date(Date.now()) });
  }

  function confirmPicker(value: Date): void {
    const [day, time] =
      picker?.mode === 'date' ? [value.getTime(), seenAt] : [seenAt, value.getTime()];
    setPicker(null);
    onChange(setParkTime(day, formatParkTime(time)));
    // Android's time picker ignores `maximumDate`.
    trigger('seenAt');
  }

  return (
    <FormField
      label="When"
      accessory={
        <AppText variant="caption" color={colors.textHint}>
          Park time
        </AppText>
      }
      errorMessage={fieldState.error?.message}
    >
      <View style={styles.row}>
        {buttons.map(({ mode, label, icon, text }) => (
          <Touchable
            key={mode}
            aria-label={`${label}: ${text}`}
            onPress={() => openPicker(mode)}
            style={[inputStyles.frame, fieldState.invalid && inputStyles.invalid, styles.button]}
          >
            <Icon name={icon} size={20} color={colors.textSubtle} />
            <AppText variant="bodyStrong" style={styles.text}>
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
      {picker && (
        <adapters.DateTimeInput
          {...picker}
          timeZoneName={PARK_TIME_ZONE}
          onConfirm={confirmPicker}
          onCancel={() => setPicker(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
