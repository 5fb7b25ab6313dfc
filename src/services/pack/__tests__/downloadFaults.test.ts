import type { FakeDevice } from '../../../../test/fakeDevice';
import { type FakeResponse, getByteRange, MANIFEST_PATH } from '../../../../test/fakes/FakeServer';
import {
  buildCompletePack,
  corruptBytes,
  createPackDevice,
  createPendingPromise,
  disconnectAtOffset,
  generateBytes,
  getTilesPath,
  interceptFromOffset,
  listDamagedPaths,
  listPackPaths,
  listRequestedPaths,
  listStoredPaths,
  MEBIBYTE,
  resolvePackPath,
} from '../../../../test/packFixtures';
import { PackProcess } from '../../../../test/PackProcess';
import type { TestPack } from '../../../../test/testPack';
import { getContentDatabasePath } from '../manifest';
import { STALL_TIMEOUT_MS } from '../runDownloadTask';

const FAULT_OFFSET = MEBIBYTE;

let pack: TestPack;
let device: FakeDevice;
let app: PackProcess;

beforeAll(async () => {
  pack = await buildCompletePack({ tiles: generateBytes('tiles', 2 * MEBIBYTE) });
});

beforeEach(async () => {
  device = await createPackDevice(pack);
  app = await PackProcess.launchOn(device);
});

async function relaunchApp() {
  app.killNow();
  device.server.requests.length = 0;
  device.server.packFileHandler = null;
  app = await PackProcess.launchOn(device);
}

/** Returns an array that receives a function to answer each stalled request. */
async function startStalledDownload() {
  const responders: ((response: FakeResponse) => void)[] = [];
  interceptFromOffset(device, FAULT_OFFSET, () => new Promise(resolve => responders.push(resolve)));
  app.manager.startDownload();
  await jest.advanceTimersByTimeAsync(1000);
  return responders;
}

function expectInstalled(expectedPack: TestPack) {
  expect(app.state.installed?.manifest).toEqual(expectedPack.manifest);
  expect(listDamagedPaths(device, expectedPack)).toEqual([]);
}

describe('a lost connection', () => {
  it('resumes at the saved offset after a kill 12 MiB into a 20 MiB tileset', async () => {
    const largePack = await buildCompletePack({ tiles: generateBytes('large', 20 * MEBIBYTE) });
    device.server.publishPack(largePack);
    disconnectAtOffset(device, 12 * MEBIBYTE);
    await app.runDownload();

    device.connectivity.setOnline(true);
    await relaunchApp();
    await app.waitUntilStopped();

    expect(listRequestedPaths(device)).toEqual([getTilesPath(largePack)]);
    expect(getByteRange(device.server.packFileRequests[0])?.start).toBe(12 * MEBIBYTE);
    expectInstalled(largePack);
  });

  it('is reported as noNetwork', async () => {
    disconnectAtOffset(device, FAULT_OFFSET);

    await app.runDownload();

    expect(app.state.download).toMatchObject({ failure: { reason: 'noNetwork' } });
  });

  it('keeps its progress through a launch without a network', async () => {
    disconnectAtOffset(device, FAULT_OFFSET);
    await app.runDownload();

    await relaunchApp();
    await app.waitUntilStopped();

    expect(app.state.download).toMatchObject({
      status: 'failed',
      progress: { map: { bytesDone: FAULT_OFFSET } },
    });
  });

  it('is retried if the connection returns just before the failure is reported', async () => {
    device.connectivity.setOnline(false);
    device.server.httpClient.interceptors.response.use(null, error => {
      device.connectivity.setOnline(true);
      app.manager.retryIfInterrupted();
      throw error;
    });

    app.manager.checkForUpdate();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.state.download.status).toBe('available');
  });
});

describe('a native download that never settles', () => {
  it('times out, is attempted three times and then fails', async () => {
    const responders = await startStalledDownload();

    await app.waitUntilStopped();

    expect(responders).toHaveLength(3);
    expect(app.state.download).toMatchObject({ failure: { reason: 'transferFailed' } });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not delay Pause or the following Resume', async () => {
    await startStalledDownload();

    app.manager.pauseDownload();
    expect(app.state.download.status).toBe('paused');

    device.server.packFileHandler = null;
    await app.manager.startDownload();
    expectInstalled(pack);
  });

  it('changes nothing with a late result', async () => {
    const [respondLate] = await startStalledDownload();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1000);
    const expectedState = app.state;

    respondLate({ status: 200, body: Buffer.alloc(2 * MEBIBYTE) });
    await jest.advanceTimersByTimeAsync(1000);

    const partialPath = resolvePackPath(device, `${getTilesPath(pack)}.part`);
    expect(app.state).toEqual(expectedState);
    expect(await device.fileSystem.getFileSize(partialPath)).toBe(FAULT_OFFSET);
  });
});

describe('Pause', () => {
  it('lasts through a relaunch', async () => {
    await startStalledDownload();
    app.manager.pauseDownload();
    await jest.advanceTimersByTimeAsync(0);

    await relaunchApp();

    expect(app.state.download).toMatchObject({
      status: 'paused',
      progress: { map: { bytesDone: FAULT_OFFSET } },
    });
    expect(device.server.requests).toEqual([]);
  });

  describe('during a stalled manifest request', () => {
    beforeEach(async () => {
      await startStalledDownload();
      device.server.handlers.set(MANIFEST_PATH, createPendingPromise);
      await relaunchApp();
      await jest.advanceTimersByTimeAsync(0);
      app.manager.pauseDownload();
      await jest.advanceTimersByTimeAsync(0);
      device.server.handlers.clear();
    });

    it('lasts through a relaunch', async () => {
      await relaunchApp();

      expect(app.state.download.status).toBe('paused');
    });

    it('does not delay Resume', async () => {
      app.manager.startDownload();
      await jest.advanceTimersByTimeAsync(0);

      expectInstalled(pack);
    });
  });
});

it('installs from a server that ignores Range after honouring it', async () => {
  await startStalledDownload();
  device.server.isRangeSupported = false;

  await relaunchApp();
  await app.waitUntilStopped();

  expectInstalled(pack);
  expect(listStoredPaths(device)).toEqual(listPackPaths(pack));
});

it('does not activate a content database that was damaged after its download', async () => {
  await startStalledDownload();
  const path = resolvePackPath(device, getContentDatabasePath(pack.manifest));
  device.fileSystem.writeFile(path, corruptBytes(device.fileSystem.readFile(path)));

  await relaunchApp();
  await app.waitUntilStopped();
  expect(app.state.installed).toBeNull();

  await app.runDownload();
  expectInstalled(pack);
});

it('reports low storage when not even a directory can be created', async () => {
  device.fileSystem.setFreeBytes(0);
  jest.spyOn(device.fileSystem, 'createDirectory').mockImplementation(async path => {
    if (path !== resolvePackPath(device, '')) {
      throw new Error(`No space left for ${path}`);
    }
  });

  await app.runDownload();

  expect(app.state.download).toMatchObject({ failure: { reason: 'lowStorage' } });
});

it('keeps downloading when an update check is requested', async () => {
  await startStalledDownload();

  app.manager.checkForUpdate();
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.state.download.status).toBe('downloading');
});
