import type { AudioClip, AudioPlayer } from '../../src/types/adapters';

export class FakeClip implements AudioClip {
  state: 'loading' | 'loaded' | 'playing' | 'released' = 'loading';
  elapsedSeconds = 0;
  readonly path: string;
  readonly loaded: Promise<AudioClip>;
  finishLoading!: () => void;
  failLoading!: () => void;

  private onEnd: ((isSuccess: boolean) => void) | null = null;

  constructor(path: string) {
    this.path = path;
    this.loaded = new Promise((resolve, reject) => {
      this.finishLoading = () => {
        this.state = 'loaded';
        resolve(this);
      };
      this.failLoading = () => reject(new Error(`Cannot load ${path}`));
    });
  }

  play(onEnd: (isSuccess: boolean) => void) {
    this.state = 'playing';
    this.onEnd = onEnd;
  }

  endPlayback(isSuccess = true) {
    this.onEnd?.(isSuccess);
  }

  async getElapsedSeconds() {
    return this.elapsedSeconds;
  }

  release() {
    this.state = 'released';
    this.onEnd = null;
  }
}

/** A clip stays loading until the test calls its `finishLoading`. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly clips: FakeClip[] = [];

  loadClip(path: string) {
    const clip = new FakeClip(path);
    this.clips.push(clip);
    return clip.loaded;
  }
}
