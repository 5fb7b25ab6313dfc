import { markerColors } from '../../src/theme';
import { getMaterialIconPath } from './iconPaths';

/** SVG markup with its size in points. */
export interface MapIcon {
  width: number;
  height: number;
  markup: string;
}

function drawGlyph(iconName: string, center: number, size: number, color: string): string {
  const offset = center - size / 2;
  return `<path transform="translate(${offset} ${offset}) scale(${size / 24})" fill="${color}" d="${getMaterialIconPath(iconName)}"/>`;
}

function drawDisc(iconName: string, color: string, glyphSize = 16): MapIcon {
  return {
    width: 28,
    height: 28,
    markup: `
      <circle cx="14" cy="14" r="14" fill="#23271D" opacity="0.25"/>
      <circle cx="14" cy="14" r="13.4" fill="#FFFFFF"/>
      <circle cx="14" cy="14" r="11.8" fill="${color}"/>
      ${drawGlyph(iconName, 14, glyphSize, '#FFFFFF')}`,
  };
}

export const mapIcons: Record<string, MapIcon> = {
  'place-camp': drawDisc('home', markerColors.camp, 17),
  'place-gate': drawDisc('gate', markerColors.gate, 15),
  'place-picnic': drawDisc('table-picnic', markerColors.picnic),
  'place-waterhole': drawDisc('water', markerColors.waterhole, 18),
  'place-viewpoint': drawDisc('binoculars', markerColors.viewpoint),
  'place-historical': drawDisc('pillar', markerColors.historical, 15),
  'place-other': drawDisc('map-marker', markerColors.other),
  'field-note': drawDisc('leaf', markerColors.fieldNote, 15),
  'sighting-pin': {
    width: 30,
    height: 38,
    markup: `
      <path d="M15 37C11 31.5 1 24.5 1 15a14 14 0 0 1 28 0c0 9.5-10 16.5-14 22z"
        fill="#EDB44C" stroke="#201804" stroke-width="1.5" stroke-linejoin="round"/>
      ${drawGlyph('paw', 15, 18, '#201804')}`,
  },
  // The base is an arc of radius 14 around the centre, which clears the 22-point position dot.
  'position-heading': {
    width: 56,
    height: 56,
    markup: `
      <path d="M28 4L35.5 16.2A14 14 0 0 0 20.5 16.2z" fill="#FFFFFF"
        stroke="#FFFFFF" stroke-width="3" stroke-linejoin="round"/>
      <path d="M28 4L35.5 16.2A14 14 0 0 0 20.5 16.2z" fill="#1F74E8"/>`,
  },
};
