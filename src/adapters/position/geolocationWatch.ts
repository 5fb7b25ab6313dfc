import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { Unsubscribe } from '../../types/adapters';
import type { Fix } from '../../types/position';

interface WatchOptions {
  onFix?(fix: Fix): void;
  onError?(error: GeolocationError): void;
}

/** iOS reports an unknown heading or speed as a negative number. */
function toFix({ coords, timestamp }: GeolocationResponse): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    headingDeg: coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    speedMps: Math.max(0, coords.speed ?? 0),
    timestamp: Math.round(timestamp),
  };
}

export function startWatch({ onFix, onError }: WatchOptions): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    response => {
      // A negative accuracy marks an invalid coordinate on iOS.
      if (response.coords.accuracy >= 0) {
        onFix?.(toFix(response));
      }
    },
    error => onError?.(error),
    // With the default filter of 100 m, the fix of a parked vehicle would become stale.
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}
