import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../hooks/useNow';
import { usePosition } from '../../../hooks/usePosition';
import {
  formatAccuracyWarning,
  formatFixAge,
  isFixApproximate,
  isLocationOff,
  LOCATION_OFF_HINTS,
} from '../../../services/position/positionStatus';
import { colors, spacing } from '../../../theme';
import type { Coordinate } from '../../../types/geo';
import { formatDirection, formatDistance } from '../../../utils/format';
import { getBearingDeg, getDistanceM } from '../../../utils/geo';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

/** Nearer than this, the distance rounds to 0.0 km and a direction means nothing. */
const ARRIVAL_DISTANCE_M = 50;

export function DistanceCard({ destination }: { destination: Coordinate }): ReactElement {
  const { positionTracker } = useServices();
  const { status, fix } = usePosition(state => state);
  const now = useNow();

  if (isLocationOff(status)) {
    return (
      <Touchable onPress={() => positionTracker.requestLocation()}>
        <Card style={styles.card}>
          <Icon name="crosshairs-gps" size={28} color={colors.accent} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">Turn on location</AppText>
            <AppText variant="small" color={colors.textSubtle}>
              {LOCATION_OFF_HINTS[status]}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.textHint} />
        </Card>
      </Touchable>
    );
  }
  if (!fix) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator color={colors.accent} />
        <AppText color={colors.textSubtle} style={styles.texts}>
          {status === 'noFix' ? 'No GPS signal yet' : 'Finding your position…'}
        </AppText>
      </Card>
    );
  }

  const isCurrent = status === 'current';
  const distanceM = getDistanceM(fix, destination);
  const hasArrived = distanceM < ARRIVAL_DISTANCE_M;
  const bearingDeg = hasArrived ? 0 : getBearingDeg(fix, destination);
  return (
    <Card accessible style={styles.card}>
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <Icon
          name={hasArrived ? 'map-marker-check' : 'navigation'}
          size={28}
          color={isCurrent ? colors.accent : colors.positionMarkerStale}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.distanceRow}>
          <AppText variant="figure">{formatDistance(distanceM)}</AppText>
          <AppText variant="small" color={colors.textSubtle} style={styles.direction}>
            {hasArrived ? 'right here' : `${formatDirection(bearingDeg)}, in a straight line`}
          </AppText>
        </View>
        {(!isCurrent || isFixApproximate(fix)) && (
          <AppText variant="small" color={colors.statusWarning}>
            {isCurrent
              ? formatAccuracyWarning(fix)
              : `From your last position, ${formatFixAge(fix, now)}`}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  distanceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  direction: { flexShrink: 1 },
});
