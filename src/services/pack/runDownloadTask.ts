import type { DownloadRequest, FileSystem } from '../../types/adapters';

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
  if (signal.aborted) {
    throw new Error(`Download of ${request.url} was aborted`);
  }
  return new Promise((resolve, reject) => {
    let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
    let isSettled = false;
    const task = fileSystem.startDownload({ ...request, onProgress: restartStallTimer });
    signal.addEventListener('abort', handleAbort);
    task.result.finally(releaseListeners).then(result => resolve(result.statusCode), reject);

    function restartStallTimer(): void {
      if (!isSettled) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
      }
    }

    function releaseListeners(): void {
      isSettled = true;
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', handleAbort);
    }

    function cancelTask(cause: string): void {
      releaseListeners();
      task.cancel();
      reject(new Error(`Download of ${request.url} ${cause}`));
    }

    function handleStall(): void {
      cancelTask(`made no progress for ${STALL_TIMEOUT_MS} ms`);
    }

    function handleAbort(): void {
      cancelTask('was aborted');
    }
  });
}
