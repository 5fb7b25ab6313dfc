import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { formatFixAge } from '../../services/position/positionStatus';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Shown while distances are measured from a fix that is no longer current. */
export function StalePositionNote(): ReactElement | null {
  const staleFix = usePosition(({ status, fix }) => (status === 'current' ? null : fix));
  const now = useNow();
  return (
    staleFix && (
      <View style={styles.note}>
        <Icon name="crosshairs-question" size={16} color={colors.statusWarning} />
        <AppText variant="caption" color={colors.statusWarning} style={styles.text}>
          {`Distances from your last position, ${formatFixAge(staleFix, now)}`}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
