import type { DownloadRequest, FileSystem } from '../../types/adapters';
import { assertNotAborted, rejectOnAbort } from './abortSignals';

/** Longer than the native read timeout, because iOS reports no progress for a 206 response. */
export const STALL_TIMEOUT_MS = 45_000;

/**
 * Runs one native download and resolves to its HTTP status code. Rejects as soon as `signal` aborts
 * or no progress is reported for STALL_TIMEOUT_MS, since the native promise may never settle.
 */
export async function runDownloadTask(
  fileSystem: FileSystem,
  request: Omit<DownloadRequest, 'onProgress'>,
  signal: AbortSignal,
): Promise<number> {
  assertNotAborted(signal);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let restartStallTimer: (() => void) | undefined;
  const task = fileSystem.startDownload({ ...request, onProgress: () => restartStallTimer?.() });
  const stall = new Promise<never>((_resolve, reject) => {
    restartStallTimer = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => reject(new Error(`${request.url} made no progress for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    };
    restartStallTimer();
  });

  try {
    return (await rejectOnAbort(Promise.race([task.result, stall]), signal)).statusCode;
  } catch (error) {
    task.cancel();
    throw error;
  } finally {
    // A cancelled task may still report progress.
    restartStallTimer = undefined;
    clearTimeout(stallTimer);
  }
}
