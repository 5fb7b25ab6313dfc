import type { FileSystem } from '../../types/adapters';
import type { PackFile } from '../../types/api';

const TEMPORARY_DIRECTORY = 'temporary';

/** Sizes in bytes, by path relative to the pack directory. */
export type FileSizes = Map<string, number>;

/** Path of the downloaded prefix of `file`. Its size is the resume offset. */
export function getPartialPath(file: PackFile): string {
  return `${file.path}.part`;
}

/** The pack directory. Callers keep relative paths, because app updates can move the directory. */
export class PackStorage {
  readonly fileSystem: FileSystem;
  private temporaryFileCount = 0;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
  }

  resolvePath(relativePath: string): string {
    return `${this.fileSystem.dataDirectory}/pack/${relativePath}`;
  }

  getFileUri(relativePath: string): string {
    return this.fileSystem.getFileUri(this.resolvePath(relativePath));
  }

  /** Returns an unused relative path, so that an abandoned download cannot overwrite a later one. */
  createTemporaryPath(): string {
    this.temporaryFileCount += 1;
    return `${TEMPORARY_DIRECTORY}/${Date.now()}-${this.temporaryFileCount}`;
  }

  async createDirectories(files: readonly PackFile[]): Promise<void> {
    const directories = new Set(files.map(file => file.path.slice(0, file.path.lastIndexOf('/'))));
    for (const directory of [TEMPORARY_DIRECTORY, ...directories]) {
      await this.fileSystem.createDirectory(this.resolvePath(directory));
    }
  }

  async listFileSizes(): Promise<FileSizes> {
    await this.fileSystem.createDirectory(this.resolvePath(''));
    const sizes: FileSizes = new Map();
    const directories = [''];
    for (const directory of directories) {
      for (const entry of await this.fileSystem.listDirectory(this.resolvePath(directory))) {
        if (entry.isDirectory) {
          directories.push(`${directory}${entry.name}/`);
        } else {
          sizes.set(`${directory}${entry.name}`, entry.size);
        }
      }
    }
    return sizes;
  }

  async deleteFileIfPresent(relativePath: string): Promise<void> {
    const path = this.resolvePath(relativePath);
    if ((await this.fileSystem.getFileSize(path)) !== null) {
      await this.fileSystem.deletePath(path);
    }
  }

  /** Deletes everything but `keptFiles` and their partial files. Returns the remaining sizes. */
  async deleteOtherFiles(keptFiles: readonly PackFile[]): Promise<FileSizes> {
    const keptPaths = new Set(keptFiles.flatMap(file => [file.path, getPartialPath(file)]));
    const sizes = await this.listFileSizes();
    const otherPaths = [...sizes.keys()].filter(path => !keptPaths.has(path));
    for (const path of otherPaths) {
      await this.deleteUnusedPath(path);
      sizes.delete(path);
    }
    if (otherPaths.length > 0) {
      await this.deleteEmptyDirectories('');
    }
    return sizes;
  }

  /** Never rejects: an unused path only wastes space, and must not prevent a launch. */
  private deleteUnusedPath(relativePath: string): Promise<void> {
    return this.fileSystem
      .deletePath(this.resolvePath(relativePath))
      .catch(error => console.warn(`Cannot delete unused pack path ${relativePath}`, error));
  }

  /** Deletes the empty directories below `directory`, and returns its remaining entry count. */
  private async deleteEmptyDirectories(directory: string): Promise<number> {
    const entries = await this.fileSystem.listDirectory(this.resolvePath(directory));
    let entryCount = entries.length;
    for (const { name } of entries.filter(entry => entry.isDirectory)) {
      if ((await this.deleteEmptyDirectories(`${directory}${name}/`)) === 0) {
        await this.deleteUnusedPath(`${directory}${name}`);
        entryCount -= 1;
      }
    }
    return entryCount;
  }
}
