import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 10, card: 14, sheet: 20, full: 999 } as const;

/** Minimum width and height of a control in points: the app is used in a moving vehicle. */
export const TOUCH_TARGET_SIZE = 48;

/** From the top safe area inset to the bottom of the map's search bar. */
export const MAP_TOP_BAR_HEIGHT = spacing.sm + TOUCH_TARGET_SIZE;

export const SHEET_MAX_HEIGHT_FRACTION = 0.6;

export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)' } as const;

/** The surface of controls that float on a map or a photo. */
export const floatingSurface = {
  ...floatingShadow,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.overlay,
} as const;
