import sharp from 'sharp';
import type { Species } from '../content';
import { SeededRandom } from '../random';
import { drawBranch, drawGround, drawWaterSurface, groundY } from './foreground';
import { drawLandscape, plateHeight, plateWidth, type Scene } from './landscape';
import { buildPalette } from './palette';
import { buildSubject, type Subject } from './subject';

interface Placement {
  x: number;
  y: number;
  scale: number;
}

/** The subject fits inside the central square, which is the crop of a thumbnail. */
const maxSubjectWidth = 560;
const maxSubjectHeight = 440;
const maxSubjectScale = 1.65;
/** The x coordinate of the feet of a perched figure. */
const perchX = 280;
const lowGroundY = 632;

function placeSubject({ support, bounds, baselineY }: Subject, random: SeededRandom): Placement {
  const isOnGround = support === 'ground' || support === 'water';
  const height = (isOnGround ? baselineY : bounds.bottom) - bounds.top;
  const scale =
    Math.min(
      maxSubjectWidth / (bounds.right - bounds.left),
      maxSubjectHeight / height,
      maxSubjectScale,
    ) * random.generateFloat(0.92, 1);
  // A low subject stands on higher ground, which brings it nearer to the centre.
  const supportY = support === 'ground' ? Math.min(groundY, 440 + height * scale * 0.36) : groundY;
  return {
    x: (plateWidth - (bounds.left + bounds.right) * scale) / 2,
    y: isOnGround
      ? supportY - baselineY * scale
      : (plateHeight - (bounds.top + bounds.bottom) * scale) / 2,
    scale,
  };
}

function drawForeground(scene: Scene, subject: Subject, { x, y, scale }: Placement): string {
  switch (subject.support) {
    case 'ground':
      return drawGround(scene, y + subject.baselineY * scale - 5);
    case 'water':
      return drawWaterSurface(scene);
    case 'air':
      return drawGround(scene, lowGroundY);
    case 'branch':
      return (
        drawGround(scene, lowGroundY) +
        drawBranch(scene, [x + perchX * scale, y + subject.baselineY * scale])
      );
  }
}

function drawSubject({ palette }: Scene, subject: Subject, { x, y, scale }: Placement): string {
  return `
    <g transform="translate(${x} ${y}) scale(${scale})">
      <clipPath id="body"><path d="${subject.bodyPath}"/></clipPath>
      <path d="${subject.bodyPath}" fill="${palette.silhouette}"/>
      <path d="${subject.markingsPath}" fill="${palette.marking}" clip-path="url(#body)"/>
      <path d="${subject.accentsPath}" fill="${palette.accent}"/>
      <path d="${subject.highlightsPath}" fill="${palette.highlight}"/>
    </g>`;
}

/** Returns a JPEG illustration. Each `plateIndex` of a species has another habitat and light. */
export function renderPlate(species: Species, plateIndex: number): Promise<Buffer> {
  const random = new SeededRandom(`plate ${species.id} ${plateIndex}`);
  const schemeIndex =
    new SeededRandom(`colour scheme ${species.id}`).generateInteger(0, 59) + plateIndex;
  const subject = buildSubject(species, random);
  const placement = placeSubject(subject, random);
  const subjectCenterY =
    placement.y + ((subject.bounds.top + subject.bounds.bottom) * placement.scale) / 2;
  const isNight = species.activity === 'night' || (species.activity === 'both' && plateIndex === 2);
  const scene: Scene = {
    habitat:
      subject.support === 'water'
        ? 'water'
        : species.habitats[plateIndex % species.habitats.length],
    isNight,
    sunY: (subjectCenterY + 310) / 2,
    palette: buildPalette(species, isNight, schemeIndex, random),
    random,
  };
  const mirrorTransform = random.generateFloat() < 0.35 ? `matrix(-1 0 0 1 ${plateWidth} 0)` : '';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${plateWidth}" height="${plateHeight}">
      <g transform="${mirrorTransform}">
        ${drawLandscape(scene)}
        ${drawForeground(scene, subject, placement)}
        ${drawSubject(scene, subject, placement)}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().jpeg({ quality: 86 }).toBuffer();
}
