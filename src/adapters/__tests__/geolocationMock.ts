import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { PositionSource } from '../../types/adapters';

interface Watch {
  onResponse(response: GeolocationResponse): void;
  onError(error: GeolocationError): void;
  options: GeolocationOptions;
}

/** The geolocation library, with the authorization behaviour of its iOS module. */
export const geolocationMock = {
  watch: null as Watch | null,
  isGpsRunning: false,
  authorizationRequests: [] as { onGranted(): void; onDenied(): void }[],

  setRNConfiguration: jest.fn(),
  requestAuthorization(onGranted: () => void, onDenied: () => void) {
    this.authorizationRequests.push({ onGranted, onDenied });
  },
  watchPosition(
    onResponse: Watch['onResponse'],
    onError: Watch['onError'],
    options: GeolocationOptions,
  ) {
    this.watch = { onResponse, onError, options };
    this.isGpsRunning = true;
    return 1000;
  },
  clearWatch() {
    this.watch = null;
    this.isGpsRunning = false;
  },

  resetState() {
    this.clearWatch();
    this.authorizationRequests = [];
  },
  /** Core Location reports the status once per process, and then only when it changes. */
  emitAuthorization(isGranted: boolean) {
    this.isGpsRunning = isGranted;
    if (!isGranted) {
      this.emitError(1);
    }
    this.authorizationRequests
      .splice(0)
      .forEach(request => (isGranted ? request.onGranted() : request.onDenied()));
  },
  emitError(code: number) {
    this.watch?.onError({
      code,
      message: '',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    });
  },
  emitPosition(overrides: Partial<GeolocationResponse['coords']> = {}) {
    const coords = { latitude: -25, longitude: 31.6, accuracy: 8, heading: 90, speed: 10 };
    this.watch?.onResponse({
      coords: { ...coords, altitude: null, altitudeAccuracy: null, ...overrides },
      timestamp: 1000.4,
    });
  },
};

/** Starts a watch and waits for its asynchronous start. */
export async function watchSource(source: PositionSource) {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = source.watchPosition(onFix, onError);
  await jest.advanceTimersByTimeAsync(0);
  return { onFix, onError, unsubscribe };
}
