import { screen } from '@testing-library/react-native';
import { openAbout } from '../../../test/aboutActions';
import { buildSpecies } from '../../../test/factories';
import { openSpecies } from '../../../test/guideActions';
import {
  ALL_RETRIES_MS,
  buildCompletePack,
  createPackDevice,
  createPendingPromise,
  disconnectAtOffset,
  generateBytes,
  interceptFromOffset,
  listDamagedPaths,
  MEBIBYTE,
  overrideManifest,
  resolvePackPath,
} from '../../../test/packFixtures';
import { actAndSettle, advanceTime, launchApp, pressButton } from '../../../test/renderApp';
import { TEST_PHOTO_PATH } from '../../../test/testContent';
import { buildTestPack, type TestPack } from '../../../test/testPack';

let installedPack: TestPack;
let nextPack: TestPack;

beforeAll(async () => {
  installedPack = await buildTestPack();
  nextPack = await buildCompletePack({ tiles: generateBytes('tiles', 2 * MEBIBYTE) });
});

async function renderAbout(publishedPack = installedPack, initialPack = installedPack) {
  const device = await createPackDevice(publishedPack, initialPack);
  await launchApp(device);
  await openAbout();
  return device;
}

async function startUpdate() {
  await pressButton('Check for update');
  await pressButton('Update now');
  await advanceTime(ALL_RETRIES_MS);
}

function expectVersion({ manifest }: TestPack) {
  expect(screen.getByText(manifest.version.slice(0, 8))).toBeOnTheScreen();
}

it('shows the pack’s version, date and size', async () => {
  await renderAbout();

  expectVersion(installedPack);
  expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
  expect(screen.getByText('2 MB')).toBeOnTheScreen();
});

it('says who wrote the text and where the checklist is kept', async () => {
  await renderAbout();

  expect(
    screen.getByText(/written by an AI model and has not been reviewed by an expert/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your checklist stays on this phone')).toBeOnTheScreen();
});

it('credits the pack’s sources and the work in the app', async () => {
  await renderAbout();

  for (const credit of [
    '© OpenStreetMap contributors',
    'MapLibre',
    'Fraunces',
    'Inter',
    'Material Design Icons',
    'game-icons.net',
    'CC BY 3.0',
  ]) {
    expect(screen.getByText(credit)).toBeOnTheScreen();
  }
});

it.each([true, false])(
  'shows the sample notice only for a sample pack: isSample %s',
  async isSample => {
    await renderAbout(installedPack, overrideManifest(installedPack, { isSample }));

    expect(screen.queryByText('Sample data, not for navigation') !== null).toBe(isSample);
  },
);

describe('Check for update', () => {
  it('reports that the pack is up to date', async () => {
    await renderAbout();

    await pressButton('Check for update');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('reports an update with its size', async () => {
    await renderAbout(nextPack);

    await pressButton('Check for update');

    expect(screen.getByText('Update available')).toBeOnTheScreen();
    expect(screen.getByText(/^4 MB/)).toBeOnTheScreen();
  });

  it('reports that the app is too old', async () => {
    await renderAbout(overrideManifest(nextPack, { formatVersion: 2 }));

    await pressButton('Check for update');

    expect(screen.getByText('Update Veldmark first')).toBeOnTheScreen();
  });

  it('reports that there is no connection', async () => {
    const device = await renderAbout();
    device.server.isReachable = false;

    await pressButton('Check for update');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('an update', () => {
  it('can be paused and resumed, and ends on the new version', async () => {
    const device = await renderAbout(nextPack);
    interceptFromOffset(device, MEBIBYTE, createPendingPromise);
    await startUpdate();

    await pressButton('Pause');
    expect(screen.getByText('2 of 4 MB')).toBeOnTheScreen();
    expectVersion(installedPack);

    device.server.packFileHandler = null;
    await pressButton('Resume');
    expectVersion(nextPack);
  });

  it('leaves the installed guide in use while it runs', async () => {
    const device = await renderAbout(nextPack);
    interceptFromOffset(device, MEBIBYTE, createPendingPromise);
    await startUpdate();

    await pressButton('Back');
    await openSpecies('Lion');

    expect(screen.getByText('Lion feeding.')).toBeOnTheScreen();
  });

  it('keeps the installed version when it fails', async () => {
    const device = await renderAbout(nextPack);
    interceptFromOffset(device, MEBIBYTE, () => ({ status: 503 }));

    await startUpdate();

    expect(screen.getByText('The update stopped')).toBeOnTheScreen();
    expectVersion(installedPack);
  });

  it('continues on reconnecting', async () => {
    const device = await renderAbout(nextPack);
    disconnectAtOffset(device, MEBIBYTE);
    await startUpdate();

    await actAndSettle(() => device.connectivity.setOnline(true));

    expectVersion(nextPack);
  });

  it('continues on reconnecting while About is closed', async () => {
    const device = await renderAbout(nextPack);
    disconnectAtOffset(device, MEBIBYTE);
    await startUpdate();
    await pressButton('Back');

    await actAndSettle(() => device.connectivity.setOnline(true));

    expect(listDamagedPaths(device, nextPack)).toEqual([]);
  });

  it('replaces the open page of a species that it removes with a notice', async () => {
    const packWithoutLion = await buildCompletePack({
      species: [buildSpecies({ commonName: 'Impala' })],
    });
    const device = await renderAbout(packWithoutLion);
    disconnectAtOffset(device, 0);
    await startUpdate();
    await pressButton('Back');
    await openSpecies('Lion');

    await actAndSettle(() => device.connectivity.setOnline(true));

    expect(screen.getByText('No longer in the guide')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});

it('explains a repair that is waiting for a connection', async () => {
  const device = await createPackDevice(installedPack, installedPack);
  await device.fileSystem.deletePath(resolvePackPath(device, TEST_PHOTO_PATH));
  device.connectivity.setOnline(false);

  await launchApp(device);
  await openAbout();

  expect(screen.getByText('Connect once to repair the park data')).toBeOnTheScreen();
  expect(screen.getByText(/^Some photos or calls are missing/)).toBeOnTheScreen();
});
