import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { sunsetColors } from '../../theme';

/** One for each of `sunsetColors.sky`. */
const GRADIENT_OFFSETS = [0, 0.22, 0.44, 0.61, 0.75, 0.86];

/** Stretches through its view box, because Android does not resize shapes with percentage sizes. */
export function SunsetSky(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          {sunsetColors.sky.map((color, index) => (
            <Stop key={color} offset={GRADIENT_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill="url(#sky)" />
    </Svg>
  );
}
