import type { PackFile } from '../../types/api';
import { getPartialPath, type PackStorage } from './PackStorage';
import { runDownloadTask } from './runDownloadTask';

/** The most that one worker repeats after a kill. */
export const CHUNK_BYTES = 256 * 1024;

export interface FileTransfer {
  storage: PackStorage;
  file: PackFile;
  url: string;
  signal: AbortSignal;
  /** Reports how many bytes of `file` are stored. It falls to 0 after a hash mismatch. */
  onStoredBytes(byteCount: number): void;
}

/** Moves `sourcePath` to the file's final path if its hash matches, and deletes it otherwise. */
async function commitFile(transfer: FileTransfer, sourcePath: string): Promise<void> {
  const { storage, file } = transfer;
  const actualHash = await storage.fileSystem.hashFile(storage.resolvePath(sourcePath));
  if (actualHash !== file.sha256) {
    await storage.deleteFileIfPresent(sourcePath);
    transfer.onStoredBytes(0);
    throw new Error(`${file.path} has SHA-256 ${actualHash}, expected ${file.sha256}`);
  }
  await storage.deleteFileIfPresent(file.path);
  await storage.fileSystem.moveFile(
    storage.resolvePath(sourcePath),
    storage.resolvePath(file.path),
  );
  transfer.onStoredBytes(file.size);
}

/** Extends the partial file from `offset` by one response and returns its new size. */
async function downloadChunk(transfer: FileTransfer, offset: number): Promise<number> {
  const { storage, file, url, signal } = transfer;
  const { fileSystem } = storage;
  const end = Math.min(offset + CHUNK_BYTES, file.size);
  const isWholeFile = offset === 0 && end === file.size;
  const headers: Record<string, string> = isWholeFile
    ? {}
    : { Range: `bytes=${offset}-${end - 1}` };
  const temporaryPath = storage.createTemporaryPath();
  const destinationPath = storage.resolvePath(temporaryPath);
  const partialPath = storage.resolvePath(getPartialPath(file));

  try {
    const statusCode = await runDownloadTask(fileSystem, { url, destinationPath, headers }, signal);
    if (statusCode !== 200 && statusCode !== 206) {
      throw new Error(`${url} returned status ${statusCode}`);
    }
    // A server that ignores Range answers 200 with the whole file.
    const expectedSize = statusCode === 200 ? file.size : end - offset;
    const actualSize = await fileSystem.getFileSize(destinationPath);
    if (actualSize !== expectedSize) {
      throw new Error(`${url} returned ${actualSize} bytes, expected ${expectedSize}`);
    }
    if (statusCode === 206) {
      await fileSystem.appendFile(destinationPath, partialPath);
      return end;
    }
    await storage.deleteFileIfPresent(getPartialPath(file));
    await fileSystem.moveFile(destinationPath, partialPath);
    return file.size;
  } finally {
    await storage.deleteFileIfPresent(temporaryPath);
  }
}

/** Downloads one file, resuming from its partial file. Only a verified file gets the final path. */
export async function transferFile(transfer: FileTransfer): Promise<void> {
  const { storage, file } = transfer;
  const partialPath = getPartialPath(file);
  let storedSize = await storage.fileSystem.getFileSize(storage.resolvePath(partialPath));
  while (storedSize === null || storedSize < file.size) {
    storedSize = await downloadChunk(transfer, storedSize ?? 0);
    transfer.onStoredBytes(storedSize);
  }
  await commitFile(transfer, partialPath);
}
