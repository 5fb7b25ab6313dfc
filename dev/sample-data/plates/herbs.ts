import { baselineY, type Figure } from '../../assets/figures/figures';
import { buildStroke, type Polygon, type Vertex } from '../../assets/figures/shapes';
import type { SeededRandom } from '../random';

/** Returns a pointed leaf that arches away from the vertical. `angle` is in radians from straight up. */
export function buildLeaf([x, y]: Vertex, angle: number, length: number, width: number): Polygon {
  return buildStroke([
    [x, y, width * 0.5],
    [x + Math.sin(angle * 0.7) * length * 0.52, y - Math.cos(angle * 0.7) * length * 0.52, width],
    [x + Math.sin(angle) * length, y - Math.cos(angle) * length, 0.5],
  ]);
}

export function buildGrass(random: SeededRandom): Figure {
  const figure: Figure = { support: 'ground', body: [], markings: [], highlights: [] };
  for (let index = -9; index <= 9; index++) {
    const leaf = buildLeaf(
      [index * 4, baselineY],
      index * 0.125 + random.generateOffset(0.1),
      random.generateFloat(150, 230),
      9,
    );
    figure.body.push(leaf);
    if (index % 4 === 0) {
      figure.markings.push(leaf);
    }
  }
  const [spikeletAngle, spikeletLength] = [
    random.generateFloat(0.35, 1),
    random.generateFloat(20, 36),
  ];
  for (let index = -2; index <= 2; index++) {
    const [lean, height] = [
      index * 66 + random.generateOffset(30),
      random.generateFloat(340, 380) - index * index * 14,
    ];
    const getStemPoint = (fraction: number): Vertex => [
      index * 6 + lean * fraction ** 2,
      baselineY - height * fraction,
    ];
    figure.body.push(
      buildStroke(
        [0, 0.25, 0.5, 0.75, 1].map(fraction => [...getStemPoint(fraction), 5 - fraction * 2.5]),
      ),
    );
    for (let fraction = 0.74; fraction <= 1; fraction += 0.036) {
      const stemAngle = Math.atan2(2 * lean * fraction, height);
      for (const side of [-1, 1]) {
        figure.body.push(
          buildLeaf(
            getStemPoint(fraction),
            stemAngle + side * spikeletAngle,
            spikeletLength * (2.6 - 2 * fraction),
            6,
          ),
        );
      }
    }
  }
  return figure;
}

export function buildAloe(random: SeededRandom): Figure {
  const centerY = 335;
  const figure: Figure = {
    support: 'ground',
    body: [
      buildStroke([
        [0, baselineY, 44],
        [0, centerY, 40],
      ]),
    ],
    markings: [],
    highlights: [],
  };
  for (let index = -5; index <= 5; index++) {
    const [angle, length] = [index * 0.34, random.generateFloat(135, 160) + Math.abs(index) * 6];
    figure.body.push(buildLeaf([0, centerY], angle, length, 26));
    figure.markings.push(buildLeaf([0, centerY], angle, length * 0.9, 7));
  }
  for (const index of [-1, 0, 1]) {
    const [x, top] = [index * 66, 30 + Math.abs(index) * 34 + random.generateOffset(16)];
    figure.body.push(
      buildStroke([
        [0, centerY, 8],
        [x * 0.2, 220, 7],
        [x, top + 96, 6],
      ]),
      buildStroke([
        [x, top + 84, 36],
        [x, top + 44, 28],
        [x, top, 7],
      ]),
    );
    figure.highlights.push(
      buildStroke([
        [x, top + 83, 27],
        [x, top + 44, 20],
        [x, top + 6, 2],
      ]),
    );
  }
  return figure;
}

export function buildFlower(random: SeededRandom): Figure {
  const figure: Figure = { support: 'ground', body: [], markings: [], highlights: [] };
  const petalCount = random.generateInteger(5, 6);
  for (const index of [-1, 0, 1]) {
    const [x, y] = [
      index * 122 + random.generateOffset(20),
      90 + Math.abs(index) * 90 + random.generateOffset(40),
    ];
    const radius = index === 0 ? 70 : 54;
    figure.body.push(
      buildStroke([
        [index * 8, baselineY, 9],
        [x * 0.4, (y + baselineY) / 2, 7],
        [x, y, 6],
      ]),
    );
    for (let petalIndex = 0; petalIndex < petalCount; petalIndex++) {
      const angle = x + (petalIndex / petalCount) * 2 * Math.PI;
      const getPetalPoint = (fraction: number): Vertex => [
        x + Math.cos(angle) * radius * fraction,
        y + Math.sin(angle) * radius * fraction,
      ];
      figure.body.push(
        buildStroke([
          [x, y, 14],
          [...getPetalPoint(0.62), radius * 0.62],
          [...getPetalPoint(1.06), 4],
        ]),
      );
      figure.highlights.push(
        buildStroke([
          [...getPetalPoint(0.22), 5],
          [...getPetalPoint(0.64), radius * 0.46],
          [...getPetalPoint(0.98), 2],
        ]),
      );
    }
  }
  for (const angle of [-1.25, -0.85, -0.25, 0.3, 0.85, 1.25]) {
    const length = random.generateFloat(130, 170);
    figure.body.push(buildLeaf([0, baselineY], angle, length, 30));
    figure.markings.push(buildLeaf([0, baselineY], angle, length * 0.9, 8));
  }
  return figure;
}
