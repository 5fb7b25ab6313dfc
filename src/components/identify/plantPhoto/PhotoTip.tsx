import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { IconBadge } from '../../common/IconBadge';

const SUBJECTS: { icon: IconName; label: string }[] = [
  { icon: 'flower', label: 'Flowers' },
  { icon: 'leaf', label: 'Leaves' },
  { icon: 'fruit-cherries', label: 'Fruit' },
  { icon: 'tree', label: 'Shape' },
];

export function PhotoTip(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.subjects}>
        {SUBJECTS.map(({ icon, label }) => (
          <View key={label} style={styles.subject}>
            <IconBadge icon={icon} color={colors.selectionBackground} size={48} />
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="small" color={colors.textSubtle}>
        Fill the frame with one plant, in daylight, and show a different part in each photo. Outside
        camps, stay in your vehicle.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  subjects: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
  subject: { alignItems: 'center', gap: spacing.xs },
});
