import type { PackFile } from '../../types/api';
import type { ByteProgress, PackProgress } from '../../types/pack';
import type { FilesByPath } from './manifest';
import { type FileSizes, getPartialPath } from './PackStorage';

/** The rate is too noisy for an estimate before this much time has passed. */
const MIN_ESTIMATE_DURATION_MS = 2000;
/** Older samples are dropped, so that a stall or a suspension does not distort later estimates. */
const RATE_WINDOW_MS = 30_000;

export function sumProgress({ map, content }: PackProgress): ByteProgress {
  return {
    bytesDone: map.bytesDone + content.bytesDone,
    bytesTotal: map.bytesTotal + content.bytesTotal,
  };
}

export function getRemainingBytes(progress: PackProgress): number {
  const { bytesDone, bytesTotal } = sumProgress(progress);
  return bytesTotal - bytesDone;
}

/**
 * Counts the stored bytes of `files` by group, starting from what is on disk. It leaves out the
 * files that an update shares with `activatedFiles`.
 */
export class ProgressTracker {
  private readonly storedBytesByPath = new Map<string, number>();
  private readonly progress: PackProgress = {
    map: { bytesDone: 0, bytesTotal: 0 },
    content: { bytesDone: 0, bytesTotal: 0 },
  };
  private samples: { time: number; remainingBytes: number }[] = [];

  constructor(files: readonly PackFile[], storedSizes: FileSizes, activatedFiles: FilesByPath) {
    for (const file of files) {
      const isComplete = storedSizes.get(file.path) === file.size;
      if (isComplete && activatedFiles.has(file.path)) {
        continue;
      }
      const partialSize = Math.min(storedSizes.get(getPartialPath(file)) ?? 0, file.size);
      this.progress[file.group].bytesTotal += file.size;
      this.setStoredBytes(file, isComplete ? file.size : partialSize);
    }
  }

  setStoredBytes(file: PackFile, byteCount: number): void {
    const previousCount = this.storedBytesByPath.get(file.path) ?? 0;
    this.progress[file.group].bytesDone += byteCount - previousCount;
    this.storedBytesByPath.set(file.path, byteCount);
  }

  getProgress(): PackProgress {
    return { map: { ...this.progress.map }, content: { ...this.progress.content } };
  }

  /** Records a sample, so it must be called periodically. Returns null while the rate is unknown. */
  estimateSecondsLeft(): number | null {
    const time = Date.now();
    const remainingBytes = getRemainingBytes(this.progress);
    this.samples = this.samples.filter(sample => time - sample.time <= RATE_WINDOW_MS);
    this.samples.push({ time, remainingBytes });
    const elapsedMs = time - this.samples[0].time;
    const transferredBytes = this.samples[0].remainingBytes - remainingBytes;
    if (elapsedMs < MIN_ESTIMATE_DURATION_MS || transferredBytes <= 0) {
      return null;
    }
    return ((remainingBytes / transferredBytes) * elapsedMs) / 1000;
  }
}
