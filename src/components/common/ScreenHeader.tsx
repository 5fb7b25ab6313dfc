import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the header. */
  action?: ReactNode;
  /** Adds a Back button and makes the header compact, for screens above the tabs. */
  onBack?(): void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, onBack && styles.compactHeader]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color={colors.textSubtle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactHeader: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
