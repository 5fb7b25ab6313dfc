import { screen } from '@testing-library/react-native';
import { buildSpecies } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import { openSpecies } from '../../../test/guideActions';
import {
  actAndSettle,
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
} from '../../../test/renderApp';

const SPECIES = [
  {
    ...buildSpecies({ commonName: 'Lion' }),
    soundPath: 'media/lion.mp3',
    text: { similarSpeciesIds: ['hyena'] },
  },
  { ...buildSpecies({ commonName: 'Hyena' }), soundPath: 'media/hyena.mp3' },
];

let device: FakeDevice;

beforeEach(async () => {
  device = await renderApp({ species: SPECIES });
  await openSpecies('Lion');
});

async function requestFirstCall() {
  await pressButton('Play call');
  await pressButton('Play the call');
  return device.audioPlayer.clips[0];
}

async function startFirstCall() {
  const clip = await requestFirstCall();
  await actAndSettle(clip.finishLoading);
  return clip;
}

it('plays nothing and asks again after the notice is declined', async () => {
  await pressButton('Play call');
  await pressButton('Not now');

  await pressButton('Play call');

  expect(screen.getByText('Calls disturb wildlife')).toBeOnTheScreen();
  expect(device.audioPlayer.clips).toEqual([]);
});

it('does not repeat an accepted notice after a restart', async () => {
  await startFirstCall();
  await restartApp(device);
  await openSpecies('Hyena');

  await pressButton('Play call');

  expect(device.audioPlayer.clips).toHaveLength(2);
});

it('shows the progress and the remaining time', async () => {
  const clip = await startFirstCall();

  clip.elapsedSeconds = 2;
  await advanceTime(200);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  expect(screen.getByText('0:06')).toBeOnTheScreen();
});

it.each(['Stop call', 'Back', 'Add to checklist', /^Hyena,/])(
  'stops on pressing %s',
  async name => {
    const clip = await startFirstCall();

    await pressButton(name);

    expect(clip.state).toBe('released');
  },
);

it('stops in the background and does not resume', async () => {
  await startFirstCall();

  await setAppState('background');
  await setAppState('active');

  expect(device.audioPlayer.clips).toMatchObject([{ state: 'released' }]);
  expect(screen.getByRole('button', { name: 'Play call' })).toBeOnTheScreen();
});

it("plays only the hyena's call when the lion's finishes loading last", async () => {
  const lionClip = await requestFirstCall();
  await pressButton('Back');
  await openSpecies('Hyena');
  await pressButton('Play call');

  await actAndSettle(device.audioPlayer.clips[1].finishLoading);
  await actAndSettle(lionClip.finishLoading);

  expect(device.audioPlayer.clips).toMatchObject([
    { path: expect.stringContaining('lion.mp3'), state: 'released' },
    { path: expect.stringContaining('hyena.mp3'), state: 'playing' },
  ]);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

it('reports a failed load and plays on retry', async () => {
  const clip = await requestFirstCall();
  await actAndSettle(clip.failLoading);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be played/);

  await pressButton('Try again');
  await actAndSettle(device.audioPlayer.clips[1].finishLoading);

  expect(device.audioPlayer.clips[1].state).toBe('playing');
  expect(screen.queryByRole('alert')).toBeNull();
});
