import type { FakeDevice } from '../../../../test/fakeDevice';
import {
  buildCompletePack,
  corruptBytes,
  createPackDevice,
  getTilesPath,
  listDamagedPaths,
  listRequestedPaths,
  resolvePackPath,
} from '../../../../test/packFixtures';
import { PackProcess } from '../../../../test/PackProcess';
import { TEST_PHOTO_PATH } from '../../../../test/testContent';
import type { TestPack } from '../../../../test/testPack';
import { getContentDatabasePath } from '../manifest';

let pack: TestPack;
let device: FakeDevice;

beforeAll(async () => {
  pack = await buildCompletePack();
});

beforeEach(async () => {
  device = await createPackDevice(pack, pack);
});

describe.each([
  ['tileset', () => getTilesPath(pack)],
  ['content database', () => getContentDatabasePath(pack.manifest)],
])('the %s', (_fileDescription, getPath) => {
  it.each<[string, (path: string, bytes: Uint8Array) => void]>([
    ['missing', path => device.fileSystem.files.delete(path)],
    ['truncated', (path, bytes) => device.fileSystem.writeFile(path, bytes.subarray(1))],
    ['corrupt', (path, bytes) => device.fileSystem.writeFile(path, corruptBytes(bytes))],
  ])('is not used while %s, and is downloaded again alone', async (_damage, damageFile) => {
    damageFile(resolvePackPath(device, getPath()), pack.files.get(getPath())!);

    const app = await PackProcess.launchOn(device);
    expect(app.state).toMatchObject({ installed: null, needsRepair: true });

    await app.waitUntilStopped();
    expect(app.state).toMatchObject({ installed: { manifest: pack.manifest }, needsRepair: false });
    expect(listRequestedPaths(device)).toEqual([getPath()]);
    expect(listDamagedPaths(device, pack)).toEqual([]);
  });
});

it('repairs an unreadable file instead of failing the launch', async () => {
  jest.spyOn(device.fileSystem, 'hashFile').mockRejectedValueOnce(new Error('I/O error'));

  const app = await PackProcess.launchOn(device);
  await app.waitUntilStopped();

  expect(listRequestedPaths(device)).toEqual([getTilesPath(pack)]);
  expect(app.state.needsRepair).toBe(false);
});

it('launches although an unreferenced file cannot be deleted', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.fileSystem.writeFile(resolvePackPath(device, 'media/unused.jpg'), Buffer.from('unused'));
  jest.spyOn(device.fileSystem, 'deletePath').mockRejectedValue(new Error('I/O error'));

  const app = await PackProcess.launchOn(device);

  expect(app.state.installed?.manifest).toEqual(pack.manifest);
  expect(warn).toHaveBeenCalled();
  warn.mockRestore();
});

it('keeps the same pack in use while it restores a missing photo', async () => {
  device.fileSystem.files.delete(resolvePackPath(device, TEST_PHOTO_PATH));

  const app = await PackProcess.launchOn(device);
  const { installed, needsRepair } = app.state;
  await app.waitUntilStopped();

  expect(needsRepair).toBe(true);
  expect(app.state.installed).toBe(installed);
  expect(listDamagedPaths(device, pack)).toEqual([]);
});
