import { baselineY, type Figure } from '../../assets/figures/figures';
import { buildEllipse, buildStroke, type Polygon } from '../../assets/figures/shapes';
import type { SeededRandom } from '../random';

interface TreeForm {
  trunkWidth: number;
  forkY: number;
  /** Centre and half-width of each mass of foliage, with x relative to the trunk. */
  crowns: [x: number, y: number, radius: number][];
  /** Height of a mass of foliage relative to its width. */
  crownAspect: number;
}

const treeForms = {
  thornTree: {
    trunkWidth: 26,
    forkY: 290,
    crownAspect: 0.24,
    crowns: [
      [-55, 84, 100],
      [70, 90, 100],
      [-155, 130, 78],
      [165, 142, 72],
      [10, 150, 52],
    ],
  },
  roundTree: {
    trunkWidth: 34,
    forkY: 290,
    crownAspect: 0.6,
    crowns: [
      [0, 60, 84],
      [-92, 104, 76],
      [92, 100, 76],
      [-142, 182, 64],
      [142, 178, 64],
      [0, 146, 66],
    ],
  },
  slenderTree: {
    trunkWidth: 22,
    forkY: 310,
    crownAspect: 0.62,
    crowns: [
      [8, 50, 66],
      [-62, 108, 62],
      [68, 122, 62],
      [-88, 196, 52],
      [90, 212, 46],
    ],
  },
  shrub: {
    trunkWidth: 16,
    forkY: 392,
    crownAspect: 0.72,
    crowns: [
      [-8, 170, 64],
      [-84, 216, 58],
      [82, 206, 60],
      [-132, 296, 50],
      [130, 290, 52],
      [0, 262, 52],
    ],
  },
} satisfies Record<string, TreeForm>;

export type TreeFormName = keyof typeof treeForms;

/** Returns a scalloped dome with a flatter underside. */
export function buildFoliage(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  random: SeededRandom,
): Polygon {
  const lobeCount = random.generateInteger(11, 15);
  const phase = random.generateFloat(0, 2 * Math.PI);
  return Array.from({ length: lobeCount }, () => random.generateFloat(0.08, 0.2)).flatMap(
    (lobeHeight, lobeIndex) =>
      [0, 0.12, 0.3, 0.5, 0.7, 0.88].map(fraction => {
        const angle = phase + ((lobeIndex + fraction) / lobeCount) * 2 * Math.PI;
        const bulge =
          lobeHeight * Math.sqrt(radiusX * radiusY) * Math.sin(fraction * Math.PI) ** 0.7;
        const depth = Math.sin(angle) > 0 ? radiusY * 0.6 : radiusY;
        return [
          x + Math.cos(angle) * (radiusX + bulge),
          y + Math.sin(angle) * (depth + bulge),
        ] as const;
      }),
  );
}

export function buildTree(formName: TreeFormName, random: SeededRandom): Figure {
  const { trunkWidth, forkY, crowns, crownAspect } = treeForms[formName];
  const figure: Figure = { support: 'ground', body: [], markings: [], highlights: [] };
  const forkX = random.generateOffset((baselineY - forkY) * 0.3);
  for (const [crownX, crownY, crownRadius] of crowns) {
    const x = crownX + forkX + random.generateOffset(30);
    const y = crownY + random.generateOffset(26);
    const radius = crownRadius * random.generateFloat(0.88, 1.12);
    const height = radius * crownAspect;
    const [elbowX, elbowY] = [
      forkX + (x - forkX) * random.generateFloat(0.5, 0.7),
      (y + forkY) / 2,
    ];
    figure.body.push(
      buildStroke([
        [0, baselineY, trunkWidth * 1.3],
        [forkX + crownX * 0.04, forkY, trunkWidth * 0.7],
        [elbowX, elbowY, trunkWidth * 0.36],
        [x, y, 4],
      ]),
      buildStroke([
        [elbowX, elbowY, 6],
        [x - Math.sign(crownX) * radius * 0.6, y, 2],
      ]),
      buildFoliage(x, y, radius, height, random),
    );
    figure.markings.push(
      buildFoliage(x - radius * 0.12, y - height * 0.3, radius * 0.76, height * 0.6, random),
    );
    for (let index = 0; index < 7; index++) {
      const [angle, distance] = [index * 2.4 + x, Math.sqrt((index + 0.5) / 7) * 0.8];
      figure.highlights.push(
        buildEllipse(
          x + Math.cos(angle) * radius * distance,
          y + (Math.sin(angle) * distance * 0.7 - 0.2) * height,
          random.generateFloat(2, 4),
        ),
      );
    }
  }
  return figure;
}

export function buildEuphorbia(random: SeededRandom): Figure {
  const figure: Figure = {
    support: 'ground',
    body: [
      buildStroke([
        [0, baselineY, 40],
        [0, 250, 28],
        [0, 30, 17],
      ]),
    ],
    markings: [],
    highlights: [],
  };
  for (const side of [-1, 1]) {
    for (let tier = 1; tier <= 5; tier++) {
      const [x, top, bottom] = [
        side * tier * 30,
        30 + tier * tier * 4 + random.generateOffset(20),
        160 + tier * 26,
      ];
      figure.body.push(
        buildStroke([
          [0, bottom, 12],
          [x * 0.8, bottom - 22 - tier * 6, 15],
          [x, top + 44, 19],
          [x, top, 17],
        ]),
      );
      figure.markings.push(
        buildStroke([
          [x * 0.97, top + 64, 1],
          [x, top, 7],
        ]),
      );
      figure.highlights.push(buildEllipse(x, top - 9, 5));
    }
  }
  return figure;
}

export function buildPalm(random: SeededRandom): Figure {
  const [crownX, crownY] = [random.generateFloat(15, 40), 140];
  const body = [
    buildStroke([
      [0, baselineY, 30],
      [crownX * 0.3, 270, 20],
      [crownX, crownY, 18],
    ]),
  ];
  for (let frondIndex = 0; frondIndex < 9; frondIndex++) {
    const angle = (frondIndex - 4) * 0.47 + random.generateOffset(0.15);
    for (let step = 0; step < 20; step++) {
      const x = crownX + Math.sin(angle) * step * 8.5;
      const y = crownY - Math.cos(angle) * step * 8.5 + step * step * 0.13;
      const length = 14 + 22 * Math.sin((step / 20) * Math.PI);
      for (const leafletAngle of [angle - 0.8, angle, angle + 0.8]) {
        body.push(
          buildStroke([
            [x, y, 6],
            [
              x + Math.sin(leafletAngle) * length,
              y - Math.cos(leafletAngle) * length + step * 0.5,
              1,
            ],
          ]),
        );
      }
    }
  }
  return { support: 'ground', body, markings: [], highlights: [] };
}
