/** The sunset of the Download screen. Its foreground is the screen's background colour. */
export const sunsetColors = {
  /** From the zenith to the horizon. */
  sky: ['#222A4A', '#453B5C', '#8C4B52', '#C9683B', '#EB9F45', '#F6C866'],
  star: '#F3EDDF',
  sunTop: '#FFF3CF',
  sunBottom: '#FFE5A3',
  sunGlow: '#FFD98A',
  cloud: '#F7B877',
  farHills: '#B9703F',
  middleHills: '#7C4730',
  nearHills: '#432D20',
} as const;
