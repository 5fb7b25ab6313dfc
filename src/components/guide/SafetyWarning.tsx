import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface SafetyWarningProps {
  text: string;
}

export function SafetyWarning({ text }: SafetyWarningProps): ReactElement {
  return (
    <Card accessible role="alert" style={styles.card}>
      <View style={styles.header}>
        <Icon name="alert" color={colors.statusError} />
        <AppText variant="bodyStrong" color={colors.statusError} style={styles.title}>
          Safety warning
        </AppText>
      </View>
      <AppText>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderColor: colors.statusError,
    backgroundColor: colors.statusErrorBackground,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
