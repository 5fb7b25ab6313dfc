import { MANIFEST_PATH } from '../../../../test/fakes/FakeServer';
import {
  buildCompletePack,
  createPackDevice,
  createPendingPromise,
  listDamagedPaths,
  listRequestedPaths,
  overrideManifest,
} from '../../../../test/packFixtures';
import { PackProcess } from '../../../../test/PackProcess';
import { TEST_PHOTO_PATH, type TestSpecies } from '../../../../test/testContent';
import { buildTestPack, padToExpectedCounts, type TestPack } from '../../../../test/testPack';
import type { PackFailure } from '../../../types/pack';
import { EXPECTED_COUNTS } from '../manifest';

let installedPack: TestPack;
let nextPack: TestPack;

beforeAll(async () => {
  installedPack = await buildTestPack();
  nextPack = await buildCompletePack();
});

/** Asserts that the update fails and the installed pack survives. Returns the requested paths. */
async function expectRejectedUpdate(publishedPack: TestPack, reason: PackFailure['reason']) {
  const device = await createPackDevice(publishedPack, installedPack);
  const app = await PackProcess.launchOn(device);
  await app.runDownload();
  expect(app.state.download).toMatchObject({ status: 'failed', failure: { reason } });

  const relaunchedApp = await PackProcess.launchOn(device);
  await relaunchedApp.waitUntilStopped();
  expect(relaunchedApp.state.installed?.manifest).toEqual(installedPack.manifest);
  expect(listDamagedPaths(device, installedPack)).toEqual([]);
  return listRequestedPaths(device);
}

describe('manifest', () => {
  it.each([
    '../veldmark.db',
    'media/../../veldmark.db',
    '/media/photo.jpg',
    'media/..',
    'media\\..\\..\\veldmark.db',
    'media/%2e%2e/veldmark.db',
    'media/photo.jpg\n/../../veldmark.db',
    'temporary/1-1',
  ])('is rejected before any transfer for the path %j', async path => {
    const files = [...nextPack.manifest.files, { ...nextPack.manifest.files.at(-1)!, path }];

    expect(
      await expectRejectedUpdate(overrideManifest(nextPack, { files }), 'invalidPack'),
    ).toEqual([]);
  });

  it.each([{ species: 717 }, { photos: 930 }, { sounds: 0 }])(
    'is rejected before any transfer for the count %j',
    async wrongCount => {
      const pack = overrideManifest(nextPack, { counts: { ...EXPECTED_COUNTS, ...wrongCount } });

      expect(await expectRejectedUpdate(pack, 'invalidPack')).toEqual([]);
    },
  );

  it('asks for an app update if formatVersion is unknown, whatever its other fields', async () => {
    const pack = overrideManifest(nextPack, { formatVersion: 2, files: undefined });

    expect(await expectRejectedUpdate(pack, 'appTooOld')).toEqual([]);
  });

  it('is rejected if it gives an installed path different content', async () => {
    const pack = await buildCompletePack({
      extraFiles: { [TEST_PHOTO_PATH]: Buffer.from('other') },
    });

    expect(await expectRejectedUpdate(pack, 'invalidPack')).toEqual([]);
  });

  it.each([
    ['a captive portal’s page', 'noNetwork', () => ({ status: 200, body: '<html>Sign in</html>' })],
    ['a timeout', 'noNetwork', createPendingPromise],
    ['status 503', 'transferFailed', () => ({ status: 503 })],
  ])('request reports %s as %s', async (_description, reason, handler) => {
    const device = await createPackDevice(nextPack);
    device.server.handlers.set(MANIFEST_PATH, handler);
    const app = await PackProcess.launchOn(device);

    app.manager.checkForUpdate();
    await app.waitUntilStopped();

    expect(app.state.download).toEqual({ status: 'failed', failure: { reason }, progress: null });
  });
});

describe('content database', () => {
  it.each<[string, (species: TestSpecies[]) => TestSpecies[]]>([
    ['717 species', species => species.slice(0, -1)],
    ['930 photos', ([first, ...others]) => [{ ...first, photoCount: 1 }, ...others]],
    ['120 sounds', ([first, ...others]) => [{ ...first, soundPath: 'media/extra.mp3' }, ...others]],
  ])(
    'is rejected with %s although the manifest’s counts are right',
    async (_description, alterSpecies) => {
      const pack = await buildTestPack({ species: alterSpecies(padToExpectedCounts()) });

      expect(await expectRejectedUpdate(pack, 'invalidPack')).not.toEqual([]);
    },
  );

  it('is rejected if it refers to a file that the manifest lacks', async () => {
    const files = nextPack.manifest.files.filter(file => file.path !== TEST_PHOTO_PATH);

    await expectRejectedUpdate(overrideManifest(nextPack, { files }), 'invalidPack');
  });
});
