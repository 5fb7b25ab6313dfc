import { FakeAudioPlayer } from '../../../../test/fakes/FakeAudioPlayer';
import { CallPlayer } from '../CallPlayer';

let audioPlayer: FakeAudioPlayer;
let player: CallPlayer;

beforeEach(() => {
  audioPlayer = new FakeAudioPlayer();
  player = new CallPlayer(audioPlayer);
});

function requestCall(path = 'lion.mp3') {
  const request = player.playCall(path);
  return { request, clip: audioPlayer.clips.at(-1)! };
}

async function startCall(path?: string) {
  const { request, clip } = requestCall(path);
  clip.finishLoading();
  await request;
  return clip;
}

it('reports the elapsed time while playing', async () => {
  const clip = await startCall();

  clip.elapsedSeconds = 3;
  await jest.advanceTimersByTimeAsync(200);

  expect(player.store.getState()).toEqual({ status: 'playing', elapsedSec: 3 });
});

it('releases the clip and its timer at the end instead of looping', async () => {
  const clip = await startCall();

  clip.endPlayback();

  expect(clip.state).toBe('released');
  expect(jest.getTimerCount()).toBe(0);
  expect(player.store.getState().status).toBe('idle');
});

it('releases the playing clip when another is requested', async () => {
  const clip = await startCall();

  requestCall('hyena.mp3');

  expect(clip.state).toBe('released');
});

it('releases a superseded clip that loads last', async () => {
  const { request, clip } = requestCall();
  await startCall('hyena.mp3');

  clip.finishLoading();
  await request;

  expect(audioPlayer.clips.map(({ state }) => state)).toEqual(['released', 'playing']);
});

it('ignores the load failure of a superseded clip', async () => {
  const { request, clip } = requestCall();
  await startCall('hyena.mp3');

  clip.failLoading();
  await request;

  expect(player.store.getState().status).toBe('playing');
});

it('ignores an elapsed time that arrives after stopCall', async () => {
  const clip = await startCall();
  clip.elapsedSeconds = 3;
  jest.advanceTimersToNextTimer();

  player.stopCall();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.store.getState()).toEqual({ status: 'idle', elapsedSec: 0 });
});

it('reports a playback error and releases the clip', async () => {
  const clip = await startCall();

  clip.endPlayback(false);

  expect(player.store.getState().status).toBe('failed');
  expect(clip.state).toBe('released');
});
