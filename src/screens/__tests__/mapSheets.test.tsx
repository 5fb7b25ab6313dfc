import { screen } from '@testing-library/react-native';
import {
  buildFieldNote,
  buildPlace,
  buildPride,
  buildRoad,
  buildRoadSegment,
  offsetNorth,
  SATARA,
  SKUKUZA,
} from '../../../test/factories';
import { pressHardwareBack } from '../../../test/hardwareBack';
import {
  emitFix,
  locateAt,
  tapFeature,
  tapMap,
  tapPlace,
  toggleLayer,
} from '../../../test/mapActions';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { buildFeature } from '../../services/map/overlays/features';

describe('place sheet', () => {
  it('updates the distance as the visitor moves', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await tapPlace(device, 'satara');

    await emitFix(device, offsetNorth(SATARA, 1500));

    expect(screen.getByText('1.5 km')).toBeOnTheScreen();
    expect(screen.getByText('south, in a straight line')).toBeOnTheScreen();
  });

  it('shows the name meaning with its language and source', async () => {
    const place = buildPlace({
      nameMeaning: 'He who sweeps clean.',
      nameLanguage: 'Tsonga',
      nameSource: 'https://www.example.org/names',
    });
    const device = await renderApp({ places: [place] });

    await tapPlace(device, place.id);

    expect(screen.getByText('He who sweeps clean.')).toBeOnTheScreen();
    expect(screen.getByText('Tsonga · Source: example.org')).toBeOnTheScreen();
  });

  it('shows the field notes that name or cover the place', async () => {
    const device = await renderApp({
      fieldNotes: [
        buildFieldNote({ title: 'Covering note', ...offsetNorth(SKUKUZA, 900) }),
        buildFieldNote({ title: 'Distant note', ...offsetNorth(SKUKUZA, 1100) }),
        buildFieldNote({ title: 'Naming note', ...SATARA, placeId: 'skukuza' }),
      ],
    });

    await tapPlace(device, 'skukuza');

    expect(screen.getAllByText(/^\w+ note$/).map(title => title.props.children)).toEqual([
      'Naming note',
      'Covering note',
    ]);
  });

  it("shows today's gate times on a camp", async () => {
    const device = await renderApp();

    await tapPlace(device, 'skukuza');

    expect(screen.getByText('Gate today 04:30–18:30')).toBeOnTheScreen();
  });
});

describe('Nearby sheet', () => {
  it('lists places and notes within 5 km, nearest first', async () => {
    const spot = offsetNorth(SKUKUZA, 2000);
    const device = await renderApp({
      fieldNotes: [4900, 5100, 500].map(distanceM =>
        buildFieldNote({ title: `Note ${distanceM}`, ...offsetNorth(spot, distanceM) }),
      ),
    });

    await tapMap(device, spot);

    expect(screen.getAllByText(/^\d\.\d km$/).map(distance => distance.props.children)).toEqual([
      '0.5 km',
      '2.0 km',
      '4.9 km',
    ]);
  });

  it("opens at the visitor's position", async () => {
    const device = await renderApp();
    await locateAt(device, offsetNorth(SATARA, 3400));

    await pressButton('What’s near me');

    expect(screen.getByRole('button', { name: /Satara/ })).toHaveTextContent(/3\.4 km/);
  });

  it('names the vegetation at the spot', async () => {
    const device = await renderApp();

    await tapMap(device, SKUKUZA);

    expect(screen.getByText('Sabie thorn thickets')).toBeOnTheScreen();
  });

  it('offers the nearest place when nothing is within 5 km', async () => {
    const device = await renderApp();

    await tapMap(device, offsetNorth(SATARA, 12_000));

    expect(screen.getByText('Nothing marked within 5 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Satara/ })).toHaveTextContent(/12\.0 km/);
  });

  it.each([
    ['the Back button', () => pressButton('Back')],
    ["Android's Back", pressHardwareBack],
  ])('returns from a row to the list with %s', async (_, goBack) => {
    const device = await renderApp();
    await tapMap(device, offsetNorth(SKUKUZA, 2000));
    await pressButton(/Skukuza/);
    expect(screen.getByRole('heading', { name: 'Skukuza' })).toBeOnTheScreen();

    await goBack();

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });
});

describe("Android's Back", () => {
  it('closes a sheet', async () => {
    const device = await renderApp();
    await tapPlace(device, 'skukuza');

    await pressHardwareBack();
    await advanceTime(1000);

    expect(screen.queryByTestId('map-sheet')).toBeNull();
  });

  it("leaves the map's sheet open while another tab shows", async () => {
    const device = await renderApp();
    await tapPlace(device, 'skukuza');
    await openTab('Guide');

    await pressHardwareBack();
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Skukuza' })).toBeOnTheScreen();
  });
});

it('shows the five counts of a road segment since 2013', async () => {
  const segment = buildRoadSegment();
  const device = await renderApp({ roads: [buildRoad()], roadSegments: [segment] });

  await tapMap(device, SATARA, [buildFeature(segment.geometry, { id: segment.id, bin: 4 })]);

  expect(screen.getByRole('heading', { name: 'S100 · kilometre 8' })).toBeOnTheScreen();
  expect(screen.getByText('81 reported sightings since 2013')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: \d+$/).map(row => row.props['aria-label'])).toEqual([
    'Lion: 66',
    'Leopard: 4',
    'Cheetah: 9',
    'Buffalo: 2',
    'Wild dog: 0',
  ]);
});

describe('pride sheet', () => {
  async function openPrideSheet() {
    const pride = buildPride();
    const device = await renderApp({ prides: [pride] });
    await toggleLayer('Lion prides');
    await tapFeature(device, 'prides', pride.id, offsetNorth(SATARA, 3000));
  }

  it('says that the outline is approximate', async () => {
    await openPrideSheet();

    expect(screen.getByText(/The outline is approximate/)).toBeOnTheScreen();
  });

  it('links to Nearby at the tapped point', async () => {
    await openPrideSheet();

    await pressButton('What’s nearby');

    expect(screen.getByRole('button', { name: /Satara/ })).toHaveTextContent(/3\.0 km/);
  });
});
