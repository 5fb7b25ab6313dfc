import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, floatingShadow, floatingSurface, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` sits on a map or photo; `primary` is the screen's gold action. */
  variant?: 'surface' | 'floating' | 'primary' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon
          name={icon}
          size={isPrimary ? 28 : 24}
          color={isPrimary ? colors.onAccent : colors.text}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', borderRadius: radii.full },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surfaceRaised },
  floating: { ...floatingSurface, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  primary: { ...floatingShadow, width: 56, height: 56, backgroundColor: colors.accent },
  plain: {},
});
