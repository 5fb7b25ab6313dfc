import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, the minimum target size and a pressed state. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
