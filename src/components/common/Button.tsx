import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  destructive: colors.statusError,
  link: colors.accent,
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  destructive: {
    backgroundColor: colors.statusErrorBackground,
    borderWidth: 1,
    borderColor: colors.statusErrorBorder,
  },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
