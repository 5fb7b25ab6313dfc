import { baselineY, getFigure } from '../../assets/figures/figures';
import {
  buildEllipse,
  buildOutline,
  buildStroke,
  formatPath,
  type Polygon,
} from '../../assets/figures/shapes';
import type { Habitat } from '../../../src/types/species';
import { createNoise, SeededRandom } from '../random';
import { mixColours, type Palette } from './palette';
import { buildFoliage, buildTree, type TreeFormName } from './trees';

export const plateWidth = 900;
export const plateHeight = 675;

export interface Scene {
  habitat: Habitat;
  isNight: boolean;
  sunY: number;
  palette: Palette;
  random: SeededRandom;
}

const distantTreeTolerance = 2;

function buildDistantTreePaths(formName: TreeFormName): string[] {
  const random = new SeededRandom(formName);
  return Array.from({ length: 12 }, () =>
    formatPath(buildTree(formName, random).body, distantTreeTolerance),
  );
}

/** Variants that all plates share, with the trunk at x = 0. */
const distantTreePaths = {
  thornTree: buildDistantTreePaths('thornTree'),
  roundTree: buildDistantTreePaths('roundTree'),
  slenderTree: buildDistantTreePaths('slenderTree'),
  shrub: buildDistantTreePaths('shrub'),
  baobab: [
    formatPath(
      getFigure('baobab').body.map(polygon => polygon.map(([x, y]) => [x - 256, y])),
      distantTreeTolerance,
    ),
  ],
};

interface HabitatStyle {
  hillHeight: number;
  treeForms: (keyof typeof distantTreePaths)[];
  treeCount: number;
}

const habitatStyles: Record<Habitat, HabitatStyle> = {
  grassland: { hillHeight: 22, treeForms: ['thornTree'], treeCount: 2 },
  woodland: { hillHeight: 42, treeForms: ['thornTree', 'thornTree', 'roundTree'], treeCount: 4 },
  thicket: { hillHeight: 36, treeForms: ['shrub', 'shrub', 'thornTree'], treeCount: 6 },
  mopane: { hillHeight: 28, treeForms: ['slenderTree', 'shrub', 'baobab'], treeCount: 4 },
  riverine: { hillHeight: 40, treeForms: ['roundTree', 'slenderTree'], treeCount: 4 },
  water: { hillHeight: 34, treeForms: ['roundTree', 'thornTree'], treeCount: 2 },
  rocky: { hillHeight: 90, treeForms: ['baobab', 'slenderTree'], treeCount: 1 },
  camp: { hillHeight: 30, treeForms: ['roundTree', 'thornTree'], treeCount: 1 },
};

const plainY = 490;

export function drawPolygons(polygons: Polygon[], colour: string, opacity = 1): string {
  return `<path d="${formatPath(polygons, 0.2)}" fill="${colour}" fill-opacity="${opacity}"/>`;
}

export function hasWater(habitat: Habitat): boolean {
  return habitat === 'water' || habitat === 'riverine';
}

/** Returns the area from the bottom of the plate up to the profile `getY`. */
export function buildTerrain(getY: (x: number) => number): Polygon {
  const profile = Array.from(
    { length: plateWidth / 10 + 1 },
    (_, index) => [index * 10, getY(index * 10)] as const,
  );
  return [...profile, [plateWidth, plateHeight], [0, plateHeight]];
}

function buildRidge(y: number, height: number, random: SeededRandom): Polygon {
  const sampleNoise = createNoise(random);
  return buildTerrain(x => y + height * sampleNoise(x / 520));
}

