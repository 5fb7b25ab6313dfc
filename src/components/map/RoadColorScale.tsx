import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, roadStatisticColors } from '../../theme';

interface RoadColorScaleProps {
  highlightedBin?: number;
}

export function RoadColorScale({ highlightedBin }: RoadColorScaleProps): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      {roadStatisticColors.map((backgroundColor, bin) => (
        <View
          key={backgroundColor}
          style={[styles.swatch, { backgroundColor }, bin === highlightedBin && styles.highlighted]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: {
    flex: 1,
    height: 11,
    borderRadius: radii.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.textHint,
  },
  highlighted: { height: 17, borderWidth: 2, borderColor: colors.text },
});
