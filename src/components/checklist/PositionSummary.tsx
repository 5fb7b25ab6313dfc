import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { formatPositionTitle } from '../../services/checklist/entryLabels';
import type { PositionHint } from '../../services/checklist/positionHints';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { Coordinate } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PositionSummaryProps {
  position: Coordinate | null;
  hint: PositionHint;
  trailing?: ReactNode;
}

export function PositionSummary({ position, hint, trailing }: PositionSummaryProps): ReactElement {
  const { places } = useContent();
  return (
    <View style={styles.summary}>
      <Icon
        name={position ? 'map-marker' : 'map-marker-off-outline'}
        color={position ? colors.accent : colors.textHint}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong">
          {position ? formatPositionTitle(position, places) : 'No position'}
        </AppText>
        <AppText variant="small" color={hint.isWarning ? colors.statusWarning : colors.textSubtle}>
          {hint.text}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});
