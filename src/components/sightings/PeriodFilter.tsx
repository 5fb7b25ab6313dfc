import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { PERIOD_HOURS, type PeriodHours } from '../../types/sighting';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface PeriodFilterProps {
  value: PeriodHours;
  onChange(periodHours: PeriodHours): void;
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reported in the last" style={styles.track}>
      {PERIOD_HOURS.map(hours => {
        const isSelected = hours === value;
        return (
          <Touchable
            key={hours}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(hours)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? colors.text : colors.textSubtle}
                isCentered
              >
                {`${hours} hours`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, padding: spacing.xs },
  segment: { minHeight: 40, justifyContent: 'center', borderRadius: radii.thumbnail },
  selectedSegment: {
    borderWidth: 1,
    borderColor: colors.selectionBorder,
    backgroundColor: colors.selectionBackground,
  },
});
