import Sound from 'react-native-sound';
import type { AudioClip, AudioPlayer } from '../types/adapters';

function wrapSound(sound: Sound): AudioClip {
  return {
    play(onEnd) {
      // A completion event can already be queued when the sound is released.
      sound.play(isSuccess => sound.isLoaded() && onEnd(isSuccess));
    },
    // A released sound never calls back.
    getElapsedSeconds: async () =>
      sound.isLoaded() ? new Promise<number>(resolve => sound.getCurrentTime(resolve)) : 0,
    release() {
      sound.release();
    },
  };
}

export const audioPlayer: AudioPlayer = {
  loadClip: path =>
    new Promise((resolve, reject) => {
      // The Playback category ignores the iOS silent switch.
      Sound.setCategory('Playback', false);
      // Without the empty base path, the library prepends the callback's source text to `path`.
      const sound: Sound = new Sound(path, '', error => {
        if (error) {
          reject(new Error(`Cannot load audio file ${path}: ${JSON.stringify(error)}`));
        } else {
          resolve(wrapSound(sound));
        }
      });
    }),
};
