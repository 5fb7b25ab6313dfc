/** Each weight is its own family, because Android does not synthesize weights of bundled fonts. */
export const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  italic: 'Inter-Italic',
} as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyItalic: { fontFamily: fonts.italic, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  smallItalic: { fontFamily: fonts.italic, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
