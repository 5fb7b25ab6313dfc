import type { Colour } from '../types/species';
import { colors } from './colors';

/** `mark` is the colour of the tick on a selected swatch. */
export const swatchColors: Record<Colour, { fill: string; mark: string }> = {
  black: { fill: '#111111', mark: colors.onMarker },
  white: { fill: '#F5F3EE', mark: colors.onAccent },
  grey: { fill: '#92948F', mark: colors.onAccent },
  brown: { fill: '#7A502C', mark: colors.onMarker },
  tan: { fill: '#D0AE7C', mark: colors.onAccent },
  red: { fill: '#C9392F', mark: colors.onMarker },
  orange: { fill: '#EA832B', mark: colors.onAccent },
  yellow: { fill: '#F2CE3E', mark: colors.onAccent },
  green: { fill: '#4E9A48', mark: colors.onMarker },
  blue: { fill: '#3584D6', mark: colors.onMarker },
  purple: { fill: '#9565C4', mark: colors.onMarker },
  pink: { fill: '#EE9CB6', mark: colors.onAccent },
};

/** The palette of the drawn habitat and time-of-day scenes. */
export const sceneColors = {
  sky: '#E9D9A8',
  sun: '#E89A3C',
  distantHills: '#BDB884',
  grass: '#CFA650',
  grassTuft: '#8A6A28',
  greenGround: '#93994F',
  foliageLight: '#76894A',
  foliage: '#4C6B38',
  foliageDark: '#2E4526',
  mopaneLeaf: '#A85A26',
  water: '#4F94B0',
  ripple: '#B5DAE4',
  rock: '#9A7B5F',
  rockShade: '#6F5643',
  wall: '#F7F0DC',
  nightSky: '#26365A',
  nightHills: '#1B2740',
  nightGround: '#0F1622',
  moon: '#F3EDDF',
} as const;
