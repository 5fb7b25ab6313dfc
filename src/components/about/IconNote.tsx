import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface IconNoteProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function IconNote({
  icon,
  iconColor = colors.textSubtle,
  title,
  message,
  style,
}: IconNoteProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={[styles.note, style]}>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color={colors.textSubtle}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
