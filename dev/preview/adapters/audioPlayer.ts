import type { AudioPlayer } from '../../../src/types/adapters';
import type { DeviceDisk } from './deviceDisk';

/** Each loaded clip is an audio element in the document, where tests can inspect it. */
export function createPreviewAudioPlayer(disk: DeviceDisk): AudioPlayer {
  return {
    async loadClip(path) {
      const audio = new Audio(URL.createObjectURL(await disk.readFile(path)));
      await new Promise((resolve, reject) => {
        audio.oncanplaythrough = resolve;
        audio.onerror = () => reject(new Error(`Cannot decode ${path}`));
      });
      document.body.append(audio);
      return {
        play(onEnd) {
          audio.onended = () => onEnd(true);
          audio.play().catch(() => audio.isConnected && onEnd(false));
        },
        getElapsedSeconds: async () => audio.currentTime,
        release() {
          audio.pause();
          audio.remove();
          URL.revokeObjectURL(audio.src);
        },
      };
    },
  };
}
