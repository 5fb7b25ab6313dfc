import { useState } from 'react';
import { useContent } from '../context/ContentContext';
import { type CameraTarget, MAX_ZOOM, type Padding } from '../services/map/camera';
import { CameraController } from '../services/map/CameraController';
import { getBounds } from '../utils/geo';

/**
 * Creates the controller for a `ParkMap`. Only the first `initialTarget` counts. Its `bounds`
 * default to the whole park.
 */
export function useCameraController(
  initialTarget: Partial<CameraTarget> & { padding: Padding },
): CameraController {
  const { boundary, bounds } = useContent().extent;
  const [controller] = useState(() => {
    const wholePark = { bounds: getBounds(boundary.coordinates[0]), maxZoom: MAX_ZOOM };
    return new CameraController({ ...wholePark, ...initialTarget }, bounds);
  });
  return controller;
}
