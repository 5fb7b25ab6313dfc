import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../types/adapters';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that a request is attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      // iOS does not report a change that happened while the app was suspended.
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