function drawSky({ palette, isNight, sunY, random }: Scene): string {
  const [sunX, sunRadius] = [450 + random.generateOffset(110), random.generateFloat(190, 235)];
  const stars = Array.from({ length: isNight ? 70 : 0 }, () =>
    buildEllipse(
      random.generateFloat(0, plateWidth),
      random.generateFloat(0, 360),
      random.generateFloat(0.8, 2.2),
    ),
  );
  const clouds = (isNight ? [] : [110, 790]).flatMap(centerX => {
    const [x, y, length] = [
      centerX + random.generateOffset(120),
      random.generateFloat(110, 290),
      random.generateFloat(90, 170),
    ];
    return [0, 1].map(row =>
      buildStroke([
        [x - length + row * 90, y + row * 17, 1],
        [x + row * 50, y - 3 + row * 18, 15 - row * 5],
        [x + length + row * 30, y + row * 17, 1],
      ]),
    );
  });
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.zenith}"/>
      <stop offset="0.5" stop-color="${palette.sky}"/>
      <stop offset="0.86" stop-color="${palette.horizon}"/>
    </linearGradient>
    <rect width="${plateWidth}" height="520" fill="url(#sky)"/>
    ${drawPolygons(stars, palette.sun, 0.75)}
    <circle cx="${sunX}" cy="${sunY}" r="${sunRadius + 34}" fill="${palette.sun}" fill-opacity="0.14"/>
    <circle cx="${sunX}" cy="${sunY}" r="${sunRadius}" fill="${palette.sun}"/>
    ${drawPolygons(clouds, palette.sun, 0.3)}`;
}

/** Trees alternate between the left and right margins, which keeps the subject's outline clear. */
function drawTrees({ habitat, palette, random }: Scene): string {
  const { treeForms, treeCount } = habitatStyles[habitat];
  return Array.from({ length: treeCount }, (_, index) => {
    const pathData = random.pickItem(distantTreePaths[random.pickItem(treeForms)]);
    const margin = [85, 120, 200, 20, 0, 215][index] + random.generateOffset(40);
    const scale = [0.46, 0.3, 0.2, 0.24, 0.26, 0.18][index] * random.generateFloat(0.85, 1.15);
    const x = index % 2 === 0 ? margin : plateWidth - margin;
    const transform = `translate(${x} ${plainY + 6 - baselineY * scale}) scale(${scale})`;
    return `<path transform="${transform}" d="${pathData}" fill="${palette.terrain[1]}"/>`;
  }).join('');
}

function buildBoulders(random: SeededRandom): Polygon[] {
  return [
    [725, 18, 40],
    [800, 30, 58],
    [885, 24, 52],
    [835, 102, 38],
    [776, 92, 24],
  ].map(([x, height, radius]) =>
    buildOutline(
      [0, 1, 2, 3, 4, 5].map(index => [
        x + Math.cos(index * 1.05) * radius + random.generateOffset(14),
        plainY - height + Math.sin(index * 1.05) * radius * 0.85 + random.generateOffset(10),
      ]),
    ),
  );
}

function buildRondavels(): Polygon[] {
  return [
    [745, 0.8],
    [835, 1],
  ].map(([x, scale]) =>
    [
      [-32, -8],
      [-32, 34],
      [-46, 32],
      [0, 78],
      [46, 32],
      [32, 34],
      [32, -8],
      [8, -8],
      [8, 26],
      [-8, 26],
      [-8, -8],
    ].map(([dx, height]) => [x + dx * scale, plainY - height * scale]),
  );
}

function drawWater({ palette, random }: Scene): string {
  const ripples = Array.from({ length: 9 }, (_, index) => {
    const [x, y, length] = [
      450 + random.generateOffset(110),
      516 + index * 15,
      random.generateFloat(110, 200) - index * 10,
    ];
    return buildStroke([
      [x - length, y, 1],
      [x, y, 6],
      [x + length, y, 1],
    ]);
  });
  return `
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${mixColours(palette.horizon, palette.sky, 0.3)}"/>
      <stop offset="1" stop-color="${mixColours(palette.sky, palette.zenith, 0.6)}"/>
    </linearGradient>
    <rect y="506" width="${plateWidth}" height="${plateHeight - 506}" fill="url(#water)"/>
    ${drawPolygons(ripples, palette.sun, 0.6)}`;
}

/** Draws everything behind the subject. */
export function drawLandscape(scene: Scene): string {
  const { habitat, palette, random } = scene;
  const { hillHeight, treeCount } = habitatStyles[habitat];
  const bushes = Array.from({ length: 3 + treeCount * 2 }, () => {
    const radius = random.generateFloat(12, 32);
    return buildFoliage(random.generateFloat(0, plateWidth), plainY, radius, radius * 0.5, random);
  });
  return [
    drawSky(scene),
    drawPolygons([buildRidge(458 - hillHeight * 0.4, hillHeight, random)], palette.terrain[0]),
    drawTrees(scene),
    drawPolygons(
      [
        buildRidge(plainY, 6, random),
        ...bushes,
        ...(habitat === 'rocky' ? buildBoulders(random) : []),
        ...(habitat === 'camp' ? buildRondavels() : []),
      ],
      palette.terrain[1],
    ),
    hasWater(habitat)
      ? drawWater(scene)
      : drawPolygons([buildRidge(534, 20, random)], palette.terrain[2]),
  ].join('');
}
