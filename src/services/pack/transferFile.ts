import type { PackFile } from '../../types/api';
import { getPartialPath, type PackStorage } from './PackStorage';
import { runDownloadTask } from './runDownloadTask';

/** The most that one worker repeats after a kill. */
const CHUNK_BYTES = 256 * 1024;

interface FileTransfer {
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

/** Stores one response from `offset`, commits the file if that completes it, and returns its size. */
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
  const partialPath = getPartialPath(file);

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
    if (statusCode === 200) {
      await storage.deleteFileIfPresent(partialPath);
      await commitFile(transfer, temporaryPath);
      return file.size;
    }
    await fileSystem.appendFile(destinationPath, storage.resolvePath(partialPath));
    transfer.onStoredBytes(end);
    if (end === file.size) {
      await commitFile(transfer, partialPath);
    }
    return end;
  } finally {
    await storage.deleteFileIfPresent(temporaryPath);
  }
}

/** Downloads one file, resuming from its partial file. Only a verified file gets the final path. */
export async function transferFile(transfer: FileTransfer): Promise<void> {
  const { storage, file } = transfer;
  const partialPath = getPartialPath(file);
  const partialSize = await storage.fileSystem.getFileSize(storage.resolvePath(partialPath));
  if (partialSize !== null && partialSize >= file.size) {
    return commitFile(transfer, partialPath);
  }
  let offset = partialSize ?? 0;
  do {
    offset = await downloadChunk(transfer, offset);
  } while (offset < file.size);
}
