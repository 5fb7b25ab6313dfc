import sharp, { type Sharp } from 'sharp';
import { getFigure } from './figures/figures';
import { formatPath } from './figures/shapes';

export interface IconStyle {
  /** Height of the mark as a fraction of the image; 0 leaves only the backdrop. */
  markScale: number;
  backdrop?: keyof typeof backdrops;
  isMonochrome?: boolean;
}

const backdrops = {
  square: '<rect x="-256" y="-256" width="512" height="512" fill="url(#olive)"/>',
  rounded: '<rect x="-236" y="-236" width="472" height="472" rx="96" fill="url(#olive)"/>',
  circle: '<circle r="244" fill="url(#olive)"/>',
};

/**
 * A baobab before the setting sun. The sun and the bands of light below the horizon form a map pin.
 * The mask is 512 units high and centred on the origin.
 */
const markMask = `
  <mask id="mark">
    <path d="M-165 78A208 208 0 1 1 165 78Q110 154 14 250Q0 262 -14 250Q-110 154 -165 78Z" fill="#FFF"/>
    <path transform="translate(0 104) scale(0.8) translate(-257 -400)" stroke="#000" stroke-width="4"
      stroke-linejoin="round" d="${formatPath(getFigure('baobab').body)}"/>
    <g fill="none" stroke="#000">
      <path d="M-210 122Q0 84 210 122" stroke-width="26"/>
      <path d="M-210 176Q0 142 210 176" stroke-width="17"/>
      <path d="M-210 220Q0 190 210 220" stroke-width="15"/>
    </g>
  </mask>`;

export function renderIcon(
  sizePixels: number,
  { markScale, backdrop, isMonochrome }: IconStyle,
): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-256 -256 512 512">
      <linearGradient id="olive" x2="0" y2="1">
        <stop stop-color="#2C3425"/><stop offset="1" stop-color="#161A13"/>
      </linearGradient>
      <linearGradient id="gold" x2="0" y2="1">
        <stop stop-color="#FADC8E"/><stop offset="0.5" stop-color="#EDB44C"/><stop offset="1" stop-color="#CF6F35"/>
      </linearGradient>
      ${markMask}
      ${backdrop ? backdrops[backdrop] : ''}
      <rect x="-260" y="-260" width="520" height="520" transform="scale(${markScale})" mask="url(#mark)"
        fill="${isMonochrome ? '#FFF' : 'url(#gold)'}" opacity="${markScale > 0 ? 1 : 0}"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png();
}
