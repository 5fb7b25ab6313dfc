import { icons as gameIcons } from '@iconify-json/game-icons';
import { icons as materialIcons } from '@iconify-json/mdi';

function getPathData(iconSet: typeof gameIcons, iconName: string): string {
  const match = iconSet.icons[iconName]?.body.match(/^<path [^<]*\bd="([^"]+)"\/>$/);
  if (!match) {
    throw new Error(`Icon set ${iconSet.prefix} has no single-path icon "${iconName}"`);
  }
  return match[1];
}

/** Returns SVG path data in a 512 × 512 view box. */
export function getGameIconPath(iconName: string): string {
  return getPathData(gameIcons, iconName);
}

/** Returns SVG path data in a 24 × 24 view box. */
export function getMaterialIconPath(iconName: string): string {
  return getPathData(materialIcons, iconName);
}
