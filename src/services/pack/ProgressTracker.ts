import type { PackFile } from '../../types/api';
import type { ByteProgress, PackProgress } from '../../types/pack';
import { type FileSizes, getPartialPath } from './PackStorage';

/** The rate is too noisy for an estimate before this much time has passed. */
const MIN_ESTIMATE_DURATION_MS = 2000;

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

/** Counts the stored bytes of `files` by group, starting from what is on disk. */
export class ProgressTracker {
  private readonly storedBytesByPath = new Map<string, number>();
  private readonly progress: PackProgress = {
    map: { bytesDone: 0, bytesTotal: 0 },
    content: { bytesDone: 0, bytesTotal: 0 },
  };
  private readonly startTime = Date.now();
  private readonly initialRemainingBytes: number;

  constructor(files: readonly PackFile[], storedSizes: FileSizes) {
    for (const file of files) {
      const isComplete = storedSizes.get(file.path) === file.size;
      const partialSize = Math.min(storedSizes.get(getPartialPath(file)) ?? 0, file.size);
      this.progress[file.group].bytesTotal += file.size;
      this.setStoredBytes(file, isComplete ? file.size : partialSize);
    }
    this.initialRemainingBytes = getRemainingBytes(this.progress);
  }

  setStoredBytes(file: PackFile, byteCount: number): void {
    const previousCount = this.storedBytesByPath.get(file.path) ?? 0;
    this.progress[file.group].bytesDone += byteCount - previousCount;
    this.storedBytesByPath.set(file.path, byteCount);
  }

  getProgress(): PackProgress {
    return { map: { ...this.progress.map }, content: { ...this.progress.content } };
  }

  estimateSecondsLeft(): number | null {
    const elapsedMs = Date.now() - this.startTime;
    const remainingBytes = getRemainingBytes(this.progress);
    const transferredBytes = this.initialRemainingBytes - remainingBytes;
    if (elapsedMs < MIN_ESTIMATE_DURATION_MS || transferredBytes <= 0) {
      return null;
    }
    return ((remainingBytes / transferredBytes) * elapsedMs) / 1000;
  }
}
