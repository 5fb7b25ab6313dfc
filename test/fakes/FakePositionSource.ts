import type { PositionSource } from '../../src/types/adapters';
import type { Fix, PermissionResult, PositionError } from '../../src/types/position';

/** Never times out. Like Android, a watch started while services are off registers nothing. */
export class FakePositionSource implements PositionSource {
  permission: PermissionResult = 'granted';
  areServicesOn = true;
  requestPermission = jest.fn(async () => this.permission);
  openSettings = jest.fn(async (_error: PositionError) => {});

  private watch: { onFix(fix: Fix): void; isRegistered: boolean } | null = null;

  get isWatching() {
    return this.watch !== null;
  }

  watchPosition(onFix: (fix: Fix) => void, onError: (error: PositionError) => void) {
    if (this.watch) {
      throw new Error('A second watch would not start native updates');
    }
    this.watch = { onFix, isRegistered: this.permission === 'granted' && this.areServicesOn };
    if (!this.watch.isRegistered) {
      const error = this.permission === 'granted' ? 'servicesOff' : 'permissionDenied';
      Promise.resolve().then(() => onError(error));
    }
    return () => {
      this.watch = null;
    };
  }

  emitFix(fix: Fix) {
    if (this.watch?.isRegistered) {
      this.watch.onFix(fix);
    }
  }
}
