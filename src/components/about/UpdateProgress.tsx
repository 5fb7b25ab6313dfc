import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteProgress, getFractionDone } from '../../services/pack/progressLabels';
import { sumProgress } from '../../services/pack/ProgressTracker';
import { colors, spacing } from '../../theme';
import type { PackProgress } from '../../types/pack';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface UpdateProgressProps {
  progress: PackProgress;
  caption: string;
}

export function UpdateProgress({ progress, caption }: UpdateProgressProps): ReactElement {
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={getFractionDone(sumProgress(progress))} label="Park data" />
      <View style={styles.captions}>
        <AppText variant="caption" color={colors.textSubtle}>
          {formatByteProgress(progress.map, progress.content)}
        </AppText>
        <AppText variant="caption" color={colors.textSubtle}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
