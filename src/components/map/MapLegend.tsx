import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentSightings } from '../../context/SightingsContext';
import { usePreference } from '../../hooks/usePreference';
import { MAX_PERIOD_HOURS } from '../../services/sightings/recentSightings';
import { colors, floatingSurface, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { RoadColorScale } from './RoadColorScale';

function LegendText({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.text}>
      {children}
    </AppText>
  );
}

function LegendRow({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={colors.accent} />
      <LegendText>{label}</LegendText>
    </View>
  );
}

/** Explains the data layers that are switched on. The layers sheet explains the place icons. */
export function MapLegend(): ReactElement | null {
  const [{ roadStatistics, lionPrides, dailySightings }] = usePreference('mapLayers');
  const hasSightings = useRecentSightings().length > 0;
  if (!roadStatistics && !lionPrides && !dailySightings) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {dailySightings && (
        <LegendRow
          icon="map-marker"
          label={
            hasSightings ? `Sightings fade over ${MAX_PERIOD_HOURS} hours` : 'No recent sightings'
          }
        />
      )}
      {lionPrides && <LegendRow icon="selection-ellipse" label="Pride areas, approximate" />}
      {roadStatistics && (
        <View style={styles.roadScale}>
          <LegendText>Reported sightings per km</LegendText>
          <RoadColorScale />
          <View style={styles.scaleLabels}>
            <LegendText>Fewest</LegendText>
            <LegendText>Most</LegendText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    ...floatingSurface,
    alignSelf: 'flex-start',
    pointerEvents: 'none',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  roadScale: { width: 170, gap: 3 },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
