import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { useNow } from '../../../hooks/useNow';
import { getGateTimes } from '../../../services/map/gateTimes';
import { colors, spacing } from '../../../theme';
import { DAY_MS, formatParkDate } from '../../../utils/parkTime';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { IconBadge } from '../../common/IconBadge';
import { MARKER_BADGES } from '../markerBadges';
import { SheetLayout } from './SheetLayout';

export function GateTimesSheet(): ReactElement {
  const { gateTimes } = useContent();
  const now = useNow();
  const tomorrow = getGateTimes(gateTimes, now + DAY_MS);
  const rows = [
    { label: 'All gates close today', time: getGateTimes(gateTimes, now).closes },
    { label: 'Camps open tomorrow', time: tomorrow.campOpens },
    { label: 'Entrances open tomorrow', time: tomorrow.entranceOpens },
  ];
  return (
    <SheetLayout
      title="Gate times"
      subtitle={formatParkDate(now)}
      leading={<IconBadge {...MARKER_BADGES.gate} />}
    >
      <Card style={styles.table}>
        {rows.map(({ label, time }) => (
          <View key={label} accessible style={styles.row}>
            <AppText color={colors.textSubtle} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyStrong">{time}</AppText>
          </View>
        ))}
      </Card>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title="Check your permit"
        message="Times can change, and late arrival is fined."
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
