import { createStore } from 'zustand/vanilla';
import type { AudioClip, AudioPlayer } from '../../types/adapters';

const PROGRESS_INTERVAL_MS = 100;

export interface PlaybackState {
  status: 'idle' | 'loading' | 'playing' | 'failed';
  elapsedSec: number;
}

/** The resources of one `playCall`. Its identity tells current callbacks from superseded ones. */
interface Playback {
  clip?: AudioClip;
  progressTimer?: ReturnType<typeof setInterval>;
}

/** Plays one call at a time, once, from its beginning. */
export class CallPlayer {
  readonly store = createStore<PlaybackState>(() => ({ status: 'idle', elapsedSec: 0 }));

  private readonly audioPlayer: AudioPlayer;
  private playback: Playback | null = null;

  constructor(audioPlayer: AudioPlayer) {
    this.audioPlayer = audioPlayer;
  }

  /** Never rejects: a failure sets the status to `failed`. */
  async playCall(path: string): Promise<void> {
    this.resetPlayback('loading');
    const playback: Playback = {};
    this.playback = playback;
    try {
      const clip = await this.audioPlayer.loadClip(path);
      if (this.playback === playback) {
        this.startClip(playback, clip);
      } else {
        clip.release();
      }
    } catch {
      if (this.playback === playback) {
        this.resetPlayback('failed');
      }
    }
  }

  stopCall(): void {
    this.resetPlayback('idle');
  }

  private startClip(playback: Playback, clip: AudioClip): void {
    playback.clip = clip;
    playback.progressTimer = setInterval(async () => {
      const elapsedSec = await clip.getElapsedSeconds();
      if (this.playback === playback) {
        this.store.setState({ elapsedSec });
      }
    }, PROGRESS_INTERVAL_MS);
    this.store.setState({ status: 'playing' });
    clip.play(isSuccess => this.resetPlayback(isSuccess ? 'idle' : 'failed'));
  }

  private resetPlayback(status: PlaybackState['status']): void {
    clearInterval(this.playback?.progressTimer);
    this.playback?.clip?.release();
    this.playback = null;
    this.store.setState({ status, elapsedSec: 0 });
  }
}
