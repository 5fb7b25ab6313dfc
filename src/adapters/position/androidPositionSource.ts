import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid } from 'react-native';
import type { PositionSource, Unsubscribe } from '../../types/adapters';
import type { Fix, PermissionResult, PositionError } from '../../types/position';
import { startWatch } from './geolocationWatch';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

async function requestPermission(): Promise<PermissionResult> {
  // Android 12 ignores a request for fine location alone.
  const statuses = Object.values(
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]),
  );
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('never_ask_again') ? 'blocked' : 'denied';
}

function watchPosition(
  onFix: (fix: Fix) => void,
  onError: (error: PositionError) => void,
): Unsubscribe {
  let isSubscribed = true;
  let stopWatch: Unsubscribe | undefined;

  async function startWatchIfPermitted(): Promise<void> {
    const [hasFineLocation, hasCoarseLocation] = await Promise.all([
      PermissionsAndroid.check(FINE_LOCATION),
      PermissionsAndroid.check(COARSE_LOCATION),
    ]);
    if (!isSubscribed) {
      return;
    }
    if (!hasFineLocation && !hasCoarseLocation) {
      onError('permissionDenied');
      return;
    }
    stopWatch = startWatch({
      // High accuracy without fine location is reported as POSITION_UNAVAILABLE.
      enableHighAccuracy: hasFineLocation,
      onFix,
      onError(error) {
        if (error.code === error.PERMISSION_DENIED) {
          onError('permissionDenied');
        } else if (error.code === error.POSITION_UNAVAILABLE) {
          onError('servicesOff');
        }
      },
    });
  }

  startWatchIfPermitted();
  return () => {
    isSubscribed = false;
    stopWatch?.();
  };
}

function openSettings(error: PositionError): Promise<void> {
  return error === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createAndroidPositionSource(): PositionSource {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return { requestPermission, watchPosition, openSettings };
}
