import * as fs from '@dr.pogodin/react-native-fs';
import type { DownloadRequest, DownloadTask, FileSystem } from '../types/adapters';

const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;

function startDownload({
  url,
  destinationPath,
  headers,
  onProgress,
}: DownloadRequest): DownloadTask {
  let jobId: number;
  let isSettled = false;
  const result = new Promise<{ statusCode: number }>((resolve, reject) => {
    const job = fs.downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      // Both platforms decompress transparently, which would invalidate Range offsets.
      headers: { ...headers, 'Accept-Encoding': 'identity' },
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress() {
        if (!isSettled) {
          onProgress();
        }
      },
      // When iOS has resume data it calls this and never settles `job.promise`.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    jobId = job.jobId;
    job.promise.then(({ statusCode }) => resolve({ statusCode }), reject);
  }).finally(() => {
    isSettled = true;
  });
  return { result, cancel: () => fs.stopDownload(jobId) };
}

export const fileSystem: FileSystem = {
  dataDirectory: fs.DocumentDirectoryPath,
  // Android's exclusion is in res/xml/data_extraction_rules.xml.
  createDirectory: path => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  async listDirectory(path) {
    const entries = await fs.readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      size: entry.size,
      isDirectory: entry.isDirectory(),
    }));
  },
  getFileSize: async path => ((await fs.exists(path)) ? (await fs.stat(path)).size : null),
  async moveFile(sourcePath, targetPath) {
    // Android would replace the target.
    if (await fs.exists(targetPath)) {
      throw new Error(`Cannot move ${sourcePath}: targetPath ${targetPath} exists`);
    }
    await fs.moveFile(sourcePath, targetPath);
  },
  async appendFile(sourcePath, targetPath) {
    // Base64 is the native transfer format, so JavaScript converts nothing.
    await fs.appendFile(targetPath, await fs.readFile(sourcePath, 'base64'), 'base64');
  },
  deletePath: fs.unlink,
  hashFile: path => fs.hash(path, 'sha256'),
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  getFileUri: path => `file://${encodeURI(path)}`,
  startDownload,
};
