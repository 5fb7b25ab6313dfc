import { renderIcon, type IconStyle } from './appMark';
import { writeProjectFile, writeProjectJson } from './writeProjectFile';

type SizedIconStyle = IconStyle & { sizePoints: number };

const launchMark: SizedIconStyle = { sizePoints: 160, markScale: 0.96 };

const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers may mask an adaptive icon to the central 66 of its 108 points.
const androidLauncherIcons: Record<string, SizedIconStyle> = {
  ic_launcher: { sizePoints: 48, markScale: 0.74, backdrop: 'rounded' },
  ic_launcher_round: { sizePoints: 48, markScale: 0.74, backdrop: 'circle' },
  ic_launcher_background: { sizePoints: 108, markScale: 0, backdrop: 'square' },
  ic_launcher_foreground: { sizePoints: 108, markScale: 0.52 },
  ic_launcher_monochrome: { sizePoints: 108, markScale: 0.48, isMonochrome: true },
};

const adaptiveIconXml = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

const assetCatalogInfo = { author: 'xcode', version: 1 };

async function writeIcon(
  outputPath: string,
  style: SizedIconStyle,
  pixelRatio: number,
): Promise<void> {
  await writeProjectFile(
    outputPath,
    await renderIcon(style.sizePoints * pixelRatio, style).toBuffer(),
  );
}

/** Writes the native launch screens' mark for LaunchScreen, at a pixel ratio of 3. */
export function writeLaunchMark(outputPath: string): Promise<void> {
  return writeIcon(outputPath, launchMark, 3);
}

export async function writeAndroidIcons(resourceDirectory: string): Promise<void> {
  for (const [density, pixelRatio] of Object.entries(androidDensities)) {
    for (const [name, style] of Object.entries(androidLauncherIcons)) {
      await writeIcon(`${resourceDirectory}/mipmap-${density}/${name}.png`, style, pixelRatio);
    }
    await writeIcon(
      `${resourceDirectory}/drawable-${density}/launch_mark.png`,
      launchMark,
      pixelRatio,
    );
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeProjectFile(`${resourceDirectory}/mipmap-anydpi-v26/${name}.xml`, adaptiveIconXml);
  }
}

export async function writeIosIcons(catalogDirectory: string): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  const appIcon = renderIcon(1024, { markScale: 0.78, backdrop: 'square' }).removeAlpha();
  await writeProjectFile(
    `${catalogDirectory}/AppIcon.appiconset/AppIcon.png`,
    await appIcon.toBuffer(),
  );
  await writeProjectJson(`${catalogDirectory}/AppIcon.appiconset/Contents.json`, {
    images: [{ filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
    info: assetCatalogInfo,
  });

  const images = [];
  for (const pixelRatio of [1, 2, 3]) {
    const filename = `LaunchMark@${pixelRatio}x.png`;
    await writeIcon(`${catalogDirectory}/LaunchMark.imageset/${filename}`, launchMark, pixelRatio);
    images.push({ filename, idiom: 'universal', scale: `${pixelRatio}x` });
  }
  await writeProjectJson(`${catalogDirectory}/LaunchMark.imageset/Contents.json`, {
    images,
    info: assetCatalogInfo,
  });
}
