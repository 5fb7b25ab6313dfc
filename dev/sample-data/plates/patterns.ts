import type { Pattern } from '../../assets/figures/figures';
import {
  buildEllipse,
  buildOutline,
  buildStroke,
  type Bounds,
  type Polygon,
} from '../../assets/figures/shapes';
import type { SeededRandom } from '../random';

interface PatternStyle {
  columnWidth: number;
  rowHeight: number;
  buildCell: (x: number, y: number, random: SeededRandom) => Polygon[];
}

function buildHexagon(
  x: number,
  y: number,
  radius: number,
  jitter: number,
  random: SeededRandom,
): Polygon {
  return [0, 1, 2, 3, 4, 5].map(index => [
    x + Math.sin((index * Math.PI) / 3) * radius + random.generateOffset(jitter),
    y + Math.cos((index * Math.PI) / 3) * radius + random.generateOffset(jitter),
  ]);
}

function buildRosette(x: number, y: number, random: SeededRandom): Polygon[] {
  const [phase, radius] = [random.generateFloat(0, 2), random.generateFloat(3.8, 5.6)];
  return [0, 2.1, 4.2].map(start =>
    buildStroke(
      [0, 0.7, 1.4].map((angle, index) => [
        x + Math.cos(phase + start + angle) * radius,
        y + Math.sin(phase + start + angle) * radius,
        index === 1 ? 3.4 : 1.6,
      ]),
    ),
  );
}

const patternStyles: Record<Pattern, PatternStyle> = {
  spots: {
    columnWidth: 16,
    rowHeight: 14,
    buildCell: (x, y, random) => [
      buildEllipse(
        x + random.generateOffset(6),
        y + random.generateOffset(6),
        random.generateFloat(2, 3.6),
      ),
    ],
  },
  rosettes: {
    columnWidth: 20,
    rowHeight: 17,
    buildCell: (x, y, random) =>
      buildRosette(x + random.generateOffset(5), y + random.generateOffset(5), random),
  },
  patches: {
    columnWidth: 21,
    rowHeight: 18,
    buildCell: (x, y, random) => [buildHexagon(x, y, 8.6, 4, random)],
  },
  blotches: {
    columnWidth: 44,
    rowHeight: 34,
    buildCell: (x, y, random) => [
      buildOutline(
        buildHexagon(
          x + random.generateOffset(18),
          y + random.generateOffset(18),
          random.generateFloat(6, 13),
          9,
          random,
        ),
      ),
    ],
  },
  bands: {
    columnWidth: 22,
    rowHeight: 1000,
    buildCell: (x, y) => [
      buildStroke([
        [x + 30, y, 5],
        [x, y + 110, 7],
        [x + 24, y + 260, 4],
      ]),
    ],
  },
  scales: {
    columnWidth: 30,
    rowHeight: 13,
    buildCell: (x, y) => [
      buildStroke([
        [x + 7, y - 11, 1],
        [x - 5, y, 4],
        [x + 7, y + 11, 1],
      ]),
    ],
  },
};

/** The rightmost part of a figure is its head, which stays plain so that the eye is visible. */
const headWidth = 72;

export function buildPattern(pattern: Pattern, bounds: Bounds, random: SeededRandom): Polygon[] {
  const { columnWidth, rowHeight, buildCell } = patternStyles[pattern];
  const polygons: Polygon[] = [];
  for (let row = 0; bounds.top + row * rowHeight < bounds.bottom; row++) {
    for (
      let x = bounds.left + ((row % 2) * columnWidth) / 2;
      x < bounds.right - headWidth;
      x += columnWidth
    ) {
      polygons.push(...buildCell(x, bounds.top + row * rowHeight, random));
    }
  }
  return polygons;
}
