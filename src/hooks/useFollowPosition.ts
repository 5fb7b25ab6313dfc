import { useCallback, useEffect, useState } from 'react';
import { useContent } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import type { CameraController } from '../services/map/CameraController';
import { isOutsideParkMap } from '../services/position/parkBounds';
import type { Fix, PositionState } from '../types/position';
import { getDistanceM } from '../utils/geo';

const LOCATE_ZOOM = 11;

/** Smaller movements are receiver noise, and following them would keep the map rendering. */
const MIN_FOLLOW_DISTANCE_M = 3;

interface FollowPosition {
  isFollowing: boolean;
  startFollowing(): void;
  stopFollowing(): void;
}

/**
 * Keeps the camera on the visitor, except while `isSuspended`. It starts switched on once location
 * has been granted.
 */
export function useFollowPosition(camera: CameraController, isSuspended: boolean): FollowPosition {
  const { positionTracker, preferences } = useServices();
  const { extent } = useContent();
  const [isFollowing, setIsFollowing] = useState(
    () => preferences.store.getState().locationPermission === 'granted',
  );

  useEffect(() => {
    if (!isFollowing || isSuspended) {
      return;
    }
    let centeredFix: Fix | null = null;

    function followFix({ fix }: PositionState): void {
      if (!fix || isOutsideParkMap(fix, extent)) {
        return;
      }
      if (!centeredFix || getDistanceM(centeredFix, fix) >= MIN_FOLLOW_DISTANCE_M) {
        camera.centerOn(fix, centeredFix ? undefined : LOCATE_ZOOM);
        centeredFix = fix;
      }
    }

    followFix(positionTracker.store.getState());
    return positionTracker.store.subscribe(followFix);
  }, [isFollowing, isSuspended, positionTracker, camera, extent]);

  const startFollowing = useCallback(() => {
    setIsFollowing(true);
    positionTracker.requestLocation();
  }, [positionTracker]);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  return { isFollowing, startFollowing, stopFollowing };
}
