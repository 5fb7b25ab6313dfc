import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const textFontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers each font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries({ ...textFontUrls, '/MaterialDesignIcons.ttf': iconFontUrl }).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  fonts.forEach(font => document.fonts.add(font));
  await Promise.all(fonts.map(font => font.load()));
}
