import { createNoise, type SeededRandom } from '../random';
import { getDirection, getDistance, type Point } from './geometry';

export interface Meander {
  amplitudeKm: number;
  wavelengthKm: number;
}

/** Returns the mean direction of the two legs that meet at `points[index]`. */
function getTangent(points: Point[], index: number): Point {
  const incomingIndex = Math.max(index, 1);
  const outgoingIndex = Math.min(index + 1, points.length - 1);
  const incoming = getDirection(points[incomingIndex - 1], points[incomingIndex]);
  const outgoing = getDirection(points[outgoingIndex - 1], points[outgoingIndex]);
  return [(incoming[0] + outgoing[0]) / 2, (incoming[1] + outgoing[1]) / 2];
}

/**
 * Returns a Hermite spline that meanders between `landmarks`. It contains each landmark by
 * identity, so curves that share a landmark meet exactly.
 */
export function buildCurve(landmarks: Point[], meander: Meander, random: SeededRandom): Point[] {
  const curve = [landmarks[0]];
  for (let index = 1; index < landmarks.length; index++) {
    const [start, end] = [landmarks[index - 1], landmarks[index]];
    const [startTangent, endTangent] = [
      getTangent(landmarks, index - 1),
      getTangent(landmarks, index),
    ];
    const length = getDistance(start, end);
    const [dx, dy] = getDirection(start, end);
    const sampleNoise = createNoise(random);
    const amplitude = Math.min(meander.amplitudeKm, length * 0.13);
    const stepCount = Math.ceil((length / meander.wavelengthKm) * 36);
    for (let step = 1; step < stepCount; step++) {
      const t = step / stepCount;
      const [x, y] = [0, 1].map(
        axis =>
          start[axis] +
          (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
          length * t * (1 - t) * (startTangent[axis] * (1 - t) - endTangent[axis] * t),
      );
      const envelope = Math.tanh(3 * Math.sin(Math.PI * t) ** 2);
      const position = (t * length) / meander.wavelengthKm;
      const offset =
        envelope * (amplitude * sampleNoise(position) + length * 0.05 * sampleNoise(t * 2 - 5));
      curve.push([x - dy * offset, y + dx * offset]);
    }
    curve.push(end);
  }
  return curve;
}

/** Returns an irregular ring around `center` with a mean radius of about `radiusKm`. */
export function buildIrregularRing(center: Point, radiusKm: number, random: SeededRandom): Point[] {
  const harmonics = [2, 3, 4, 5, 7, 11].map(order => ({
    order,
    amplitude: random.generateFloat(0.2, 0.5) / order,
    phase: random.generateFloat(0, 2 * Math.PI),
  }));
  return Array.from({ length: 120 }, (_, index) => {
    const angle = (index / 120) * 2 * Math.PI;
    const scale = harmonics.reduce(
      (sum, wave) => sum + wave.amplitude * Math.sin(wave.order * angle + wave.phase),
      1,
    );
    return [
      center[0] + Math.cos(angle) * radiusKm * scale,
      center[1] + Math.sin(angle) * radiusKm * scale,
    ];
  });
}

/** Returns a ring of varying width around `line` that tapers to a point at both ends. */
export function buildCorridor(line: Point[], halfWidthKm: number, random: SeededRandom): Point[] {
  const [left, right] = [1, -1].map(side => {
    const sampleNoise = createNoise(random);
    return line.map((point, index): Point => {
      // A long baseline keeps the offset from folding over itself in tight bends.
      const [dx, dy] = getDirection(
        line[Math.max(index - 14, 0)],
        line[Math.min(index + 14, line.length - 1)],
      );
      const taper = Math.tanh(Math.min(index, line.length - 1 - index) / 6);
      const offset = side * halfWidthKm * taper * (1 + 0.5 * sampleNoise(index / 50));
      return [point[0] - dy * offset, point[1] + dx * offset];
    });
  });
  return [...left.slice(1, -1), ...right.slice(1, -1).reverse()];
}
