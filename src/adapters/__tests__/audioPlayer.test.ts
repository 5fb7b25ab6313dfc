import { NativeModules } from 'react-native';
import type { AudioPlayer } from '../../types/adapters';

// Only the native module is mocked: the library's own JavaScript runs.
const nativeSound = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getDirectories: () => ({}),
  setCategory: jest.fn(),
  prepare: jest.fn((path, _key, _options, callback) =>
    process.nextTick(
      callback,
      path === '/pack/lion.mp3' ? null : { message: 'resource not found' },
    ),
  ),
  play: jest.fn(),
  getCurrentTime: jest.fn((_key, callback) => callback(1.5, true)),
  release: jest.fn(),
};
NativeModules.RNSound = nativeSound;
const audioPlayer: AudioPlayer = require('../audioPlayer').audioPlayer;

async function playClip() {
  const clip = await audioPlayer.loadClip('/pack/lion.mp3');
  const onEnd = jest.fn();
  clip.play(onEnd);
  return { clip, onEnd, finishPlayback: nativeSound.play.mock.lastCall[1] };
}

it('selects the category that plays on silent', async () => {
  await playClip();

  expect(nativeSound.setCategory).toHaveBeenCalledWith('Playback', false);
});

it('rejects a file that cannot be loaded', async () => {
  await expect(audioPlayer.loadClip('/pack/missing.mp3')).rejects.toThrow('resource not found');
});

it.each([true, false])('reports the end of playback with isSuccess %s', async isSuccess => {
  const { onEnd, finishPlayback } = await playClip();

  finishPlayback(isSuccess);

  expect(onEnd).toHaveBeenCalledWith(isSuccess);
});

it('ignores a completion event that arrives after release', async () => {
  const { clip, onEnd, finishPlayback } = await playClip();

  clip.release();
  finishPlayback(true);

  expect(nativeSound.release).toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

it('resolves the elapsed time before and after release', async () => {
  const { clip } = await playClip();

  expect(await clip.getElapsedSeconds()).toBe(1.5);
  clip.release();
  expect(await clip.getElapsedSeconds()).toBe(0);
});
