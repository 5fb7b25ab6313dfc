import type { Species } from './content';
import { SeededRandom } from './random';

export interface Tone {
  mp3: Buffer;
  durationSeconds: number;
}

const sampleRate = 16000;
const bitRateKbps = 32;
const peakAmplitude = 0.5 * 32767;
const noteSeconds = 1.8;
const pentatonicSemitones = [0, 2, 4, 7, 9, 12, 14, 16];
const rootFrequencyBySize = { xs: 523.3, s: 440, m: 349.2, l: 293.7, xl: 220 };

const notesByFrequency = new Map<number, Float32Array>();

/** Returns a marimba-like note: a soft attack, a decaying fundamental and two brief overtones. */
function synthesizeNote(frequency: number): Float32Array {
  return new Float32Array(noteSeconds * sampleRate).map((_, index) => {
    const seconds = index / sampleRate;
    const phase = 2 * Math.PI * frequency * seconds;
    const decay = Math.exp(-2.4 * seconds);
    const envelope = Math.min(seconds / 0.012, 1) * decay * (1 - seconds / noteSeconds);
    const overtones = decay * (0.3 * Math.sin(2 * phase) + 0.1 * decay * Math.sin(4 * phase));
    return envelope * (Math.sin(phase) + overtones);
  });
}

function addNote(
  samples: Float32Array,
  startSeconds: number,
  frequency: number,
  gain: number,
): void {
  const note = notesByFrequency.get(frequency) ?? synthesizeNote(frequency);
  notesByFrequency.set(frequency, note);
  const target = samples.subarray(Math.round(startSeconds * sampleRate));
  for (let index = 0; index < Math.min(note.length, target.length); index++) {
    target[index] += gain * note[index];
  }
}

/** Returns a pentatonic phrase that ends on its root. Larger species get a lower root. */
function synthesizePhrase(
  rootFrequency: number,
  durationSeconds: number,
  random: SeededRandom,
): Int16Array {
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  const beatSeconds = random.generateFloat(0.22, 0.36);
  let degree = random.generateInteger(1, 5);
  let seconds = 0.05;
  while (seconds < durationSeconds - noteSeconds) {
    addNote(
      samples,
      seconds,
      rootFrequency * 2 ** (pentatonicSemitones[degree] / 12),
      random.generateFloat(0.6, 1),
    );
    degree = Math.min(
      Math.abs(degree + random.pickItem([-2, -1, 1, 2])),
      pentatonicSemitones.length - 1,
    );
    seconds += beatSeconds * random.pickItem([1, 1, 2]);
  }
  addNote(samples, seconds, rootFrequency, 1);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return new Int16Array(samples.map(sample => (sample / peak) * peakAmplitude));
}

export async function encodeTone(species: Species): Promise<Tone> {
  // The package's CommonJS entry point exports nothing, so it is loaded as an ES module.
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const random = new SeededRandom(`tone ${species.id}`);
  const durationSeconds = random.generateInteger(42, 66) / 10;
  const samples = synthesizePhrase(rootFrequencyBySize[species.sizeClass], durationSeconds, random);
  const encoder = new Mp3Encoder(1, sampleRate, bitRateKbps);
  const mp3 = Buffer.concat([
    Buffer.from(encoder.encodeBuffer(samples)),
    Buffer.from(encoder.flush()),
  ]);
  return { mp3, durationSeconds };
}
