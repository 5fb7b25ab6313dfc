import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the header. */
  action?: ReactNode;
  /** Adds a Back button and makes the header compact, for screens above the tabs. */
  onBack?(): void;
  children?: ReactNode;
}

/** A page with a fixed header below the status bar. The content handles the bottom inset. */
export function Screen({ title, subtitle, action, onBack, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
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
