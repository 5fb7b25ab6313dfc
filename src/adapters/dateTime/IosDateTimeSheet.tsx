import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { Touchable } from '../../components/common/Touchable';
import { colors, radii, spacing } from '../../theme';
import type { DateTimeInputProps } from '../../types/adapters';

/** The iOS picker is an inline view that reports every turn of a wheel, so a sheet confirms it. */
export function IosDateTimeSheet({
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeInputProps): ReactElement {
  const [draftValue, setDraftValue] = useState(value);
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Touchable aria-hidden onPress={() => onCancel()} style={styles.fill} />
        <View
          aria-modal
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <DateTimePicker
            {...pickerProps}
            value={draftValue}
            display="spinner"
            locale="en-GB"
            themeVariant="dark"
            textColor={colors.text}
            onValueChange={(_event, pickedValue) => setDraftValue(pickedValue)}
            style={styles.picker}
          />
          <View style={styles.buttons}>
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.fill} />
            <Button label="Done" onPress={() => onConfirm(draftValue)} style={styles.fill} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
