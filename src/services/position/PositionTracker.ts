import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PositionSource, Unsubscribe } from '../../types/adapters';
import type { Fix, PermissionResult, PositionError, PositionState } from '../../types/position';
import type { Preferences } from '../storage/preferences';

export const FIX_TIMEOUT_MS = 30_000;
export const WATCH_RETRY_INTERVAL_MS = 3000;
const FIX_SAVE_INTERVAL_MS = 30_000;

/** The position state machine. The watch runs between `startTracking` and `stopTracking`. */
export class PositionTracker {
  readonly store: StoreApi<PositionState>;

  private readonly source: PositionSource;
  private readonly preferences: Preferences;
  private lastFix: Fix | null;
  private isTracking = false;
  private isFirstFixOfWatch = true;
  private stopWatch: Unsubscribe | null = null;
  /** Fires when no fix arrives in time or, while services are off, when a retry is due. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(source: PositionSource, preferences: Preferences) {
    const { lastFix, locationPermission } = preferences.store.getState();
    this.source = source;
    this.preferences = preferences;
    this.lastFix = lastFix;
    this.store = createStore<PositionState>(() =>
      locationPermission === 'granted'
        ? { status: 'searching', fix: lastFix }
        : { status: locationPermission ?? 'notAsked', fix: null },
    );
  }

  /** Call when the app enters the foreground. It never prompts. */
  startTracking(): void {
    this.isTracking = true;
    const { status } = this.store.getState();
    if (status === 'current' || status === 'stale' || status === 'noFix') {
      this.showLastFix();
    }
    // A denied watch is started too: it detects a permission granted in the system settings.
    if (status !== 'notAsked') {
      this.restartWatch();
    }
  }

  /** Call when the app enters the background. */
  stopTracking(): void {
    this.isTracking = false;
    this.clearWatch();
    this.preferences.setValue('lastFix', this.lastFix);
  }

  /** Handles a tap on Locate or "Turn on location": prompts, opens the settings or retries. */
  async requestLocation(): Promise<void> {
    const { status } = this.store.getState();
    if (status === 'notAsked' || status === 'denied' || status === 'blocked') {
      // Android also reports a dismissed prompt as blocked, so only a repeated block is certain.
      const permission = await this.requestPermission();
      if (status === 'blocked' && permission === 'blocked') {
        await this.source.openSettings('permissionDenied');
      }
    } else if (status === 'servicesOff') {
      await this.source.openSettings('servicesOff');
    } else if (status === 'stale' || status === 'noFix') {
      // Android reports disabled services only when a watch starts.
      this.showLastFix();
      this.restartWatch();
    }
  }

  private async requestPermission(): Promise<PermissionResult> {
    const permission = await this.source.requestPermission();
    this.savePermission(permission);
    if (permission === 'granted') {
      this.showLastFix();
    } else {
      this.store.setState({ status: permission, fix: null });
    }
    // Android's prompt sends the app to the background; `startTracking` then starts the watch.
    if (this.isTracking) {
      this.restartWatch();
    }
    return permission;
  }

  private restartWatch(): void {
    this.clearWatch();
    const { status } = this.store.getState();
    if (status === 'searching' || status === 'current') {
      this.scheduleTimeout();
    } else {
      // A watch that reports no error within the interval has outlived the earlier error's cause.
      this.setTimer(WATCH_RETRY_INTERVAL_MS, () => {
        this.showLastFix();
        this.scheduleTimeout();
      });
    }
    this.isFirstFixOfWatch = true;
    this.stopWatch = this.source.watchPosition(
      fix => this.handleFix(fix),
      error => this.handleError(error),
    );
  }

  private clearWatch(): void {
    clearTimeout(this.timer);
    this.stopWatch?.();
    this.stopWatch = null;
  }

  private handleFix(reportedFix: Fix): void {
    const now = Date.now();
    // Only a watch's first fix can come from a cache. Later ones take the time of receipt, so that
    // a phone whose clock differs from satellite time does not show them as stale.
    const timestamp = this.isFirstFixOfWatch ? Math.min(reportedFix.timestamp, now) : now;
    const fix = { ...reportedFix, timestamp };
    this.isFirstFixOfWatch = false;
    this.lastFix = fix;
    this.savePermission('granted');
    this.saveFixPeriodically(fix);
    this.showLastFix();
    this.scheduleTimeout();
  }

  private handleError(error: PositionError): void {
    if (error === 'servicesOff') {
      this.store.setState({ status: 'servicesOff', fix: null });
      this.setTimer(WATCH_RETRY_INTERVAL_MS, () => this.restartWatch());
      return;
    }
    const status =
      this.preferences.store.getState().locationPermission === 'blocked' ? 'blocked' : 'denied';
    clearTimeout(this.timer);
    this.savePermission(status);
    this.store.setState({ status, fix: null });
  }

  /** The last fix is current for 30 s. After that it stands in while the watch searches. */
  private showLastFix(): void {
    const fix = this.lastFix;
    const isCurrent = fix !== null && Math.abs(Date.now() - fix.timestamp) < FIX_TIMEOUT_MS;
    this.store.setState(isCurrent ? { status: 'current', fix } : { status: 'searching', fix });
  }

  private scheduleTimeout(): void {
    const { status, fix } = this.store.getState();
    const elapsedMs = status === 'current' ? Date.now() - fix.timestamp : 0;
    this.setTimer(FIX_TIMEOUT_MS - elapsedMs, () =>
      this.store.setState(
        this.lastFix ? { status: 'stale', fix: this.lastFix } : { status: 'noFix', fix: null },
      ),
    );
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private savePermission(permission: PermissionResult): void {
    if (this.preferences.store.getState().locationPermission !== permission) {
      this.preferences.setValue('locationPermission', permission);
    }
  }

  private saveFixPeriodically(fix: Fix): void {
    const savedFix = this.preferences.store.getState().lastFix;
    if (!savedFix || Math.abs(fix.timestamp - savedFix.timestamp) >= FIX_SAVE_INTERVAL_MS) {
      this.preferences.setValue('lastFix', fix);
    }
  }
}
