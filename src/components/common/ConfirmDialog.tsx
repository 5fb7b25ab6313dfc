import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open while mounted. Android's Back button cancels. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <Icon name={icon} size={32} color={isDestructive ? colors.statusError : colors.accent} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color={colors.textSubtle} style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
});
