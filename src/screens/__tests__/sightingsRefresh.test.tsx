import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildDailySighting,
  FEED_PATH,
  listFeedRequests,
  LOGIN_PAGE_RESPONSE,
  publishFeed,
  stallFeed,
} from '../../../test/dailyFeed';
import type { FakeDevice } from '../../../test/fakeDevice';
import {
  actAndSettle,
  advanceTime,
  createDeviceWithPack,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setAppState,
} from '../../../test/renderApp';
import { launchWithFeed, openSightings } from '../../../test/sightingActions';
import { MINUTE_MS } from '../../utils/parkTime';

async function openSightingsWithStalledFeed() {
  const device = await createDeviceWithPack();
  stallFeed(device.server);
  await launchApp(device);
  await openTab('Sightings');
  return device;
}

async function pullToRefresh() {
  await actAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
}

it('requests the feed at launch', async () => {
  const { server } = await launchWithFeed();

  expect(listFeedRequests(server)).toHaveLength(1);
});

describe.each<[string, (device: FakeDevice) => Promise<void>]>([
  ['a pull', pullToRefresh],
  ['the refresh button', () => pressButton('Refresh sightings')],
  ['opening the tab', () => openTab('Map').then(() => openTab('Sightings'))],
  [
    'returning to the foreground',
    () => setAppState('background').then(() => setAppState('active')),
  ],
  [
    'reconnecting',
    async ({ connectivity }) => {
      await actAndSettle(() => connectivity.setOnline(false));
      await actAndSettle(() => connectivity.setOnline(true));
    },
  ],
])('%s', (_, triggerRefresh) => {
  it('refreshes the list after 10 minutes', async () => {
    const device = await openSightings();
    publishFeed(device.server, [buildDailySighting({ speciesId: 'impala' })]);
    await advanceTime(10 * MINUTE_MS);

    await triggerRefresh(device);

    expect(screen.getByText('Impala')).toBeOnTheScreen();
  });

  it('sends no request within 10 minutes', async () => {
    const device = await openSightings();

    await triggerRefresh(device);

    expect(listFeedRequests(device.server)).toHaveLength(1);
  });
});

it('shows the remaining throttle time briefly, then the age of the last update', async () => {
  await openSightings();
  await advanceTime(3.5 * MINUTE_MS);

  await pressButton('Refresh sightings');
  expect(screen.getByText('Check again in 7 min')).toBeOnTheScreen();
  await advanceTime(4000);
  expect(screen.getByText('Updated 3 min ago')).toBeOnTheScreen();
});

describe('offline banner', () => {
  it.each<[string, (device: FakeDevice) => unknown]>([
    ['no connection', ({ connectivity }) => connectivity.setOnline(false)],
    ['status 500', ({ server }) => server.handlers.set(FEED_PATH, () => ({ status: 500 }))],
    [
      'a Wi-Fi login page',
      ({ server }) => server.handlers.set(FEED_PATH, () => LOGIN_PAGE_RESPONSE),
    ],
    ['a timeout', ({ server }) => stallFeed(server)],
  ])('appears above the cached entries after a restart with %s', async (_, injectFault) => {
    const device = await launchWithFeed();
    await actAndSettle(() => injectFault(device));
    await advanceTime(42 * MINUTE_MS);

    await restartApp(device);
    await openTab('Sightings');
    await advanceTime(10_000);

    expect(screen.getByText('Offline – updated 42 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Lion')).toBeOnTheScreen();
  });

  it('follows the connection while requests are throttled', async () => {
    const { connectivity } = await openSightings();

    await actAndSettle(() => connectivity.setOnline(false));
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    await actAndSettle(() => connectivity.setOnline(true));
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('without entries', () => {
  it('shows the loading state during the first request', async () => {
    await openSightingsWithStalledFeed();

    expect(screen.getByLabelText('Loading sightings')).toBeOnTheScreen();
  });

  it('offers a retry when the first request times out', async () => {
    const { server } = await openSightingsWithStalledFeed();
    await advanceTime(10_000);
    expect(screen.getByText('Connect to get sightings')).toBeOnTheScreen();
    publishFeed(server, [buildDailySighting()]);

    await pressButton('Try again');

    expect(screen.getByText('Lion')).toBeOnTheScreen();
  });

  it('states that none were reported when the feed is empty', async () => {
    await openSightings([]);

    expect(screen.getByText('No sightings reported')).toBeOnTheScreen();
  });

  it('does not state that none were reported while offline', async () => {
    const { connectivity } = await openSightings([]);

    await actAndSettle(() => connectivity.setOnline(false));

    expect(screen.getByText('Connect to get sightings')).toBeOnTheScreen();
  });
});

describe('a pull loads new sightings', () => {
  it('while none are reported', async () => {
    const { server } = await openSightings([]);
    publishFeed(server, [buildDailySighting()]);
    await advanceTime(10 * MINUTE_MS);
    expect(screen.getByText('No sightings reported')).toBeOnTheScreen();

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /Lion/ })).toBeOnTheScreen();
  });

  it('after the server was unreachable', async () => {
    const device = await createDeviceWithPack();
    device.server.isReachable = false;
    await launchApp(device);
    await openTab('Sightings');
    device.server.isReachable = true;
    publishFeed(device.server, [buildDailySighting()]);
    expect(screen.getByText('Connect to get sightings')).toBeOnTheScreen();

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /Lion/ })).toBeOnTheScreen();
  });
});
