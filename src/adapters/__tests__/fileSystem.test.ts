import * as fs from '@dr.pogodin/react-native-fs';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fileSystem } from '../fileSystem';

// Like Android's implementation, `moveFile` replaces its target.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const {
    existsSync,
    promises,
    readdirSync,
    readFileSync: readBytes,
    statSync,
  } = require('node:fs');
  return {
    appendFile: promises.appendFile,
    readFile: promises.readFile,
    moveFile: promises.rename,
    stat: promises.stat,
    exists: async (path: string) => existsSync(path),
    readDir: async (path: string) =>
      readdirSync(path).map((name: string) => Object.assign(statSync(`${path}/${name}`), { name })),
    hash: async (path: string, algorithm: string) =>
      require('node:crypto').createHash(algorithm).update(readBytes(path)).digest('hex'),
    mkdir: jest.fn(path => promises.mkdir(path, { recursive: true })),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
});

describe('files', () => {
  let directory: string;
  let sourcePath: string;
  let targetPath: string;

  beforeEach(() => {
    directory = mkdtempSync(`${tmpdir()}/veldmark-`);
    sourcePath = `${directory}/source`;
    targetPath = `${directory}/target`;
    writeFileSync(sourcePath, 'abc');
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('excludes a new directory from iCloud backups', async () => {
    await fileSystem.createDirectory(targetPath);

    expect(fs.mkdir).toHaveBeenCalledWith(targetPath, { NSURLIsExcludedFromBackupKey: true });
  });

  it('lists files and directories', async () => {
    await fileSystem.createDirectory(targetPath);

    expect(await fileSystem.listDirectory(directory)).toMatchObject([
      { name: 'source', size: 3, isDirectory: false },
      { name: 'target', isDirectory: true },
    ]);
  });

  it('returns a null size only for a missing file', async () => {
    expect(await fileSystem.getFileSize(sourcePath)).toBe(3);
    expect(await fileSystem.getFileSize(targetPath)).toBeNull();
  });

  it('refuses to move a file over another', async () => {
    writeFileSync(targetPath, 'existing');

    await expect(fileSystem.moveFile(sourcePath, targetPath)).rejects.toThrow('exists');
  });

  it('appends bytes that are not valid UTF-8', async () => {
    writeFileSync(sourcePath, 'ff00', 'hex');

    await fileSystem.appendFile(sourcePath, targetPath);
    await fileSystem.appendFile(sourcePath, targetPath);

    expect(readFileSync(targetPath, 'hex')).toBe('ff00ff00');
  });

  it('hashes with SHA-256', async () => {
    expect(await fileSystem.hashFile(sourcePath)).toMatch(/^ba7816bf8f01cfea/);
  });

  it('percent-encodes file URIs', () => {
    expect(fileSystem.getFileUri('/app data/a.jpg')).toBe('file:///app%20data/a.jpg');
  });
});

describe('downloads', () => {
  const JOB_ID = 7;
  const PROGRESS_EVENT = { jobId: JOB_ID, contentLength: 10, bytesWritten: 5 };

  function startDownload(promise: Promise<unknown> = new Promise(() => {})) {
    const downloadFile = fs.downloadFile as jest.Mock;
    downloadFile.mockReturnValue({ jobId: JOB_ID, promise });
    const onProgress = jest.fn();
    const task = fileSystem.startDownload({
      url: 'https://api.example.org/a',
      destinationPath: '/pack/a',
      headers: { Range: 'bytes=0-9' },
      onProgress,
    });
    return { task, onProgress, options: downloadFile.mock.lastCall[0] };
  }

  it('requests unencoded, uncached bytes', () => {
    expect(startDownload().options).toMatchObject({
      fromUrl: 'https://api.example.org/a',
      toFile: '/pack/a',
      headers: { Range: 'bytes=0-9', 'Accept-Encoding': 'identity' },
      cacheable: false,
    });
  });

  it('resolves to the status code of an HTTP error', async () => {
    const { task } = startDownload(Promise.resolve({ jobId: JOB_ID, statusCode: 404 }));

    expect(await task.result).toEqual({ statusCode: 404 });
  });

  it('rejects when the library does', async () => {
    const { task } = startDownload(Promise.reject(new Error('Connection reset')));

    await expect(task.result).rejects.toThrow('Connection reset');
  });

  it('rejects when iOS reports resume data and never settles', async () => {
    const { task, options } = startDownload();

    options.resumable({ jobId: JOB_ID });

    await expect(task.result).rejects.toThrow('interrupted');
  });

  it('reports progress only until the download settles', async () => {
    const { task, options, onProgress } = startDownload(Promise.resolve({ statusCode: 200 }));

    options.progress(PROGRESS_EVENT);
    await task.result;
    options.progress(PROGRESS_EVENT);

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('stops the native job on cancel', () => {
    startDownload().task.cancel();

    expect(fs.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });
});
