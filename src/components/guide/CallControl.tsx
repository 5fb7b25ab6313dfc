import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPlaybackTime } from '../../services/guide/mediaLabels';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

interface CallControlProps {
  label: string;
  icon: IconName;
  elapsedSec: number;
  durationSec: number;
  onPress(): void;
}

/** The whole row is the touch target. */
export function CallControl({
  label,
  icon,
  elapsedSec,
  durationSec,
  onPress,
}: CallControlProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color={colors.onAccent} />
      </View>
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="small" color={colors.textSubtle} style={styles.time}>
            {formatPlaybackTime(durationSec - elapsedSec)}
          </AppText>
        </View>
        <ProgressBar
          label="Call progress"
          fraction={elapsedSec / durationSec}
          style={styles.progress}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  details: { flex: 1, gap: 6, paddingRight: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  progress: { height: 4 },
});
