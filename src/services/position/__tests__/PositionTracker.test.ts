import { buildFix, SATARA } from '../../../../test/factories';
import { createFakeDevice } from '../../../../test/fakeDevice';
import { HOUR_MS } from '../../../utils/parkTime';
import { loadPreferences } from '../../storage/preferences';
import { openUserDatabase } from '../../storage/userDatabase';
import { FIX_TIMEOUT_MS, PositionTracker, WATCH_RETRY_INTERVAL_MS } from '../PositionTracker';

async function launchTracker(device = createFakeDevice()) {
  const source = device.positionSource;
  const tracker = new PositionTracker(
    source,
    await loadPreferences(await openUserDatabase(device.sqlite)),
  );
  tracker.startTracking();

  async function requestLocation() {
    await tracker.requestLocation();
    await jest.advanceTimersByTimeAsync(0);
  }

  async function returnToForeground() {
    tracker.stopTracking();
    tracker.startTracking();
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    device,
    source,
    tracker,
    requestLocation,
    returnToForeground,
    getState: tracker.store.getState,
  };
}

describe('permission', () => {
  it('prompts again after a denial', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    source.permission = 'denied';
    await requestLocation();

    source.permission = 'granted';
    await requestLocation();

    expect(source.requestPermission).toHaveBeenCalledTimes(2);
    expect(getState().status).toBe('searching');
  });

  it('opens the settings on a second request while blocked', async () => {
    const { source, requestLocation } = await launchTracker();
    source.permission = 'blocked';
    await requestLocation();

    await requestLocation();

    expect(source.openSettings.mock.calls).toEqual([['permissionDenied']]);
  });

  it('prompts again after a dismissed prompt that was reported as blocked', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    source.permission = 'blocked';
    await requestLocation();

    source.permission = 'granted';
    await requestLocation();

    expect(getState().status).toBe('searching');
    expect(source.openSettings).not.toHaveBeenCalled();
  });

  it('recovers when permission is granted in the settings', async () => {
    const { source, requestLocation, returnToForeground, getState } = await launchTracker();
    source.permission = 'blocked';
    await requestLocation();

    source.permission = 'granted';
    await returnToForeground();
    source.emitFix(buildFix());

    expect(getState().status).toBe('current');
  });

  it('stays blocked while nothing changes', async () => {
    const { source, requestLocation, returnToForeground, getState } = await launchTracker();
    source.permission = 'blocked';
    await requestLocation();

    await returnToForeground();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getState().status).toBe('blocked');
  });

  it('hides the last fix when permission is revoked', async () => {
    const { source, requestLocation, returnToForeground, getState } = await launchTracker();
    await requestLocation();
    source.emitFix(buildFix());

    source.permission = 'denied';
    await returnToForeground();

    expect(getState()).toEqual({ status: 'denied', fix: null });
  });

  it('starts no watch if the prompt is answered in the background', async () => {
    const { source, tracker } = await launchTracker();

    const request = tracker.requestLocation();
    tracker.stopTracking();
    await request;

    expect(source.isWatching).toBe(false);
  });
});

describe('location services', () => {
  it('keeps reporting that they are off between retries', async () => {
    const { source, tracker, requestLocation } = await launchTracker();
    source.areServicesOn = false;
    await requestLocation();
    const statuses = new Set();
    tracker.store.subscribe(state => statuses.add(state.status));

    await jest.advanceTimersByTimeAsync(20 * WATCH_RETRY_INTERVAL_MS);

    expect([...statuses]).toEqual(['servicesOff']);
  });

  it('reports searching once they are on, before any fix', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    source.areServicesOn = false;
    await requestLocation();

    source.areServicesOn = true;
    await jest.advanceTimersByTimeAsync(2 * WATCH_RETRY_INTERVAL_MS);

    expect(getState().status).toBe('searching');
  });

  it('detects on Locate that they were switched off during the watch', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    await requestLocation();
    source.emitFix(buildFix());
    source.areServicesOn = false;
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

    await requestLocation();

    expect(getState().status).toBe('servicesOff');
  });
});

describe('fix age', () => {
  it('turns stale exactly 30 seconds after the last fix', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    await requestLocation();
    await jest.advanceTimersByTimeAsync(20_000);
    source.emitFix(buildFix());

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getState().status).toBe('current');
    await jest.advanceTimersByTimeAsync(1);
    expect(getState().status).toBe('stale');
  });

  it('does not treat a cached first fix as current', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    await requestLocation();
    const cachedFix = buildFix({ timestamp: Date.now() - HOUR_MS });

    source.emitFix(cachedFix);

    expect(getState()).toEqual({ status: 'searching', fix: cachedFix });
  });

  it('treats live fixes as current when the phone clock is ahead of satellite time', async () => {
    const { source, requestLocation, getState } = await launchTracker();
    await requestLocation();

    source.emitFix(buildFix({ timestamp: Date.now() - HOUR_MS }));
    source.emitFix(buildFix({ timestamp: Date.now() - HOUR_MS + 1000 }));

    expect(getState().status).toBe('current');
  });

  it('does not treat a fix as current after a minute in the background', async () => {
    const { source, tracker, requestLocation, getState } = await launchTracker();
    await requestLocation();
    source.emitFix(buildFix());

    tracker.stopTracking();
    await jest.advanceTimersByTimeAsync(60_000);
    tracker.startTracking();

    expect(getState().status).toBe('searching');
  });

  it('keeps a fix current for the rest of its 30 seconds after a brief app switch', async () => {
    const { source, requestLocation, returnToForeground, getState } = await launchTracker();
    await requestLocation();
    source.emitFix(buildFix());
    await jest.advanceTimersByTimeAsync(10_000);

    await returnToForeground();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(getState().status).toBe('current');
    await jest.advanceTimersByTimeAsync(1);
    expect(getState().status).toBe('stale');
  });

  it('restores the newest fix at the next launch', async () => {
    const { device, source, tracker, requestLocation } = await launchTracker();
    await requestLocation();
    source.emitFix(buildFix());
    source.emitFix(buildFix(SATARA));
    tracker.stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    const { getState } = await launchTracker(device);

    expect(getState().fix).toMatchObject(SATARA);
  });
});
