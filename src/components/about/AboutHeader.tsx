import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppMark } from '../common/AppMark';
import { AppText } from '../common/AppText';

export function AboutHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <AppMark size={64} />
      <View style={styles.texts}>
        <AppText variant="title">Veldmark</AppText>
        <AppText variant="small" color={colors.textSubtle}>
          Kruger’s map and field guide
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
