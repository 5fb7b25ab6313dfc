import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { sunsetColors } from '../../theme/illustrationColors';

/** One for each of `sunsetColors.sky`. */
const GRADIENT_OFFSETS = [0, 0.22, 0.44, 0.61, 0.75, 0.86];

const STARS = [
  { cx: '9%', cy: '17%', r: 1, opacity: 0.7 },
  { cx: '21%', cy: '26%', r: 0.8, opacity: 0.4 },
  { cx: '31%', cy: '14%', r: 1.5, opacity: 0.9 },
  { cx: '47%', cy: '21%', r: 0.8, opacity: 0.5 },
  { cx: '61%', cy: '13%', r: 1, opacity: 0.7 },
  { cx: '76%', cy: '23%', r: 0.8, opacity: 0.45 },
  { cx: '89%', cy: '16%', r: 1.2, opacity: 0.75 },
];

export function SunsetSky(): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          {sunsetColors.sky.map((color, index) => (
            <Stop key={color} offset={GRADIENT_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sky)" />
      {STARS.map(star => (
        <Circle key={star.cx} fill={sunsetColors.star} {...star} />
      ))}
    </Svg>
  );
}
