import { AxiosHeaders } from 'axios';
import { posix } from 'node:path';
import type { DownloadRequest, DownloadTask, FileSystem } from '../../src/types/adapters';
import { sumValues } from '../../src/utils/math';
import { hashBytes } from '../testPack';
import type { FakeServer } from './FakeServer';

/** An in-memory disk that fails wherever the native library does. */
export class FakeFileSystem implements FileSystem {
  dataDirectory = '/container/files';
  capacityBytes = 1_000_000_000;
  /** By absolute path. */
  readonly files = new Map<string, Uint8Array>();

  private readonly directories = new Set<string>();
  private readonly server: FakeServer;

  constructor(server: FakeServer) {
    this.server = server;
  }

  writeFile(path: string, bytes: Uint8Array) {
    if (!this.directories.has(posix.dirname(path))) {
      throw new Error(`The directory of ${path} does not exist`);
    }
    if (bytes.length - (this.files.get(path)?.length ?? 0) > this.countFreeBytes()) {
      throw new Error(`No space left for ${path}`);
    }
    this.files.set(path, bytes);
  }

  readFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`${path} does not exist`);
    }
    return bytes;
  }

  /** Moves the app's container, as an app update does on iOS. */
  async moveDataDirectory(targetDirectory: string) {
    for (const path of this.listTree(this.dataDirectory).filter(entry => this.files.has(entry))) {
      const targetPath = path.replace(this.dataDirectory, targetDirectory);
      await this.createDirectory(posix.dirname(targetPath));
      await this.moveFile(path, targetPath);
    }
    await this.deletePath(this.dataDirectory);
    this.dataDirectory = targetDirectory;
  }

  setFreeBytes(byteCount: number) {
    this.capacityBytes = this.countUsedBytes() + byteCount;
  }

  async createDirectory(path: string) {
    for (
      let directory = posix.resolve(path);
      directory !== '/';
      directory = posix.dirname(directory)
    ) {
      this.directories.add(directory);
    }
  }

  async listDirectory(path: string) {
    const directory = posix.resolve(path);
    if (!this.directories.has(directory)) {
      throw new Error(`${path} does not exist`);
    }
    return [...this.directories, ...this.files.keys()]
      .filter(entryPath => posix.dirname(entryPath) === directory)
      .map(entryPath => ({
        name: posix.basename(entryPath),
        size: this.files.get(entryPath)?.length ?? 0,
        isDirectory: this.directories.has(entryPath),
      }));
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async moveFile(sourcePath: string, targetPath: string) {
    if (this.files.has(targetPath)) {
      throw new Error(`${targetPath} exists`);
    }
    const bytes = this.readFile(sourcePath);
    this.files.delete(sourcePath);
    this.writeFile(targetPath, bytes);
  }

  async appendFile(sourcePath: string, targetPath: string) {
    this.writeFile(
      targetPath,
      Buffer.concat([this.files.get(targetPath) ?? Buffer.alloc(0), this.readFile(sourcePath)]),
    );
  }

  async deletePath(path: string) {
    if (!this.files.has(path) && !this.directories.has(path)) {
      throw new Error(`${path} does not exist`);
    }
    for (const entryPath of this.listTree(path)) {
      this.files.delete(entryPath);
      this.directories.delete(entryPath);
    }
  }

  async hashFile(path: string) {
    return hashBytes(this.readFile(path));
  }

  async getFreeBytes() {
    return this.countFreeBytes();
  }

  getFileUri(path: string) {
    return `file://${encodeURI(path)}`;
  }

  /** Cancelling does nothing, as on iOS, so a cancelled download can still write its file. */
  startDownload({ url, destinationPath, headers }: DownloadRequest): DownloadTask {
    const result = this.server
      .handleRequest(url, new AxiosHeaders(headers))
      .then(({ status, body }) => {
        if (status < 300) {
          this.writeFile(destinationPath, Buffer.from(body as Uint8Array));
        }
        return { statusCode: status };
      });
    return { result, cancel() {} };
  }

  /** Returns `rootPath` and the paths of everything below it. */
  private listTree(rootPath: string) {
    return [...this.directories, ...this.files.keys()].filter(path =>
      `${path}/`.startsWith(`${rootPath}/`),
    );
  }

  private countUsedBytes() {
    return sumValues(Array.from(this.files.values(), bytes => bytes.length));
  }

  private countFreeBytes() {
    return Math.max(0, this.capacityBytes - this.countUsedBytes());
  }
}
