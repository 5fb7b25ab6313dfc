import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { useNow } from '../../../hooks/useNow';
import { getPlaceGateHours } from '../../../services/map/gateTimes';
import { colors, spacing } from '../../../theme';
import type { Place } from '../../../types/park';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

export function TodayGateTimes({ place }: { place: Place }): ReactElement | null {
  const hours = getPlaceGateHours(place, useContent().gateTimes, useNow());
  if (!hours) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <Icon name="clock-outline" size={20} color={colors.accent} />
      <AppText variant="small" color={colors.textSubtle} style={styles.text}>
        <AppText variant="smallStrong">{`Gate today ${hours.opens}–${hours.closes}`}</AppText>
        {' · Check your permit'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
