import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** The touch target is taller than the pill, so a wrapping row needs a column gap but no row gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.text : colors.textSubtle;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="smallStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.selectionBackground, borderColor: colors.selectionBorder },
  label: { flexShrink: 1 },
});
