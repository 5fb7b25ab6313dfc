import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { COUNTED_SPECIES, sumSpeciesCounts } from '../../../services/map/roadCounts';
import { spacing } from '../../../theme';
import type { RoadSegment } from '../../../types/park';
import { formatInteger } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { ProgressBar } from '../../common/ProgressBar';
import { SpeciesThumbnail } from '../../common/SpeciesThumbnail';

export function RoadCountBars({ segments }: { segments: RoadSegment[] }): ReactElement {
  const { speciesById } = useContent();
  const rows = COUNTED_SPECIES.map(({ key, speciesId, label }) => ({
    label,
    species: speciesById.get(speciesId),
    count: sumSpeciesCounts(segments, key),
  }));
  const maxCount = Math.max(1, ...rows.map(row => row.count));

  return (
    <View style={styles.rows}>
      {rows.map(({ label, species, count }) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.row}>
          {species && <SpeciesThumbnail species={species} size={34} />}
          <AppText style={styles.label}>{label}</AppText>
          <View aria-hidden style={styles.bar}>
            <ProgressBar fraction={count / maxCount} label={label} />
          </View>
          <AppText variant="bodyStrong" style={styles.count}>
            {formatInteger(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  bar: { width: '34%' },
  count: { minWidth: 44, textAlign: 'right' },
});
