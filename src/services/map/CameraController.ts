import { createStore } from 'zustand/vanilla';
import type { Bounds, Coordinate } from '../../types/geo';
import type { Camera } from '../../types/map';
import { clamp } from '../../utils/math';
import {
  areBoundsVisible,
  type CameraTarget,
  constrainCamera,
  fitCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  type Padding,
  type Size,
} from './camera';

/** Returns the camera to move to, or null to stay. */
type CameraRequest = (camera: Camera, viewport: Size) => Camera | null;

/**
 * Turns requests into camera movements for one map. While no canvas is ready it queues them,
 * because the native map drops commands that arrive early.
 */
export class CameraController {
  /** The camera at the end of the last or the running movement; null before the first layout. */
  readonly store = createStore<Camera | null>(() => null);

  private readonly initialTarget: CameraTarget;
  private readonly mapBounds: Bounds;
  private viewport: Size = { width: 0, height: 0 };
  private moveCanvas: ((camera: Camera) => void) | null = null;
  private readonly pendingRequests: CameraRequest[] = [];

  constructor(initialTarget: CameraTarget, mapBounds: Bounds) {
    this.mapBounds = mapBounds;
    this.initialTarget = initialTarget;
  }

  setViewport(viewport: Size): void {
    // A hidden screen can be laid out with no size.
    if (viewport.width > 0 && viewport.height > 0) {
      this.viewport = viewport;
      this.store.setState(camera => camera ?? fitCamera(this.initialTarget, viewport));
    }
  }

  attachCanvas(moveCanvas: (camera: Camera) => void): void {
    this.moveCanvas = moveCanvas;
    this.pendingRequests.splice(0).forEach(request => this.requestMove(request));
  }

  detachCanvas(): void {
    this.moveCanvas = null;
  }

  /** Records where the canvas stopped, and moves back if the visitor panned off the map. */
  handleMoveEnd(camera: Camera): void {
    this.store.setState(camera);
    this.requestMove((latestCamera, viewport) =>
      constrainCamera(latestCamera, this.mapBounds, viewport),
    );
  }

  changeZoom(delta: number): void {
    this.requestMove(({ center, zoom }) => ({
      center,
      zoom: clamp(zoom + delta, MIN_ZOOM, MAX_ZOOM),
    }));
  }

  centerOn({ lat, lon }: Coordinate, minZoom = MIN_ZOOM): void {
    this.requestMove(({ zoom }) => ({ center: { lat, lon }, zoom: Math.max(zoom, minZoom) }));
  }

  /** Fits `bounds`, zooming in as far as `preferredZoom` or the current zoom, whichever is closer. */
  focusBounds(
    bounds: Bounds,
    preferredZoom: number,
    getPadding: (viewport: Size) => Padding,
  ): void {
    this.requestMove(({ zoom }, viewport) =>
      fitCamera(
        { bounds, padding: getPadding(viewport), maxZoom: Math.max(zoom, preferredZoom) },
        viewport,
      ),
    );
  }

  /** Moves only if part of `bounds` is hidden, and never zooms in. */
  revealBounds(bounds: Bounds, getPadding: (viewport: Size) => Padding): void {
    this.requestMove((camera, viewport) => {
      const padding = getPadding(viewport);
      return areBoundsVisible(bounds, padding, camera, viewport)
        ? null
        : fitCamera({ bounds, padding, maxZoom: camera.zoom }, viewport);
    });
  }

  private requestMove(request: CameraRequest): void {
    const camera = this.store.getState();
    if (!camera || !this.moveCanvas) {
      this.pendingRequests.push(request);
      return;
    }
    const nextCamera = request(camera, this.viewport);
    if (nextCamera) {
      this.moveCanvas(nextCamera);
      this.store.setState(nextCamera);
    }
  }
}
