import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** Runs the GPS while the app is in the foreground. */
export function usePositionTracking(): void {
  const { positionTracker } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      positionTracker.startTracking();
      return () => positionTracker.stopTracking();
    }
  }, [positionTracker, isForeground]);
}
