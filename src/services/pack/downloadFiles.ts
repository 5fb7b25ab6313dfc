import type { PackFile } from '../../types/api';
import { assertNotAborted, waitUnlessAborted } from './abortSignals';
import { isEssentialFile } from './manifest';
import { PackError } from './PackError';
import type { PackStorage } from './PackStorage';
import { transferFile } from './transferFile';

export const WORKER_COUNT = 8;
export const RETRY_DELAYS_MS = [1000, 3000];

/** Covers temporary files and the blocks that Android counts as free but reserves. */
export const FREE_SPACE_MARGIN_BYTES = 30_000_000;

interface FileDownloads {
  storage: PackStorage;
  files: readonly PackFile[];
  signal: AbortSignal;
  getUrl(file: PackFile): string;
  getRemainingBytes(): number;
  onStoredBytes(file: PackFile, byteCount: number): void;
}

async function assertFreeSpace({ storage, getRemainingBytes }: FileDownloads): Promise<void> {
  const freeBytes = await storage.fileSystem.getFreeBytes();
  const missingBytes = getRemainingBytes() + FREE_SPACE_MARGIN_BYTES - freeBytes;
  if (missingBytes > 0) {
    throw new PackError(
      { reason: 'lowStorage', missingBytes },
      `The download needs ${missingBytes} more free bytes`,
    );
  }
}

/**
 * Puts the essential files first, so that the longest transfers overlap the short ones. Media files
 * keep their order, which mixes their sizes and so keeps the byte rate steady.
 */
function orderFiles(files: readonly PackFile[]): PackFile[] {
  return [
    ...files.filter(isEssentialFile).sort((first, second) => second.size - first.size),
    ...files.filter(file => !isEssentialFile(file)),
  ];
}

/** Retries with backoff. Reaching a new highest offset resets the count of failures. */
async function transferWithRetries(downloads: FileDownloads, file: PackFile): Promise<void> {
  const { storage, signal } = downloads;
  let failureCount = 0;
  let maxStoredBytes = 0;

  function handleStoredBytes(byteCount: number): void {
    if (byteCount > maxStoredBytes) {
      maxStoredBytes = byteCount;
      failureCount = 0;
    }
    downloads.onStoredBytes(file, byteCount);
  }

  for (;;) {
    try {
      const url = downloads.getUrl(file);
      return await transferFile({ storage, file, url, signal, onStoredBytes: handleStoredBytes });
    } catch (error) {
      if (signal.aborted) {
        throw error;
      }
      await assertFreeSpace(downloads);
      if (failureCount === RETRY_DELAYS_MS.length) {
        throw error;
      }
      await waitUnlessAborted(RETRY_DELAYS_MS[failureCount], signal);
      failureCount += 1;
    }
  }
}

/**
 * Downloads `files` in parallel. The first failure stops all workers. The promise settles only
 * after every worker has stopped, so that a later call never shares a partial file with this one.
 */
export async function downloadFiles(downloads: FileDownloads): Promise<void> {
  await assertFreeSpace(downloads);
  await downloads.storage.createDirectories(downloads.files);
  assertNotAborted(downloads.signal);

  const workerController = new AbortController();
  downloads.signal.addEventListener('abort', () => workerController.abort());
  const workerDownloads = { ...downloads, signal: workerController.signal };
  const queue = orderFiles(downloads.files).reverse();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    try {
      for (let file = queue.pop(); file !== undefined; file = queue.pop()) {
        await transferWithRetries(workerDownloads, file);
      }
    } catch (error) {
      errors.push(error);
      workerController.abort();
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
