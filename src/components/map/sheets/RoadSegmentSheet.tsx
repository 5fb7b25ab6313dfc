import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumAllCounts } from '../../../services/map/roadCounts';
import { colors, spacing } from '../../../theme';
import type { RoadSegment } from '../../../types/park';
import { formatCount } from '../../../utils/format';
import { getBounds, getBoundsCenter } from '../../../utils/geo';
import { AppText } from '../../common/AppText';
import { RoadColorScale } from '../RoadColorScale';
import { NearbyButton } from './NearbyButton';
import { RoadCountBars } from './RoadCountBars';
import { RoadCountsCaveat } from './RoadCountsCaveat';
import { SheetLayout } from './SheetLayout';

const BIN_LABELS = [
  'Among the fewest in the park',
  'Fewer than most roads',
  'Typical for the park',
  'More than most roads',
  'Top fifth of the park’s roads',
];

export function RoadSegmentSheet({ segment }: { segment: RoadSegment }): ReactElement {
  const total = formatCount(sumAllCounts([segment]), 'reported sighting');
  return (
    <SheetLayout
      title={`${segment.roadName} · kilometre ${segment.kmIndex}`}
      subtitle={`${total} since ${segment.sinceYear}`}
    >
      <RoadCountBars segments={[segment]} />
      <View style={styles.scale}>
        <RoadColorScale highlightedBin={segment.quantileBin} />
        <View style={styles.scaleLabels}>
          <AppText variant="caption" color={colors.textHint}>
            Fewest reports
          </AppText>
          <AppText variant="captionStrong">{BIN_LABELS[segment.quantileBin]}</AppText>
        </View>
      </View>
      <RoadCountsCaveat />
      <NearbyButton coordinate={getBoundsCenter(getBounds(segment.geometry.coordinates))} />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  scaleLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
