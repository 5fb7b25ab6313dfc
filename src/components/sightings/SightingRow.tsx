import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_HOURS, isReportedWithin } from '../../services/sightings/recentSightings';
import { colors } from '../../theme';
import type { RecentSighting } from '../../types/sighting';
import { formatAge } from '../../utils/parkTime';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';
import { DistanceText } from '../position/DistanceText';

/** Leaves room for the species' name at large text sizes. */
const MAX_TRAILING_FONT_SCALE = 1.3;

interface SightingRowProps {
  sighting: RecentSighting;
  now: number;
  onPress(): void;
}

export function SightingRow({ sighting, now, onPress }: SightingRowProps): ReactElement {
  const { species, placeName, reportedAt } = sighting;
  const ageColor = isReportedWithin(sighting, HIGHLIGHT_HOURS, now) ? colors.accent : colors.text;
  return (
    <ListRow
      title={species.commonName}
      subtitle={placeName}
      leading={<SpeciesThumbnail species={species} />}
      trailing={
        <View style={styles.trailing}>
          <AppText
            variant="smallStrong"
            color={ageColor}
            maxFontSizeMultiplier={MAX_TRAILING_FONT_SCALE}
          >
            {formatAge(reportedAt, now)}
          </AppText>
          <DistanceText
            destination={sighting}
            variant="caption"
            color={colors.textHint}
            maxFontSizeMultiplier={MAX_TRAILING_FONT_SCALE}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
