import { colors, mapPalettes } from '..';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineNames(textNames: string[], backgroundNames: string[]) {
  return textNames.flatMap(textName =>
    backgroundNames.map(backgroundName => [textName, backgroundName]),
  );
}

it.each([
  ...combineNames(
    ['text', 'textSubtle', 'textHint', 'accent', 'statusSuccess', 'statusWarning', 'statusError'],
    ['background', 'surface', 'surfaceRaised', 'statusWarningBackground', 'statusErrorBackground'],
  ),
  ['text', 'selectionBackground'],
  ['onAccent', 'accent'],
])('keeps %s legible on %s', (textName, backgroundName) => {
  expect(getContrastRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

it.each(
  combineNames(['label', 'roadLabel', 'townLabel', 'waterLabel', 'prideLabel'], ['day', 'night']),
)('keeps the %s legible on its halo by %s', (labelName, appearance) => {
  const palette = mapPalettes[appearance];

  expect(getContrastRatio(palette[labelName], palette.halo)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
