import sharp from 'sharp';
import { mapIcons } from './mapIcons';
import { writeProjectFile, writeProjectJson } from './writeProjectFile';

interface SpriteEntry {
  x: number;
  y: number;
  width: number;
  height: number;
  pixelRatio: number;
}

/** Transparent points between icons, so that texture sampling does not bleed. */
const iconGap = 2;

const iconLicense = `The glyphs in the sprite sheets are Material Design Icons by Pictogrammers
(https://github.com/Templarian/MaterialDesign), recoloured and resized.

Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0
`;

async function writeSpriteSheet(basePath: string, pixelRatio: number): Promise<void> {
  const index: Record<string, SpriteEntry> = {};
  let markup = '';
  let width = 0;
  let height = 0;
  for (const [name, icon] of Object.entries(mapIcons)) {
    index[name] = {
      x: width * pixelRatio,
      y: 0,
      width: icon.width * pixelRatio,
      height: icon.height * pixelRatio,
      pixelRatio,
    };
    markup += `<g transform="translate(${width} 0)">${icon.markup}</g>`;
    width += icon.width + iconGap;
    height = Math.max(height, icon.height);
  }
  const size = `width="${width * pixelRatio}" height="${height * pixelRatio}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${markup}</svg>`;
  await writeProjectFile(`${basePath}.png`, await sharp(Buffer.from(svg)).png().toBuffer());
  await writeProjectJson(`${basePath}.json`, index);
}

export async function writeSprites(outputDirectory: string): Promise<void> {
  await writeSpriteSheet(`${outputDirectory}/sprite`, 1);
  await writeSpriteSheet(`${outputDirectory}/sprite@2x`, 2);
  await writeProjectFile(`${outputDirectory}/LICENSE-icons.txt`, iconLicense);
}
