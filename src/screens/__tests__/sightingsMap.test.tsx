import { fireEvent, screen } from '@testing-library/react-native';
import { buildDailySighting } from '../../../test/dailyFeed';
import { offsetNorth, SATARA, SKUKUZA } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import { emitFix, locateAt, tapFeature, tapMap, tapPlace } from '../../../test/mapActions';
import { actAndSettle, advanceTime, openTab, pressButton } from '../../../test/renderApp';
import { launchWithFeed } from '../../../test/sightingActions';
import { MINUTE_MS } from '../../utils/parkTime';

const SHEET_SUBTITLE = /^2 h ago · 08:00\sS100 near Satara$/;

async function toggleLayerWithoutClosing(name: string) {
  await pressButton('Map layers');
  fireEvent.press(screen.getByRole('switch', { name }));
  await actAndSettle();
}

async function selectSighting() {
  await openTab('Sightings');
  await pressButton(/Lion/);
}

/** Leaves Skukuza in the part of the map that a sheet does not cover. */
async function panToSkukuza({ map }: FakeDevice) {
  await actAndSettle(() => {
    map.props.onUserGesture();
    map.props.onCameraChange({ center: offsetNorth(SKUKUZA, -7000), zoom: 11 });
  });
}

describe('selecting a sighting in the list', () => {
  it('focuses the map on it and opens its sheet', async () => {
    const { map } = await launchWithFeed();

    await selectSighting();

    expect(map.cameraCommands).toMatchObject([
      { center: { lon: expect.closeTo(SATARA.lon) }, zoom: 11 },
    ]);
    expect(screen.getByText(SHEET_SUBTITLE)).toBeOnTheScreen();
  });

  it('switches the sightings layer on', async () => {
    const { map } = await launchWithFeed();
    expect(map.listFeatures('sightings')).toEqual([]);

    await selectSighting();

    expect(map.listFeatures('sightings')).toMatchObject([{ id: 'lion-2' }]);
  });

  it('keeps a panned camera through a fix, a layer toggle, a sheet and a tab change', async () => {
    const device = await launchWithFeed();
    await locateAt(device, SKUKUZA);
    await selectSighting();
    await panToSkukuza(device);
    device.map.cameraCommands.length = 0;

    await emitFix(device, offsetNorth(SKUKUZA, 500));
    await toggleLayerWithoutClosing('Lion prides');
    await tapPlace(device, 'skukuza');
    await advanceTime(MINUTE_MS);
    await openTab('Sightings');
    await openTab('Map');

    expect(screen.getByText('Skukuza')).toBeOnTheScreen();
    expect(device.map.cameraCommands).toEqual([]);
  });

  it('refocuses when the same sighting is selected after a pan', async () => {
    const device = await launchWithFeed();
    await selectSighting();
    const [focusCommand] = device.map.cameraCommands;
    await panToSkukuza(device);

    await selectSighting();

    expect(device.map.cameraCommands).toEqual([focusCommand, focusCommand]);
  });
});

describe('sightings layer', () => {
  it('labels the entries of the last 72 hours with species and age', async () => {
    const { map } = await launchWithFeed([
      buildDailySighting(),
      buildDailySighting({ ageHours: 80 }),
    ]);

    await toggleLayerWithoutClosing('Daily sightings');

    expect(map.listFeatures('sightings')).toMatchObject([{ label: 'Lion\n2 h ago' }]);
  });

  it('opens the sheet of a tapped pin', async () => {
    const device = await launchWithFeed();
    await toggleLayerWithoutClosing('Daily sightings');

    await tapFeature(device, 'sightings', 'lion-2', SATARA);

    expect(screen.getByText(SHEET_SUBTITLE)).toBeOnTheScreen();
  });
});

describe('Nearby', () => {
  it('lists only the sightings within 5 km, with age and distance', async () => {
    const device = await launchWithFeed([
      buildDailySighting(),
      buildDailySighting({ speciesId: 'impala', ...SKUKUZA }),
    ]);

    await tapMap(device, offsetNorth(SATARA, 2600));

    expect(screen.getByRole('button', { name: /Lion/ })).toHaveTextContent(/Seen 2 h ago.*2\.6 km/);
    expect(screen.queryByText('Impala')).toBeNull();
  });

  it('opens the sheet of a listed sighting', async () => {
    const device = await launchWithFeed();
    await tapMap(device, SATARA);

    await pressButton(/Lion/);

    expect(screen.getByText(SHEET_SUBTITLE)).toBeOnTheScreen();
  });
});
