import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPlace,
  buildRoad,
  buildRoadSegment,
  JOHANNESBURG,
  SATARA,
  SKUKUZA,
} from '../../../test/factories';
import { emitFix, locateAt, toggleLayer } from '../../../test/mapActions';
import { actAndSettle, pressButton, renderApp, restartApp } from '../../../test/renderApp';

async function searchMap(query: string) {
  await pressButton('Search places and roads');
  await actAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

describe('layers', () => {
  it('hides historical sites separately from other places', async () => {
    const device = await renderApp({
      places: [buildPlace({ name: 'Masorini', type: 'historical' }), buildPlace()],
    });

    await toggleLayer('Historical sites');

    expect(device.map.listFeatures('places').map(place => place.id)).toEqual(['skukuza']);
  });

  it('keeps the choices after a restart', async () => {
    const device = await renderApp();
    await toggleLayer('Road statistics');

    await restartApp(device);
    await pressButton('Map layers');

    expect(screen.getByRole('switch', { name: 'Road statistics' })).toBeChecked();
  });

  it('changes without reloading the style', async () => {
    const device = await renderApp();
    const { baseStyle } = device.map.props;

    await toggleLayer('Road statistics');

    expect(device.map.props.baseStyle).toBe(baseStyle);
  });
});

describe('search', () => {
  it('focuses the map on a place and opens its sheet', async () => {
    const device = await renderApp();
    await searchMap('sat');

    await pressButton(/Satara/);

    expect(screen.getByRole('heading', { name: 'Satara' })).toBeOnTheScreen();
    expect(device.map.cameraCommands).toMatchObject([
      { center: { lon: expect.closeTo(SATARA.lon) }, zoom: 11 },
    ]);
  });

  it('lists the places with a facility nearest first, as the visitor drives', async () => {
    const listResults = () => screen.getAllByRole('button', { name: /Rest camp/ });
    const device = await renderApp({
      places: [
        buildPlace({ name: 'Satara', ...SATARA, facilities: ['fuel'] }),
        buildPlace({ name: 'Skukuza', ...SKUKUZA, facilities: ['fuel'] }),
      ],
    });
    await locateAt(device, SATARA);
    await searchMap('petrol');

    await emitFix(device, SKUKUZA);

    expect(listResults()[0]).toHaveTextContent(/Skukuza.*0\.0 km/);
    expect(listResults()[1]).toHaveTextContent(/Satara.*69\.8 km/);
  });

  it('sums the statistics of a whole road', async () => {
    await renderApp({
      roads: [buildRoad()],
      roadSegments: [buildRoadSegment(), buildRoadSegment({ id: 2, kmIndex: 9 })],
    });
    await searchMap('s100');

    await pressButton(/S100/);

    expect(screen.getByLabelText('Lion: 132')).toBeOnTheScreen();
  });
});

describe('gate countdown', () => {
  beforeEach(() => jest.setSystemTime(Date.parse('2027-01-08T17:10:00+02:00')));

  it('shows in the last two hours', async () => {
    await renderApp();

    expect(screen.getByText('Gates close 18:30 · 1 h 20 min left')).toBeOnTheScreen();
  });

  it('is hidden outside the park', async () => {
    const device = await renderApp();

    await locateAt(device, JOHANNESBURG);

    expect(screen.queryByText(/^Gates close/)).toBeNull();
  });
});
