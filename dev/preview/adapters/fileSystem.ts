import type { DirectoryEntry, DownloadRequest, FileSystem } from '../../../src/types/adapters';
import { simulator } from '../simulator';
import type { DeviceDisk } from './deviceDisk';

export function createPreviewFileSystem(disk: DeviceDisk): FileSystem {
  async function downloadFile(
    { url, destinationPath, headers }: DownloadRequest,
    signal: AbortSignal,
  ): Promise<{ statusCode: number }> {
    if (simulator.getState().isAirplaneMode) {
      throw new Error(`Cannot reach ${url} in airplane mode`);
    }
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    await disk.writeFile(destinationPath, await response.blob());
    return { statusCode: response.status };
  }

  return {
    dataDirectory: '/device/files',
    // Directories exist only as prefixes of file paths.
    createDirectory: async () => {},
    async listDirectory(path) {
      const prefix = path.replace(/\/?$/, '/');
      const entries = new Map<string, DirectoryEntry>();
      for (const [filePath, size] of disk.sizes) {
        if (filePath.startsWith(prefix)) {
          const [name, ...rest] = filePath.slice(prefix.length).split('/');
          entries.set(name, { name, size, isDirectory: rest.length > 0 });
        }
      }
      return [...entries.values()];
    },
    getFileSize: async path => disk.sizes.get(path) ?? null,
    async moveFile(sourcePath, targetPath) {
      if (disk.sizes.has(targetPath)) {
        throw new Error(`${targetPath} exists`);
      }
      await disk.writeFile(targetPath, await disk.readFile(sourcePath));
      await disk.deleteFile(sourcePath);
    },
    async appendFile(sourcePath, targetPath) {
      const existingParts = disk.sizes.has(targetPath) ? [await disk.readFile(targetPath)] : [];
      await disk.writeFile(
        targetPath,
        new Blob([...existingParts, await disk.readFile(sourcePath)]),
      );
    },
    deletePath: disk.deleteFile,
    async hashFile(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await disk.readFile(path)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    getFreeBytes: async () => simulator.getState().freeBytes,
    getFileUri: path => `${window.location.origin}${path}`,
    startDownload(request) {
      const controller = new AbortController();
      return { result: downloadFile(request, controller.signal), cancel: () => controller.abort() };
    },
  };
}
