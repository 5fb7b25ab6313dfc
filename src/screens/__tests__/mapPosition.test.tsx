import { screen } from '@testing-library/react-native';
import {
  buildFieldNote,
  buildFix,
  JOHANNESBURG,
  offsetNorth,
  SATARA,
  SKUKUZA,
} from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import { emitFix, locateAt, tapPlace } from '../../../test/mapActions';
import {
  actAndSettle,
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
} from '../../../test/renderApp';
import { colors } from '../../theme';
import { MINUTE_MS } from '../../utils/parkTime';

function findPositionPart(device: FakeDevice, part: string) {
  return device.map.listFeatures('position').find(feature => feature.part === part);
}

describe('locate button', () => {
  it('asks for no permission at launch', async () => {
    const { positionSource } = await renderApp();

    expect(positionSource.requestPermission).not.toHaveBeenCalled();
    expect(positionSource.isWatching).toBe(false);
  });

  it('shows that it is searching until a fix arrives', async () => {
    await renderApp();

    await pressButton('Locate me');

    expect(screen.getByRole('button', { name: 'Finding your position' })).toBeBusy();
  });

  it('centres the dot on the position', async () => {
    const device = await renderApp();

    await locateAt(device, SATARA);

    expect(device.map.cameraCommands.at(-1)?.center).toEqual(SATARA);
    expect(findPositionPart(device, 'dot')?.color).toBe(colors.positionMarker);
  });

  it('follows later fixes', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);

    await emitFix(device, offsetNorth(SKUKUZA, 100));

    expect(device.map.cameraCommands.at(-1)?.center).toEqual(offsetNorth(SKUKUZA, 100));
  });

  it('keeps the zoom that the visitor chooses while following', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await pressButton('Zoom out');

    await emitFix(device, offsetNorth(SKUKUZA, 100));

    expect(device.map.cameraCommands.map(command => command.zoom)).toEqual([11, 10, 10]);
  });

  it('pauses following while a sheet is open and resumes when it closes', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await pressButton('What’s near me');

    await emitFix(device, SATARA);
    expect(device.map.cameraCommands.at(-1)?.center).not.toEqual(SATARA);
    await pressButton('Close');
    expect(device.map.cameraCommands.at(-1)?.center).toEqual(SATARA);
  });

  it('warns about an approximate position', async () => {
    const device = await renderApp();

    await locateAt(device, { accuracyM: 3000 });

    expect(screen.getByText('Your position may be 3.0 km out')).toBeOnTheScreen();
  });

  it('stops following when the visitor pans', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);

    await actAndSettle(device.map.props.onUserGesture);
    await emitFix(device, SATARA);

    expect(device.map.cameraCommands.at(-1)?.center).toEqual(SKUKUZA);
    expect(screen.getByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
  });
});

describe('direction of travel', () => {
  it('shows while driving', async () => {
    const device = await renderApp();

    await locateAt(device, { headingDeg: 90, speedMps: 10 });

    expect(findPositionPart(device, 'heading')?.headingDeg).toBe(90);
  });

  it('is hidden while parked', async () => {
    const device = await renderApp();

    await locateAt(device, { headingDeg: 0, speedMps: 0 });

    expect(findPositionPart(device, 'heading')).toBeUndefined();
  });
});

describe('outside the park', () => {
  it('says so and leaves the camera on the park', async () => {
    const device = await renderApp();

    await locateAt(device, JOHANNESBURG);

    expect(screen.getByText('You are outside the park map')).toBeOnTheScreen();
    expect(device.map.cameraCommands).toEqual([]);
  });

  it('clears the message on entering the park', async () => {
    const device = await renderApp();
    await locateAt(device, JOHANNESBURG);

    await emitFix(device, SKUKUZA);

    expect(screen.queryByText('You are outside the park map')).toBeNull();
  });
});

describe('when fixes stop without an error', () => {
  it('greys the dot after 30 seconds', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);

    await advanceTime(30_000);

    expect(findPositionPart(device, 'dot')?.color).toBe(colors.positionMarkerStale);
  });

  it('labels the distance with an increasing age', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await tapPlace(device, 'satara');

    await advanceTime(4.5 * MINUTE_MS);
    expect(screen.getByText('From your last position, 4 min ago')).toBeOnTheScreen();
    await advanceTime(6 * MINUTE_MS);
    expect(screen.getByText('From your last position, 10 min ago')).toBeOnTheScreen();
  });

  it('clears the label on a fresh fix', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await advanceTime(10.5 * MINUTE_MS);
    expect(screen.getByText('Last position 10 min ago')).toBeOnTheScreen();

    await emitFix(device, SKUKUZA);

    expect(screen.queryByText(/^Last position/)).toBeNull();
  });

  it('says that there is no signal if there never was a fix', async () => {
    await renderApp();
    await pressButton('Locate me');

    await advanceTime(30_000);

    expect(screen.getByText('No GPS signal yet')).toBeOnTheScreen();
  });

  it('withdraws the field note for the old position', async () => {
    const device = await renderApp({ fieldNotes: [buildFieldNote({ title: 'Sycamore figs' })] });
    await locateAt(device, SKUKUZA);
    expect(screen.getByText('Sycamore figs')).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(screen.queryByText('Sycamore figs')).toBeNull();
  });
});

describe('across launches', () => {
  it('measures from the last fix of the previous launch', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);
    await advanceTime(125 * MINUTE_MS);

    await restartApp(device);
    await tapPlace(device, 'satara');

    expect(screen.getByText('69.8 km')).toBeOnTheScreen();
    expect(screen.getByText('From your last position, 2 h ago')).toBeOnTheScreen();
  });

  it('opens the map on the last fix', async () => {
    const device = await renderApp();
    await locateAt(device, SATARA);
    device.map.cameraCommands.length = 0;

    await restartApp(device);

    expect(device.map.cameraCommands.at(-1)?.center).toEqual(SATARA);
  });

  it('stops the GPS in the background and restarts it in the foreground', async () => {
    const device = await renderApp();
    await locateAt(device, SKUKUZA);

    await setAppState('background');
    expect(device.positionSource.isWatching).toBe(false);
    await setAppState('active');
    expect(device.positionSource.isWatching).toBe(true);
  });
});

describe('with location off', () => {
  it('offers "Turn on location" instead of a distance when permission is denied', async () => {
    const device = await renderApp();
    device.positionSource.permission = 'denied';
    await pressButton('Locate me');

    await tapPlace(device, 'satara');

    expect(screen.getByText('Turn on location')).toBeOnTheScreen();
    expect(screen.queryByText(/\d km$/)).toBeNull();
  });

  it('shows the distance without a restart once services are switched on', async () => {
    const device = await renderApp();
    device.positionSource.areServicesOn = false;
    await pressButton('Locate me');
    await tapPlace(device, 'satara');
    expect(screen.getByText('Turn on location')).toBeOnTheScreen();

    device.positionSource.areServicesOn = true;
    await advanceTime(3000);
    await actAndSettle(() => device.positionSource.emitFix(buildFix(SKUKUZA)));

    expect(screen.getByText('69.8 km')).toBeOnTheScreen();
  });

  it('asks for permission from the place sheet', async () => {
    const device = await renderApp();
    await tapPlace(device, 'satara');

    await pressButton(/Turn on location/);
    await emitFix(device, SKUKUZA);

    expect(screen.getByText('north, in a straight line')).toBeOnTheScreen();
  });
});
