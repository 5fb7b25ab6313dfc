import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatByteProgress,
  formatPercentage,
  formatSize,
  getFractionDone,
} from '../../services/pack/progressLabels';
import { colors, spacing } from '../../theme';
import type { ByteProgress } from '../../types/pack';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

interface PackGroupRowProps {
  icon: IconName;
  title: string;
  description: string;
  /** Undefined until the size is known. */
  progress: ByteProgress | undefined;
  hasStarted: boolean;
}

export function PackGroupRow({
  icon,
  title,
  description,
  progress,
  hasStarted,
}: PackGroupRowProps): ReactElement {
  const isComplete = progress && getFractionDone(progress) === 1;
  const isInProgress = progress && hasStarted && !isComplete;
  const summary =
    isComplete && progress.bytesTotal > 0 ? formatSize(progress.bytesTotal) : description;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Icon name={icon} color={colors.textSubtle} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color={colors.textSubtle} style={isInProgress && styles.figures}>
            {isInProgress ? formatByteProgress(progress) : summary}
          </AppText>
        </View>
        {progress && !isComplete && (
          <AppText variant="bodyStrong" style={styles.figures}>
            {hasStarted ? formatPercentage(progress) : formatSize(progress.bytesTotal)}
          </AppText>
        )}
        {isComplete && (
          <View accessible role="img" aria-label={`${title} downloaded`}>
            <Icon name="check-circle" color={colors.statusSuccess} />
          </View>
        )}
      </View>
      {isInProgress && <ProgressBar fraction={getFractionDone(progress)} label={title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
