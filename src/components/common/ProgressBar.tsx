import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii } from '../../theme';
import { clamp } from '../../utils/math';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): ReactElement {
  const percentage = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
});
