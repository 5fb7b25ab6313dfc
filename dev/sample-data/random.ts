import { createHash } from 'node:crypto';

const modulus = 2 ** 31 - 1;

/** A Lehmer generator: equal seeds give equal sequences on every machine. */
export class SeededRandom {
  private state: number;

  constructor(seed: string) {
    this.state = (createHash('sha256').update(seed).digest().readUInt32BE() % (modulus - 1)) + 1;
  }

  generateFloat(min = 0, max = 1): number {
    this.state = (this.state * 48271) % modulus;
    return min + (this.state / modulus) * (max - min);
  }

  /** Both `min` and `max` are inclusive. */
  generateInteger(min: number, max: number): number {
    return Math.floor(this.generateFloat(min, max + 1));
  }

  /** Returns a bell-shaped offset between `-limit` and `limit`. */
  generateOffset(limit: number): number {
    return (
      (this.generateFloat(-1, 1) + this.generateFloat(-1, 1) + this.generateFloat(-1, 1)) *
      (limit / 3)
    );
  }

  pickItem<T>(items: readonly T[]): T {
    return items[this.generateInteger(0, items.length - 1)];
  }

  shuffleItems<T>(items: readonly T[]): T[] {
    return items
      .map(item => ({ item, sortKey: this.generateFloat() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(entry => entry.item);
  }
}

/** Returns a smooth, aperiodic function with a main period of 1 and values between -1 and 1. */
export function createNoise(random: SeededRandom): (position: number) => number {
  const waves = [
    { frequency: 0.37, amplitude: 0.45 },
    { frequency: 1, amplitude: 0.33 },
    { frequency: 2.1, amplitude: 0.16 },
    { frequency: 4.3, amplitude: 0.06 },
  ].map(wave => ({
    amplitude: wave.amplitude,
    frequency: wave.frequency * random.generateFloat(0.8, 1.2),
    phase: random.generateFloat(),
  }));
  return position =>
    waves.reduce(
      (sum, wave) =>
        sum + wave.amplitude * Math.sin(2 * Math.PI * (position * wave.frequency + wave.phase)),
      0,
    );
}
