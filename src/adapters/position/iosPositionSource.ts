import Geolocation from '@react-native-community/geolocation';
import { Linking } from 'react-native';
import type { PositionSource } from '../../types/adapters';
import type { PositionError } from '../../types/position';
import { startWatch } from './geolocationWatch';

/** A grant made in Settings can be delivered just after the watch that starts on foregrounding. */
const DENIAL_REPORT_DELAY_MS = 1000;

/** iOS reports disabled location services as a denial, so this never reports `servicesOff`. */
export function createIosPositionSource(): PositionSource {
  let isDenied = false;
  let firstAuthorization: Promise<void> | undefined;
  /** The error listener of the running watch, if any. */
  let onWatchError: ((error: PositionError) => void) | null = null;

  function reportDenial(): void {
    if (isDenied) {
      onWatchError?.('permissionDenied');
    }
  }

  /**
   * The first `requestAuthorization` of a process reports the status. A later one shows no prompt
   * and calls back only at the next change, so one is kept pending as a change listener.
   */
  function observeAuthorization(onStatus?: () => void): void {
    function handleStatus(isGranted: boolean): void {
      isDenied = !isGranted;
      if (isGranted && !onWatchError) {
        // The library starts the GPS at every grant. Only the end of a watch stops it at once.
        const stopWatch = startWatch({});
        stopWatch();
      }
      observeAuthorization();
      reportDenial();
      onStatus?.();
    }
    Geolocation.requestAuthorization(
      () => handleStatus(true),
      () => handleStatus(false),
    );
  }

  function requestAuthorizationOnce(): Promise<void> {
    firstAuthorization ??= new Promise(resolve => observeAuthorization(resolve));
    return firstAuthorization;
  }

  Geolocation.setRNConfiguration({
    // A watch then prompts in one case only: "Allow Once" has expired. The library does not report
    // that state, and a watch without the prompt would deliver neither fixes nor errors.
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    async requestPermission() {
      await requestAuthorizationOnce();
      return isDenied ? 'blocked' : 'granted';
    },
    watchPosition(onFix, onError) {
      onWatchError = onError;
      requestAuthorizationOnce();
      // The watch's own errors are transient or repeat the authorization status.
      const stopWatch = startWatch({ onFix });
      const denialTimer = isDenied ? setTimeout(reportDenial, DENIAL_REPORT_DELAY_MS) : undefined;
      return () => {
        onWatchError = null;
        clearTimeout(denialTimer);
        stopWatch();
      };
    },
    openSettings: () => Linking.openSettings(),
  };
}
