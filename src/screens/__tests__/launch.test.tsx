import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildSpecies } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import { openSpecies } from '../../../test/guideActions';
import {
  buildCompletePack,
  corruptBytes,
  createPackDevice,
  createPendingPromise,
  getTilesPath,
  listDamagedPaths,
  resolvePackPath,
} from '../../../test/packFixtures';
import { actAndSettle, launchApp, pressButton, restartApp } from '../../../test/renderApp';
import { TEST_PHOTO_PATH } from '../../../test/testContent';
import type { TestPack } from '../../../test/testPack';
import { ChecklistRepository } from '../../services/checklist/ChecklistRepository';
import { getMapDirectory } from '../../services/pack/manifest';
import { savePendingPack } from '../../services/pack/packRecords';
import { openUserDatabase } from '../../services/storage/userDatabase';

let pack: TestPack;
let device: FakeDevice;

beforeAll(async () => {
  pack = await buildCompletePack();
});

beforeEach(async () => {
  device = await createPackDevice(pack, pack);
});

function queryMap() {
  return screen.queryByTestId('park-map');
}

describe('launch screen', () => {
  it('shows while the stored data opens', async () => {
    jest.spyOn(device.sqlite, 'openWritable').mockImplementation(createPendingPromise);

    await launchApp(device);

    expect(screen.getByLabelText('Veldmark is starting')).toBeOnTheScreen();
  });
});

describe('while no request is ever answered, launch opens the map', () => {
  it.each([
    ['an intact pack', async () => {}],
    [
      'a missing photo',
      () => device.fileSystem.deletePath(resolvePackPath(device, TEST_PHOTO_PATH)),
    ],
    [
      'an interrupted update',
      async () =>
        savePendingPack(
          await openUserDatabase(device.sqlite),
          { manifest: { ...pack.manifest, version: 'next' }, state: 'downloading' },
          { bytesDone: 0, bytesTotal: 1 },
        ),
    ],
  ])('with %s', async (_description, prepareDevice) => {
    await prepareDevice();
    jest.spyOn(device.server, 'handleRequest').mockImplementation(createPendingPromise);

    await launchApp(device);

    expect(queryMap()).toBeOnTheScreen();
  });
});

it('loads tiles, glyphs, photos and calls offline after the container path changes', async () => {
  device = await createPackDevice(pack);
  await launchApp(device);
  await pressButton(/^Download/);
  await actAndSettle(() => device.connectivity.setOnline(false));
  await device.fileSystem.moveDataDirectory('/moved/files');

  await restartApp(device);
  const { baseStyle } = device.map.props;
  await openSpecies('Lion');
  await pressButton('Play call');
  await pressButton('Play the call');

  const mapDirectory = `/moved/files/pack/${getMapDirectory(pack.manifest)}`;
  expect(baseStyle.glyphs).toBe(`file://${mapDirectory}/glyphs/{fontstack}/{range}.pbf`);
  expect(Object.values(baseStyle.sources)).toMatchObject([
    { url: `mbtiles://${mapDirectory}/tiles.mbtiles` },
  ]);
  expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri)).toContain(
    `file:///moved/files/pack/${TEST_PHOTO_PATH}`,
  );
  expect(device.audioPlayer.clips[0].path).toBe('/moved/files/pack/media/lion.mp3');
  expect(listDamagedPaths(device, pack)).toEqual([]);
});

it.each([
  ['missing', () => device.fileSystem.deletePath(device.fileSystem.dataDirectory)],
  [
    'damaged',
    async () => {
      const path = resolvePackPath(device, getTilesPath(pack));
      device.fileSystem.writeFile(path, corruptBytes(device.fileSystem.readFile(path)));
    },
  ],
])('repairs a %s pack and leaves the checklist untouched', async (_description, damagePack) => {
  const checklist = new ChecklistRepository(await openUserDatabase(device.sqlite));
  await checklist.addEntry({
    species: buildSpecies(),
    count: 3,
    seenAt: Date.now(),
    position: null,
    notes: 'At the dam',
  });
  const [expectedEntry] = await checklist.listEntries(0, 10);
  await damagePack();
  device.connectivity.setOnline(false);

  await launchApp(device);
  expect(screen.getByText('Connect once to repair the park data')).toBeOnTheScreen();
  expect(queryMap()).toBeNull();

  await actAndSettle(() => device.connectivity.setOnline(true));
  expect(queryMap()).toBeOnTheScreen();
  expect(await checklist.listEntries(0, 10)).toEqual([expectedEntry]);
});

it('offers Restart after a database error, and then opens the stored pack', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.sqlite.failingPattern = /content_packs/;
  await launchApp(device);
  consoleError.mockRestore();

  device.sqlite.failingPattern = null;
  await pressButton('Restart');

  expect(queryMap()).toBeOnTheScreen();
});
