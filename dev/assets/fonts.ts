import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { range } from 'fontnik';
import { writeProjectFile } from './writeProjectFile';

/** Keys are PostScript names: iOS resolves a font by that name and Android by its file name. */
const fontSources = {
  'Inter-Regular': 'inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold': 'inter/600SemiBold/Inter_600SemiBold.ttf',
  'Inter-Italic': 'inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
  'Fraunces-SemiBold': 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
};
const mapFontNames = ['Inter-Regular', 'Inter-SemiBold', 'Inter-Italic'] as const;
const glyphRangeStarts = [0, 256, 7680, 8192];

const renderGlyphRange = promisify(range);

function readFontPackageFile(packagePath: string): Promise<Buffer> {
  return readFile(require.resolve(`@expo-google-fonts/${packagePath}`));
}

export async function writeAppFonts(outputDirectory: string): Promise<void> {
  for (const [fontName, source] of Object.entries(fontSources)) {
    await writeProjectFile(`${outputDirectory}/${fontName}.ttf`, await readFontPackageFile(source));
  }
  await writeFontLicense(outputDirectory, 'Inter');
  await writeFontLicense(outputDirectory, 'Fraunces');
}

export async function writeMapGlyphs(outputDirectory: string): Promise<void> {
  for (const fontName of mapFontNames) {
    const font = await readFontPackageFile(fontSources[fontName]);
    for (const start of glyphRangeStarts) {
      const end = start + 255;
      await writeProjectFile(
        `${outputDirectory}/glyphs/${fontName}/${start}-${end}.pbf`,
        await renderGlyphRange({ font, start, end }),
      );
    }
  }
  await writeFontLicense(outputDirectory, 'Inter');
}

async function writeFontLicense(outputDirectory: string, familyName: string): Promise<void> {
  await writeProjectFile(
    `${outputDirectory}/LICENSE-${familyName}.txt`,
    await readFontPackageFile(`${familyName.toLowerCase()}/LICENSE_FONT`),
  );
}
