import type { PositionSource } from '../../../src/types/adapters';
import type { Coordinate } from '../../../src/types/geo';
import type { Fix } from '../../../src/types/position';
import { getBearingDeg, getDistanceM } from '../../../src/utils/geo';
import { simulator } from '../simulator';

const FIX_INTERVAL_MS = 1000;

/** `loadRoute` resolves to the vertices of the simulated drive; the car passes one each second. */
export function createPreviewPositionSource(
  loadRoute: () => Promise<Coordinate[]>,
): PositionSource {
  let route: Coordinate[] = [];
  let vertexIndex = 0;

  async function readNextFix(): Promise<Fix> {
    const { gpsMode, coordinate, accuracyM } = simulator.getState();
    const parkedFix = {
      ...coordinate,
      accuracyM,
      headingDeg: null,
      speedMps: 0,
      timestamp: Date.now(),
    };
    if (gpsMode !== 'driving') {
      return parkedFix;
    }
    route = route.length > 0 ? route : await loadRoute();
    if (route.length === 0) {
      return parkedFix;
    }
    vertexIndex = (vertexIndex + 1) % (route.length - 1);
    const [from, to] = route.slice(vertexIndex);
    return {
      ...parkedFix,
      ...from,
      headingDeg: getBearingDeg(from, to),
      speedMps: getDistanceM(from, to),
    };
  }

  return {
    requestPermission: async () => simulator.getState().permission,
    watchPosition(onFix, onError) {
      const initialState = simulator.getState();
      if (initialState.permission === 'granted' && initialState.gpsMode === 'servicesOff') {
        // Like Android: the watch registers nothing, so the app must restart it.
        queueMicrotask(() => onError('servicesOff'));
        return () => {};
      }

      async function reportPosition(): Promise<void> {
        const { permission, gpsMode } = simulator.getState();
        if (permission !== 'granted') {
          onError('permissionDenied');
        } else if (gpsMode === 'parked' || gpsMode === 'driving') {
          onFix(await readNextFix());
        }
      }

      const timer = setInterval(reportPosition, FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    // Stands for a visit to the settings in which the visitor resolves the error.
    async openSettings(error) {
      simulator.setState(
        error === 'servicesOff' ? { gpsMode: 'parked' } : { permission: 'granted' },
      );
    },
  };
}
