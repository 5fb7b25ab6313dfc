// Regenerates the committed fonts, map assets, silhouettes and app icons.
// Usage: npx tsx dev/assets/generate.ts
import { writeAndroidIcons, writeIosIcons, writeLaunchMark } from './appIcons';
import { writeAppFonts, writeMapGlyphs } from './fonts';
import { writeSilhouettes } from './silhouettes';
import { writeSprites } from './sprites';

Promise.all([
  writeMapGlyphs('content/map-assets'),
  writeSprites('content/map-assets'),
  writeAppFonts('src/assets/fonts'),
  writeSilhouettes('src/assets/silhouettes.generated.ts'),
  writeLaunchMark('src/assets/launch_mark.png'),
  writeAndroidIcons('android/app/src/main/res'),
  writeIosIcons('ios/Veldmark/Images.xcassets'),
]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
