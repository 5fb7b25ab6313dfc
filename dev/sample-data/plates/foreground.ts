import { buildStroke, type Polygon, type Vertex } from '../../assets/figures/shapes';
import { createNoise, type SeededRandom } from '../random';
import { buildLeaf } from './herbs';
import {
  buildTerrain,
  drawPolygons,
  hasWater,
  plateHeight,
  plateWidth,
  type Scene,
} from './landscape';

export const groundY = 566;

function buildTuft([x, y]: Vertex, height: number, random: SeededRandom): Polygon[] {
  return [-3, -2, -1, 0, 1, 2, 3].map(index =>
    buildLeaf(
      [x + index * 3, y + 5],
      index * 0.2 + random.generateOffset(0.3),
      height * random.generateFloat(0.6, 1.1),
      2.4 + height / 50,
    ),
  );
}

function buildReeds(random: SeededRandom): Polygon[] {
  return [22, 58, 104, 812, 850, 884].flatMap(x => {
    const [lean, top] = [random.generateOffset(40), random.generateFloat(430, 530)];
    return [
      buildStroke([
        [x, plateHeight, 5],
        [x + lean * 0.8, top + 50, 3],
        [x + lean * 1.1, top - 22, 1.5],
      ]),
      buildStroke([
        [x + lean * 0.85, top + 38, 10],
        [x + lean, top + 4, 9],
      ]),
      ...[-0.35, 0.3].map(angle =>
        buildLeaf(
          [x, plateHeight],
          angle + random.generateOffset(0.2),
          random.generateFloat(120, 190),
          8,
        ),
      ),
    ];
  });
}

/** Draws ground that is level under the subject. Beside water it falls away to form a bank. */
export function drawGround({ habitat, palette, random }: Scene, y: number): string {
  const sampleNoise = createNoise(random);
  const edgeDrop = Math.max(groundY - y, 0) + (hasWater(habitat) ? 70 : 14);
  function getY(x: number): number {
    const edgeFraction = Math.max(Math.abs(x - plateWidth / 2) - 210, 0) / 300;
    return (
      y +
      2 * sampleNoise(x / 160) +
      Math.sin((edgeFraction * Math.PI) / 2) ** 2 * (edgeDrop + 26 * sampleNoise(x / 600))
    );
  }
  const tufts = Array.from({ length: 12 }, (_, index) => {
    const x = index * 80 + random.generateOffset(60);
    const isBesideSubject = Math.abs(x - plateWidth / 2) > 300;
    return buildTuft(
      [x, getY(x)],
      isBesideSubject ? random.generateFloat(40, 90) : random.generateFloat(12, 28),
      random,
    );
  }).flat();
  return drawPolygons(
    [buildTerrain(getY), ...tufts, ...(hasWater(habitat) ? buildReeds(random) : [])],
    palette.silhouette,
  );
}

/** Draws reeds and the broken reflection of a floating subject. */
export function drawWaterSurface({ palette, random }: Scene): string {
  const reflection = [0, 1, 2, 3].map(row => {
    const [x, y, length] = [
      450 + random.generateOffset(50),
      groundY + 2 + row * 16,
      250 - row * 52,
    ];
    return buildStroke([
      [x - length, y, 1],
      [x, y, 12 - row * 2],
      [x + length, y, 1],
    ]);
  });
  return (
    drawPolygons(reflection, palette.silhouette, 0.55) +
    drawPolygons(buildReeds(random), palette.silhouette)
  );
}

function buildTwig([x, y]: Vertex, angle: number, length: number, leafWidth: number): Polygon[] {
  const getPoint = (fraction: number): Vertex => [
    x + Math.sin(angle) * length * fraction,
    y - Math.cos(angle) * length * fraction,
  ];
  function buildLeaflet(fraction: number, turn: number): Polygon {
    const [startX, startY] = getPoint(fraction);
    const [dx, dy] = [Math.sin(angle + turn) * 21, -Math.cos(angle + turn) * 21];
    return buildStroke([
      [startX, startY, 2],
      [startX + dx, startY + dy, leafWidth],
      [startX + 2 * dx, startY + 2 * dy, 1],
    ]);
  }
  return [
    buildStroke([
      [x, y, 7],
      [...getPoint(1), 2.5],
    ]),
    buildLeaflet(1, 0),
    ...[0.4, 0.65, 0.9].flatMap(fraction => [
      buildLeaflet(fraction, -0.9),
      buildLeaflet(fraction + 0.05, 0.9),
    ]),
  ];
}

/** Draws a leafy branch that enters from the right edge and passes under the subject's feet. */
export function drawBranch({ palette, random }: Scene, [x, y]: Vertex): string {
  const tip: Vertex = [x - 250, y - random.generateFloat(0, 26)];
  const fork: Vertex = [x + 210, y + random.generateFloat(14, 34)];
  const leafWidth = random.generateFloat(9, 18);
  return drawPolygons(
    [
      buildStroke([
        [plateWidth + 20, y + random.generateFloat(-40, 70), 38],
        [...fork, 26],
        [x + 70, y + 9, 21],
        [x - 90, y + 8, 16],
        [...tip, 7],
      ]),
      ...buildTwig(tip, random.generateFloat(-1.3, -0.8), 80, leafWidth),
      ...buildTwig(fork, random.generateFloat(0.1, 0.6), random.generateFloat(100, 150), leafWidth),
    ],
    palette.silhouette,
  );
}
