import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  color?: string;
}

/** A fact that cannot be pressed. */
export function Tag({ label, icon, color = colors.text }: TagProps): ReactElement {
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
});
