import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid } from 'react-native';
import type { PositionSource, Unsubscribe } from '../../types/adapters';
import type { Fix, PermissionResult, PositionError } from '../../types/position';
import { startWatch } from './geolocationWatch';

/** Required: coarse location alone uses the network provider, which needs a signal. */
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

async function requestPermission(): Promise<PermissionResult> {
  // Android 12 ignores a request for fine location alone.
  const statuses = await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
  const status = statuses[FINE_LOCATION];
  return status === 'never_ask_again' ? 'blocked' : status;
}

function watchPosition(
  onFix: (fix: Fix) => void,
  onError: (error: PositionError) => void,
): Unsubscribe {
  let isSubscribed = true;
  let stopWatch: Unsubscribe | undefined;

  async function startWatchIfPermitted(): Promise<void> {
    const isPermitted = await PermissionsAndroid.check(FINE_LOCATION);
    if (!isSubscribed) {
      return;
    }
    if (!isPermitted) {
      onError('permissionDenied');
      return;
    }
    stopWatch = startWatch({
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
