import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePosition } from '../../hooks/usePosition';
import { isLocationOff } from '../../services/position/positionStatus';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Shown in place of distances while location is off. */
export function LocationPrompt(): ReactElement | null {
  const { positionTracker } = useServices();
  const isVisible = usePosition(({ status }) => isLocationOff(status));
  return isVisible ? (
    <Touchable onPress={() => positionTracker.requestLocation()} style={styles.prompt}>
      <Icon name="crosshairs-gps" size={20} color={colors.accent} />
      <AppText variant="small" color={colors.textSubtle} style={styles.label}>
        Turn on location for distances
      </AppText>
      <Icon name="chevron-right" size={20} color={colors.textHint} />
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  label: { flex: 1 },
});
