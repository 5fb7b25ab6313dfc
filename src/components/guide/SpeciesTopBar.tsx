import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.xs;
const FADE_DISTANCE = 48;

interface SpeciesTopBarProps {
  title: string;
  photoHeight: number;
  scrollOffset: SharedValue<number>;
  onBack(): void;
}

/** A gradient behind the status bar over the photo, and an opaque bar before text scrolls under it. */
export function SpeciesTopBar({
  title,
  photoHeight,
  scrollOffset,
  onBack,
}: SpeciesTopBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const gradientId = useId();
  const height = top + BAR_HEIGHT;
  const opaqueOffset = photoHeight - height;

  const surfaceStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - opaqueOffset, [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
    pointerEvents: scrollOffset.get() < opaqueOffset ? 'none' : 'auto',
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - opaqueOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <>
      <View style={[styles.layer, styles.gradient, { height: 2 * top }]}>
        <Svg width="100%" height="100%" aria-hidden>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.photoBackground} stopOpacity={0.7} />
              <Stop offset="0.38" stopColor={colors.photoBackground} stopOpacity={0.54} />
              <Stop offset="0.75" stopColor={colors.photoBackground} stopOpacity={0.14} />
              <Stop offset="1" stopColor={colors.photoBackground} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Animated.View
        aria-hidden
        style={[styles.layer, styles.surface, { height, paddingTop: top }, surfaceStyle]}
      >
        <Animated.View style={titleStyle}>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
      </Animated.View>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="floating"
        onPress={onBack}
        style={[styles.back, { top }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0 },
  gradient: { pointerEvents: 'none' },
  surface: {
    justifyContent: 'center',
    paddingLeft: spacing.lg + TOUCH_TARGET_SIZE + spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  back: { position: 'absolute', left: spacing.lg, marginTop: spacing.xs },
});
