import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleVariant?: 'small' | 'smallItalic';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  onPress(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleVariant = 'small',
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant={subtitleVariant} color={colors.textSubtle} numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
});
