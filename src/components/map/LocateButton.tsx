import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOutsidePark } from '../../hooks/useIsOutsidePark';
import { usePosition } from '../../hooks/usePosition';
import { colors, floatingShadow, radii } from '../../theme';
import type { PositionStatus } from '../../types/position';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const STATUS_ICONS: Record<Exclude<PositionStatus, 'searching'>, IconName> = {
  notAsked: 'crosshairs-gps',
  denied: 'crosshairs-off',
  blocked: 'crosshairs-off',
  servicesOff: 'crosshairs-off',
  noFix: 'crosshairs-question',
  stale: 'crosshairs-question',
  current: 'navigation-variant-outline',
};

interface LocateButtonProps {
  isFollowing: boolean;
  onPress(): void;
}

export function LocateButton({ isFollowing, onPress }: LocateButtonProps): ReactElement {
  const status = usePosition(state => state.status);
  const isOutsidePark = useIsOutsidePark();

  if (status === 'searching') {
    return (
      <Touchable
        aria-label="Finding your position"
        aria-busy
        onPress={onPress}
        style={styles.button}
      >
        <ActivityIndicator color={colors.onAccent} />
      </Touchable>
    );
  }
  if (status === 'current' && isFollowing && !isOutsidePark) {
    return (
      <Touchable
        aria-label="Following your position"
        aria-selected
        onPress={onPress}
        style={[styles.button, styles.following]}
      >
        <Icon name="navigation-variant" size={28} color={colors.onMarker} />
      </Touchable>
    );
  }
  return (
    <Touchable aria-label="Locate me" onPress={onPress} style={styles.button}>
      <Icon name={STATUS_ICONS[status]} size={28} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...floatingShadow,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  following: { backgroundColor: colors.positionMarker },
});
