import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../test/fakeDevice';
import { MANIFEST_PATH } from '../../../test/fakes/FakeServer';
import {
  ALL_RETRIES_MS,
  buildCompletePack,
  createPackDevice,
  createPendingPromise,
  disconnectAtOffset,
  generateBytes,
  interceptFromOffset,
  listRequestedPaths,
  MEBIBYTE,
  overrideManifest,
} from '../../../test/packFixtures';
import {
  actAndSettle,
  advanceTime,
  launchApp,
  pressButton,
  setAppState,
} from '../../../test/renderApp';
import type { TestPack } from '../../../test/testPack';

const NO_NETWORK_MESSAGE = 'Connect once to download the park data';

let pack: TestPack;
let device: FakeDevice;

beforeAll(async () => {
  pack = await buildCompletePack({ tiles: generateBytes('tiles', 4 * MEBIBYTE) });
});

beforeEach(async () => {
  device = await createPackDevice(pack);
});

async function startDownload() {
  await launchApp(device);
  await pressButton(/^Download/);
  await advanceTime(ALL_RETRIES_MS);
}

function expectMap() {
  expect(screen.getByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
}

it('checks for the pack on opening', async () => {
  device.server.handlers.set(MANIFEST_PATH, createPendingPromise);

  await launchApp(device);

  expect(screen.getByRole('button', { name: 'Checking…' })).toBeBusy();
});

it('shows both sizes and waits for the visitor', async () => {
  await launchApp(device);

  expect(screen.getByText('5 MB')).toBeOnTheScreen();
  expect(screen.getByText('1 MB')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download 6 MB' })).toBeEnabled();
  expect(listRequestedPaths(device)).toEqual([]);
});

it('shows the progress and the time left', async () => {
  interceptFromOffset(device, MEBIBYTE, createPendingPromise);

  await startDownload();

  expect(screen.getByRole('progressbar', { name: 'Park map' })).toHaveAccessibilityValue({
    now: 25,
  });
  expect(screen.getByLabelText('Field guide downloaded')).toBeOnTheScreen();
  expect(screen.getByText('Less than a minute left')).toBeOnTheScreen();
});

it('opens the map after Pause and Resume', async () => {
  interceptFromOffset(device, MEBIBYTE, createPendingPromise);
  await startDownload();

  await pressButton('Pause');
  device.server.packFileHandler = null;
  await pressButton('Resume');

  expectMap();
});

it('shows that it is verifying', async () => {
  jest.spyOn(device.sqlite, 'openReadOnly').mockImplementation(createPendingPromise);

  await startDownload();

  expect(screen.getByRole('button', { name: 'Finishing…' })).toBeBusy();
});

describe('a first launch without a network', () => {
  beforeEach(async () => {
    device.connectivity.setOnline(false);
    await launchApp(device);
  });

  it('asks the visitor to connect', () => {
    expect(screen.getByText(NO_NETWORK_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['Retry', () => pressButton('Retry')],
    ['reconnecting', () => actAndSettle(() => device.connectivity.setOnline(true))],
  ])('offers the download, without starting it, after %s', async (_trigger, triggerRetry) => {
    device.server.isReachable = true;

    await triggerRetry();

    expect(screen.getByRole('button', { name: /^Download/ })).toBeEnabled();
    expect(listRequestedPaths(device)).toEqual([]);
  });
});

it('continues an interrupted download on reconnecting', async () => {
  disconnectAtOffset(device, MEBIBYTE);
  await startDownload();
  expect(screen.getByText(NO_NETWORK_MESSAGE)).toBeOnTheScreen();

  await actAndSettle(() => device.connectivity.setOnline(true));

  expectMap();
});

it('says how much space to free, and continues on returning to the foreground', async () => {
  device.fileSystem.setFreeBytes(10_000_000);
  await startDownload();
  expect(screen.getByText('Free 25 MB to continue')).toBeOnTheScreen();

  await setAppState('background');
  device.fileSystem.capacityBytes += 25_000_000;
  await setAppState('active');

  expectMap();
});

it('offers Retry after a server fault', async () => {
  interceptFromOffset(device, MEBIBYTE, () => ({ status: 503 }));
  await startDownload();
  expect(screen.getByText('The download stopped')).toBeOnTheScreen();

  device.server.packFileHandler = null;
  await pressButton('Retry');

  expectMap();
});

it('stays paused on reconnecting', async () => {
  interceptFromOffset(device, MEBIBYTE, createPendingPromise);
  await startDownload();
  await pressButton('Pause');

  await actAndSettle(() => device.connectivity.setOnline(false));
  await actAndSettle(() => device.connectivity.setOnline(true));

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it.each([
  ['Update Veldmark first', { formatVersion: 2 }],
  ['The new park data is faulty', { files: [] }],
])('shows "%s" for a manifest with %j', async (expectedTitle, overrides) => {
  device.server.publishPack(overrideManifest(pack, overrides));

  await launchApp(device);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
