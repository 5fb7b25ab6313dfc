import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

/** Fills the remaining height of a screen, and scrolls when that is too little. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  refreshControl,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View style={styles.outerRing}>
        <View style={styles.innerDisc}>
          <Icon name={icon} size={40} color={colors.accent} />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSubtle} isCentered>
          {message}
        </AppText>
      )}
      {children}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  outerRing: {
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  innerDisc: { padding: 20, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
