import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { silhouettePaths } from '../../assets/silhouettes.generated';
import { colors } from '../../theme';
import { sunsetColors } from '../../theme/illustrationColors';

// The terrain extends beyond both sides of the view box, so that it fills a short, wide scene.
const FAR_HILLS_PATH =
  'M-600 226Q-300 196-140 216T-20 200Q14 186 48 204T150 222Q230 222 268 206T338 186Q362 184 392 198T520 206T990 222V290H-600Z';
const MIDDLE_HILLS_PATH =
  'M-600 236Q-240 216-90 232T30 224Q80 222 140 233T268 229Q312 224 338 213T400 215T560 232T990 234V290H-600Z';
const NEAR_HILLS_PATH = 'M-600 248Q-200 232-40 241T110 246T250 241T400 238T990 248V290H-600Z';
const GROUND_PATH = 'M-600 266Q-160 252 0 260T150 255T290 257T420 259T990 266V290H-600Z';
const CLOUDS_PATH = 'M14 128h74M44 137h72M196 96h58M176 104h44M340 150h64M322 158h40';
const BIRDS_PATH = 'M84 84q6-5 11 1q5-7 12-4M112 68q5-4 8 1q4-6 9-3M122 92q4-3 7 1q3-5 7-3';
const GRASS_TRANSFORMS = [
  'translate(10 243) scale(0.04)',
  'translate(28 250) scale(0.028)',
  'translate(212 238) scale(0.036)',
  'translate(252 243) scale(0.026)',
  'translate(322 240) scale(0.044)',
  'translate(366 247) scale(0.032)',
];

/** Scales to fit its parent, and stands on the parent's bottom edge. */
export function SunsetLandscape(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 30 390 240"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0.3} stopColor={sunsetColors.sunGlow} stopOpacity={0.6} />
          <Stop offset={0.6} stopColor={sunsetColors.sunGlow} stopOpacity={0.16} />
          <Stop offset={1} stopColor={sunsetColors.sunGlow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sunsetColors.sunTop} />
          <Stop offset={0.8} stopColor={sunsetColors.sunBottom} />
        </LinearGradient>
      </Defs>
      <Circle cx={148} cy={196} r={170} fill="url(#glow)" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={CLOUDS_PATH} stroke={sunsetColors.cloud} strokeWidth={4} strokeOpacity={0.35} />
        <Path d={BIRDS_PATH} stroke={colors.background} strokeWidth={1.6} />
      </G>
      <Circle cx={148} cy={196} r={68} fill="url(#sun)" />
      <Path d={FAR_HILLS_PATH} fill={sunsetColors.farHills} />
      <Path d={MIDDLE_HILLS_PATH} fill={sunsetColors.middleHills} />
      <Path d={NEAR_HILLS_PATH} fill={sunsetColors.nearHills} />
      <G fill={colors.background}>
        <Path d={GROUND_PATH} />
        {GRASS_TRANSFORMS.map(transform => (
          <Path key={transform} d={silhouettePaths.grass} transform={transform} />
        ))}
      </G>
      {/* The stroke narrows the gaps that the icons have between their parts. */}
      <G
        fill={colors.background}
        stroke={colors.background}
        strokeWidth={11}
        strokeLinejoin="round"
      >
        <Path d={silhouettePaths.baobab} transform="translate(196 74) scale(0.38)" />
        <Path d={silhouettePaths.elephant} transform="translate(104 186) scale(0.17)" />
        <Path d={silhouettePaths.elephant} transform="translate(54 226) scale(0.086)" />
      </G>
    </Svg>
  );
}
