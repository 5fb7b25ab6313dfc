import type { Size } from '../map/camera';

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the viewport's centre, in points. */
export type Zoom = { scale: number; x: number; y: number };

export interface PhotoLayout {
  viewport: Size;
  /** The photo's size in points at scale 1. */
  fittedSize: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

export function fitPhoto(photo: Size, viewport: Size): PhotoLayout {
  const ratio = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { viewport, fittedSize: { width: photo.width * ratio, height: photo.height * ratio } };
}

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (photoLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Stops at the photo's edges. The photo stays centred on an axis on which it fits the viewport. */
export function panPhoto(zoom: Zoom, delta: Point, { viewport, fittedSize }: PhotoLayout): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + delta.x, fittedSize.width * zoom.scale, viewport.width),
    y: clampOffset(zoom.y + delta.y, fittedSize.height * zoom.scale, viewport.height),
  };
}

/** Keeps the pixel under `focalPoint`, in viewport coordinates, fixed as far as the edges allow. */
export function scalePhoto(
  zoom: Zoom,
  targetScale: number,
  focalPoint: Point,
  layout: PhotoLayout,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale));
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (layout.viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panPhoto({ ...zoom, scale }, delta, layout);
}
