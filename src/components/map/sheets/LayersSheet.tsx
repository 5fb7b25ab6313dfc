import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../../hooks/usePreference';
import { MAX_PERIOD_HOURS } from '../../../services/sightings/recentSightings';
import { colors, markerColors, radii, roadStatisticColors, spacing } from '../../../theme';
import { MAP_LAYER_NAMES, type MapLayerName } from '../../../types/map';
import { AppText } from '../../common/AppText';
import { IconBadge, type IconBadgeProps } from '../../common/IconBadge';
import { Touchable } from '../../common/Touchable';
import { MARKER_BADGES } from '../markerBadges';
import { MapKey } from './MapKey';
import { SheetLayout } from './SheetLayout';

const LAYER_ROWS: Record<MapLayerName, { title: string; detail: string; badge: IconBadgeProps }> = {
  places: { title: 'Places', detail: 'Camps, gates, hides and water', badge: MARKER_BADGES.camp },
  fieldNotes: {
    title: 'Field notes',
    detail: 'What to look for, and where',
    badge: MARKER_BADGES.fieldNote,
  },
  historicalSites: {
    title: 'Historical sites',
    detail: 'Ruins, plaques and old routes',
    badge: MARKER_BADGES.historical,
  },
  roadStatistics: {
    title: 'Road statistics',
    detail: 'Big cats, buffalo and wild dog',
    badge: { icon: 'road-variant', color: roadStatisticColors[3] },
  },
  lionPrides: {
    title: 'Lion prides',
    detail: 'Where known prides roam',
    badge: MARKER_BADGES.pride,
  },
  dailySightings: {
    title: 'Daily sightings',
    detail: `Reports of the last ${MAX_PERIOD_HOURS} hours`,
    badge: { icon: 'map-marker', color: markerColors.sighting },
  },
};

export function LayersSheet(): ReactElement {
  const [layers, setLayers] = usePreference('mapLayers');
  return (
    <SheetLayout title="Map layers" isList>
      {MAP_LAYER_NAMES.map(name => {
        const { title, detail, badge } = LAYER_ROWS[name];
        const isOn = layers[name];
        return (
          <Touchable
            key={name}
            role="switch"
            aria-label={title}
            aria-checked={isOn}
            onPress={() => setLayers({ ...layers, [name]: !isOn })}
            style={styles.row}
          >
            <IconBadge {...badge} size={36} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color={colors.textSubtle}>
                {detail}
              </AppText>
            </View>
            <View style={[styles.track, isOn && styles.trackOn]}>
              <View style={[styles.thumb, isOn && styles.thumbOn]} />
            </View>
          </Touchable>
        );
      })}
      <MapKey />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.textHint,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.selectionBorder,
    backgroundColor: colors.selectionBackground,
  },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.textHint },
  thumbOn: { backgroundColor: colors.text },
});
