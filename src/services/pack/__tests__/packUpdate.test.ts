import {
  buildCompletePack,
  createPackDevice,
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
import { DEFAULT_CONTENT } from '../../../../test/testContent';
import type { TestPack } from '../../../../test/testPack';
import { FREE_SPACE_MARGIN_BYTES } from '../downloadFiles';
import { getContentDatabasePath, getMapDirectory } from '../manifest';

const TILES_SIZE = 5 * MEBIBYTE;

let installedPack: TestPack;
let nextPack: TestPack;

beforeAll(async () => {
  installedPack = await buildCompletePack({ extraFiles: { 'media/old.jpg': Buffer.from('old') } });
  nextPack = await buildCompletePack({ tiles: generateBytes('next', TILES_SIZE) });
});

async function launchWithUpdate(publishedPack = nextPack) {
  const device = await createPackDevice(publishedPack, installedPack);
  return { device, app: await PackProcess.launchOn(device) };
}

it('transfers no photo, sound or tile when one species’ text changes', async () => {
  const [impala, lion] = DEFAULT_CONTENT.species;
  const pack = await buildCompletePack({
    species: [impala, { ...lion, text: { feeding: 'Zebra.' } }],
  });
  const { device, app } = await launchWithUpdate(pack);

  await app.runDownload();

  expect(listRequestedPaths(device)).toEqual([getContentDatabasePath(pack.manifest)]);
  expect(app.state.installed?.manifest).toEqual(pack.manifest);
});

it('offers an update with the size of the changed files only', async () => {
  const { device, app } = await launchWithUpdate();

  await app.manager.checkForUpdate();

  expect(app.state.download).toEqual({
    status: 'available',
    progress: {
      map: { bytesDone: 0, bytesTotal: TILES_SIZE },
      content: { bytesDone: 0, bytesTotal: 0 },
    },
  });
  expect(listRequestedPaths(device)).toEqual([]);
});

it('continues with the newest pack if the server withdraws the one being downloaded', async () => {
  const newestPack = await buildCompletePack({ tiles: Buffer.from('newest') });
  const { device, app } = await launchWithUpdate();
  interceptFromOffset(device, MEBIBYTE, () => {
    device.server.publishPack(newestPack);
    return { status: 404 };
  });

  await app.runDownload();

  expect(app.state.installed?.manifest).toEqual(newestPack.manifest);
  expect(listStoredPaths(device)).not.toContain(`${getTilesPath(nextPack)}.part`);
});

it('keeps the installed pack if the activating write fails', async () => {
  const { device, app } = await launchWithUpdate();
  device.sqlite.failingPattern = /DELETE FROM content_packs/;

  await app.runDownload();

  expect(app.state).toMatchObject({
    installed: { manifest: installedPack.manifest },
    download: { status: 'failed' },
  });
});

describe('unreferenced files', () => {
  it('remain until the next launch, since the map may have them open', async () => {
    const { device, app } = await launchWithUpdate();

    await app.runDownload();

    expect(app.state.installed?.manifest).toEqual(nextPack.manifest);
    expect(listDamagedPaths(device, installedPack)).toEqual([]);
  });

  it('are deleted at the next launch, with their directories', async () => {
    const { device, app } = await launchWithUpdate();
    await app.runDownload();

    await PackProcess.launchOn(device);

    const mapEntries = await device.fileSystem.listDirectory(resolvePackPath(device, 'map'));
    expect(listStoredPaths(device)).toEqual(listPackPaths(nextPack));
    expect(mapEntries.map(({ name }) => `map/${name}`)).toEqual([
      getMapDirectory(nextPack.manifest),
    ]);
  });
});

describe('an update that fails at 80% on a nearly full phone', () => {
  const FREE_BYTES = 1000;

  /** The disk fills during a transfer, which leaves a truncated temporary file. */
  async function runFailingUpdate() {
    const { device, app } = await launchWithUpdate();
    interceptFromOffset(device, 0.8 * TILES_SIZE, () => {
      device.server.packFileHandler = null;
      device.fileSystem.setFreeBytes(FREE_BYTES);
      return { status: 206, body: Buffer.alloc(FREE_BYTES) };
    });
    await app.runDownload();
    return { device, app };
  }

  const MISSING_BYTES = 0.2 * TILES_SIZE + FREE_SPACE_MARGIN_BYTES - FREE_BYTES;

  it('keeps the installed pack', async () => {
    const { device, app } = await runFailingUpdate();

    expect(app.state.installed?.manifest).toEqual(installedPack.manifest);
    expect(listDamagedPaths(device, installedPack)).toEqual([]);
  });

  it('asks for space for the remaining bytes only', async () => {
    const { app } = await runFailingUpdate();

    expect(app.state.download).toMatchObject({
      failure: { reason: 'lowStorage', missingBytes: MISSING_BYTES },
    });
  });

  it('leaves no temporary file', async () => {
    const { device } = await runFailingUpdate();

    expect(listStoredPaths(device).filter(path => path.startsWith('temporary/'))).toEqual([]);
  });

  it('completes once exactly the requested space is free', async () => {
    const { device, app } = await runFailingUpdate();

    device.fileSystem.capacityBytes += MISSING_BYTES;
    await app.runDownload();

    expect(app.state.installed?.manifest).toEqual(nextPack.manifest);
  });
});
