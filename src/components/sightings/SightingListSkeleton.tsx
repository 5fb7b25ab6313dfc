import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

export function SightingListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading sightings" style={styles.list}>
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.shape, styles.thumbnail]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
          <View style={[styles.shape, styles.age]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shape: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceRaised },
  thumbnail: { width: 56, height: 56 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '80%', height: 12 },
  age: { width: 56, height: 12 },
});
