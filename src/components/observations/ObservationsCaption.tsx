import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { useMapPalette } from '../../hooks/useMapAppearance';
import {
  formatCountAndYears,
  listRecordAttributions,
} from '../../services/observations/observationLabels';
import type { ObservationSet } from '../../services/observations/observationRecords';
import { colors, radii, spacing } from '../../theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';

/** The key to an observation map: its count, years, accuracy and sources. */
export function ObservationsCaption({ records, additionCount }: ObservationSet): ReactElement {
  const { sourceCredits } = useContent();
  const palette = useMapPalette();
  return (
    <View accessible style={styles.caption}>
      <View style={styles.summary}>
        <View style={[styles.dot, { backgroundColor: palette.observation }]} />
        <AppText variant="bodyStrong" style={styles.count}>
          {formatCountAndYears(records)}
        </AppText>
      </View>
      {additionCount > 0 && (
        <AppText variant="small" color={colors.statusSuccess}>
          {`Includes ${formatInteger(additionCount)} found online`}
        </AppText>
      )}
      <AppText variant="small" color={colors.textSubtle}>
        Positions are approximate.
      </AppText>
      <AppText variant="caption" color={colors.textHint}>
        {`Records: ${listRecordAttributions(records, sourceCredits).join('; ')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.text,
  },
  count: { flex: 1 },
});
