import { screen } from '@testing-library/react-native';
import { LOGIN_PAGE_RESPONSE } from '../../../test/dailyFeed';
import { buildPlace, buildSpecies, SATARA, SKUKUZA } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import type { FakeResponse } from '../../../test/fakes/FakeServer';
import { openSpecies } from '../../../test/guideActions';
import { buildObservation } from '../../../test/observations';
import { createPendingPromise } from '../../../test/packFixtures';
import { actAndSettle, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { MAX_ONLINE_OBSERVATION_COUNT } from '../../services/api/observations';

const OBSERVATIONS_PATH = '/observations';
const BUNDLED_RECORD = buildObservation({ id: 'bundled', observedOn: '2014-08-15' });
const ONLINE_RECORD = buildObservation({ id: 'online', observedOn: '2026-09-27', ...SKUKUZA });
const PAGE_RESPONSE = {
  status: 200,
  body: { items: [ONLINE_RECORD, BUNDLED_RECORD], nextCursor: 'next-page' },
};

async function openLionPage(
  response: FakeResponse | Promise<FakeResponse>,
  observations = [BUNDLED_RECORD],
) {
  const device = await renderApp({
    observations,
    places: [
      buildPlace({ name: 'Satara', ...SATARA }),
      buildPlace({ name: 'Orpen Gate', type: 'gate' }),
    ],
  });
  device.server.handlers.set(OBSERVATIONS_PATH, () => response);
  await openSpecies('Lion');
  return device;
}

function listRequests({ server }: FakeDevice) {
  return server.requests.filter(request => request.path === OBSERVATIONS_PATH);
}

describe('bundled records', () => {
  it.each<[string, FakeResponse | Promise<FakeResponse>]>([
    ['is pending', createPendingPromise()],
    ['returns status 500', { status: 500 }],
    ['returns a Wi-Fi login page', LOGIN_PAGE_RESPONSE],
  ])('are drawn and counted when the request %s', async (_, response) => {
    const { map } = await openLionPage(response);

    expect(map.listFeatures('observations')).toEqual([{ id: 'bundled' }]);
    expect(screen.getByText('1 record · 2014')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('draws rest camps and no other places', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE);

    expect(map.listFeatures('places')).toMatchObject([{ name: 'Satara' }]);
  });

  it('states the accuracy and credits the records and the map', async () => {
    await openLionPage(PAGE_RESPONSE);

    expect(screen.getByText(/Positions are approximate/)).toBeOnTheScreen();
    expect(screen.getByText(/Records: inaturalist/)).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('shows the attribution of the credit that covers a record’s source', async () => {
    await openLionPage(createPendingPromise(), [buildObservation({ source: 'patrols' })]);

    expect(screen.getByText('Records: Park rangers')).toBeOnTheScreen();
  });

  it('is not interactive', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE);

    expect(map.props.isInteractive).toBe(false);
  });
});

describe('online additions', () => {
  it('are merged by id', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE);

    expect(map.listFeatures('observations')).toEqual([{ id: 'bundled' }, { id: 'online' }]);
    expect(screen.getByText('2 records · 2014–2026')).toBeOnTheScreen();
    expect(screen.getByText(/Includes 1 found online/)).toBeOnTheScreen();
  });

  it('are limited to one page, which the full screen reuses', async () => {
    const device = await openLionPage(PAGE_RESPONSE);

    await pressButton('See all records');

    expect(listRequests(device).map(request => String(request.query))).toEqual([
      `speciesId=lion&limit=${MAX_ONLINE_OBSERVATION_COUNT}`,
    ]);
  });

  it('are drawn for a species without bundled records', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE, []);

    expect(map.listFeatures('observations')).toHaveLength(2);
  });

  it('are absent offline after a restart', async () => {
    const device = await openLionPage(PAGE_RESPONSE);
    await actAndSettle(() => device.connectivity.setOnline(false));

    await restartApp(device);
    await openSpecies('Lion');

    expect(device.map.listFeatures('observations')).toEqual([{ id: 'bundled' }]);
  });

  it('arrive on reconnecting and are brought into view', async () => {
    const { map, server, connectivity } = await openLionPage({ status: 503 });
    await actAndSettle(() => connectivity.setOnline(false));
    server.handlers.set(OBSERVATIONS_PATH, () => PAGE_RESPONSE);

    await actAndSettle(() => connectivity.setOnline(true));

    expect(map.cameraCommands.at(-1)?.center.lon).toBeCloseTo((SATARA.lon + SKUKUZA.lon) / 2);
  });
});

describe('without a map', () => {
  it('states that there are no records', async () => {
    await openLionPage({ status: 200, body: { items: [], nextCursor: null } }, []);

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See all records' })).toBeNull();
  });

  it('explains a location-sensitive species and sends no request', async () => {
    const device = await renderApp({
      species: [buildSpecies({ commonName: 'White Rhinoceros', isLocationSensitive: true })],
    });

    await openSpecies('White Rhinoceros');

    expect(screen.getByText('Locations withheld')).toBeOnTheScreen();
    expect(listRequests(device)).toEqual([]);
  });
});

describe('full screen', () => {
  it('draws the same records on an interactive map', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE);

    await pressButton('See all records');

    expect(map.props.isInteractive).toBe(true);
    expect(map.listFeatures('observations')).toHaveLength(2);
  });

  it('zooms with the buttons', async () => {
    const { map } = await openLionPage(PAGE_RESPONSE);
    await pressButton('See all records');

    await pressButton('Zoom in');

    expect(map.cameraCommands.at(-1)?.zoom).toBe(map.props.initialCamera.zoom + 1);
  });

  it('returns to the species page with Back', async () => {
    await openLionPage(PAGE_RESPONSE);
    await pressButton('See all records');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'See all records' })).toBeOnTheScreen();
  });
});
