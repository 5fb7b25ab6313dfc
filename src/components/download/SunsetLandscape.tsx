import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { silhouettePaths } from '../../assets/silhouettes.generated';
import { colors, sunsetColors } from '../../theme';

// The terrain extends beyond both sides of the view box, so that it fills a short, wide scene.
const FAR_HILLS_PATH =
  'M-600 226C-400 200-260 228-150 220S-50 196-10 202S70 238 150 238S270 216 304 204S350 184 384 192S460 222 540 216S800 200 990 226V290H-600Z';
const MIDDLE_HILLS_PATH =
  'M-600 238C-400 226-220 244-130 236S-40 222 0 228S90 247 160 246S290 232 330 222S400 216 440 228S760 232 990 238V290H-600Z';
const NEAR_HILLS_PATH =
  'M-600 250C-300 256-120 236-20 244S100 256 180 254S330 238 400 242S760 256 990 250V290H-600Z';
const GROUND_PATH =
  'M-600 262C-300 256-110 266-20 260S80 250 140 250S260 258 330 259S700 254 990 262V290H-600Z';
const CLOUDS_PATH =
  'M8 140q44-9 96 0q-48 3-96 0M40 150q30-6 62 0q-30 2-62 0M150 70q40-7 84 0q-42 3-84 0M128 79q26-5 56 0q-28 2-56 0M322 166q34-7 76 0q-38 3-76 0';
const BIRDS_PATH = 'M84 84q6-5 11 1q5-7 12-4M112 68q5-4 8 1q4-6 9-3M122 92q4-3 7 1q3-5 7-3';
/** Joins the baobab icon's crown to its trunk. */
const BRANCHES_PATH =
  'M268 126L254 108M281 130L273 108M301 128L307 108M322 126L335 110M248 133L231 119';
const GRASS_TRANSFORMS = [
  'translate(8 240) scale(0.04)',
  'translate(27 244) scale(0.028)',
  'translate(208 237) scale(0.036)',
  'translate(238 244) scale(0.026)',
  'translate(322 240) scale(0.044)',
  'translate(366 247) scale(0.032)',
];

/** Above the view box, so that only a tall scene shows them. */
const STARS = [
  { cx: 35, cy: -92, r: 1, opacity: 0.7 },
  { cx: 82, cy: -48, r: 0.8, opacity: 0.4 },
  { cx: 121, cy: -108, r: 1.5, opacity: 0.9 },
  { cx: 183, cy: -70, r: 0.8, opacity: 0.5 },
  { cx: 238, cy: -114, r: 1, opacity: 0.7 },
  { cx: 296, cy: -56, r: 0.8, opacity: 0.45 },
  { cx: 347, cy: -96, r: 1.2, opacity: 0.75 },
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
      {STARS.map(star => (
        <Circle key={star.cx} fill={sunsetColors.star} {...star} />
      ))}
      <Circle cx={148} cy={198} r={170} fill="url(#glow)" />
      <Path d={CLOUDS_PATH} fill={sunsetColors.cloud} fillOpacity={0.55} />
      <Path
        d={BIRDS_PATH}
        fill="none"
        stroke={colors.background}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Circle cx={148} cy={198} r={70} fill="url(#sun)" />
      <Path d={FAR_HILLS_PATH} fill={sunsetColors.farHills} />
      <Path d={MIDDLE_HILLS_PATH} fill={sunsetColors.middleHills} />
      <Path d={NEAR_HILLS_PATH} fill={sunsetColors.nearHills} />
      <G fill={colors.background}>
        <Path d={GROUND_PATH} />
        <Path d={silhouettePaths.baobab} transform="translate(196 74) scale(0.38)" />
        <Path d={BRANCHES_PATH} stroke={colors.background} strokeWidth={6} />
        {GRASS_TRANSFORMS.map(transform => (
          <Path key={transform} d={silhouettePaths.grass} transform={transform} />
        ))}
      </G>
      {/* The stroke narrows the gaps that the icon has between its parts. */}
      <G
        fill={colors.background}
        stroke={colors.background}
        strokeWidth={11}
        strokeLinejoin="round"
      >
        <Path d={silhouettePaths.elephant} transform="translate(104 179) scale(0.17)" />
        <Path d={silhouettePaths.elephant} transform="translate(56 214) scale(0.092)" />
      </G>
    </Svg>
  );
}
