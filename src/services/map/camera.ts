import type { Bounds, Coordinate } from '../../types/geo';
import type { Camera } from '../../types/map';
import { METRES_PER_DEGREE, toDegrees, toRadians } from '../../utils/geo';
import { clamp } from '../../utils/math';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 16;

/** Width of the world in points at zoom 0. */
const WORLD_SIZE = 512;

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Asks for `bounds` to fill the viewport less `padding`, without exceeding `maxZoom`. */
export interface CameraTarget {
  bounds: Bounds;
  padding: Padding;
  maxZoom: number;
}

/** Web Mercator position in points at zoom 0, from the north-west corner of the world. */
interface WorldPoint {
  x: number;
  y: number;
}

function projectCoordinate({ lat, lon }: Coordinate): WorldPoint {
  return {
    x: WORLD_SIZE * (0.5 + lon / 360),
    y: WORLD_SIZE * (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
  };
}

function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    lon: (x / WORLD_SIZE - 0.5) * 360,
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI))),
  };
}

function projectBounds([west, south, east, north]: Bounds): [
  topLeft: WorldPoint,
  bottomRight: WorldPoint,
] {
  return [
    projectCoordinate({ lat: north, lon: west }),
    projectCoordinate({ lat: south, lon: east }),
  ];
}

export function buildUniformPadding(size: number): Padding {
  return { top: size, right: size, bottom: size, left: size };
}

export function buildPointTarget({ lat, lon }: Coordinate, zoom: number): CameraTarget {
  return { bounds: [lon, lat, lon, lat], padding: buildUniformPadding(0), maxZoom: zoom };
}

/**
 * Resolves padding into a plain centre and zoom, because the map libraries disagree on whether
 * padding outlives the command that carries it.
 */
export function fitCamera({ bounds, padding, maxZoom }: CameraTarget, viewport: Size): Camera {
  const [topLeft, bottomRight] = projectBounds(bounds);
  const fittingScale = Math.min(
    Math.max(1, viewport.width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, viewport.height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  );
  const zoom = clamp(Math.log2(fittingScale), MIN_ZOOM, maxZoom);
  const scale = 2 ** zoom;
  const center = unprojectPoint({
    x: (topLeft.x + bottomRight.x + (padding.right - padding.left) / scale) / 2,
    y: (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / scale) / 2,
  });
  return { center, zoom };
}

export function areBoundsVisible(
  bounds: Bounds,
  padding: Padding,
  camera: Camera,
  viewport: Size,
): boolean {
  const [topLeft, bottomRight] = projectBounds(bounds);
  const center = projectCoordinate(camera.center);
  const scale = 2 ** camera.zoom;
  return (
    (center.x - topLeft.x) * scale <= viewport.width / 2 - padding.left &&
    (bottomRight.x - center.x) * scale <= viewport.width / 2 - padding.right &&
    (center.y - topLeft.y) * scale <= viewport.height / 2 - padding.top &&
    (bottomRight.y - center.y) * scale <= viewport.height / 2 - padding.bottom
  );
}

/**
 * Returns the nearest camera that keeps `mapBounds` in view, or null if `camera` does. The centre may
 * lie a third of the viewport beyond them, so that their edge can show above a sheet.
 */
export function constrainCamera(camera: Camera, mapBounds: Bounds, viewport: Size): Camera | null {
  const [topLeft, bottomRight] = projectBounds(mapBounds);
  const center = projectCoordinate(camera.center);
  const scale = 2 ** camera.zoom;
  const marginX = viewport.width / 3 / scale;
  const marginY = viewport.height / 3 / scale;
  const x = clamp(center.x, topLeft.x - marginX, bottomRight.x + marginX);
  const y = clamp(center.y, topLeft.y - marginY, bottomRight.y + marginY);
  const isWithinOnePoint = Math.hypot(x - center.x, y - center.y) * scale < 1;
  return isWithinOnePoint ? null : { center: unprojectPoint({ x, y }), zoom: camera.zoom };
}

/** Returns the longest round distance that fits in `maxWidth` points, and its width. */
export function getScaleBar(
  { center, zoom }: Camera,
  maxWidth: number,
): { label: string; width: number } {
  const metresPerPoint =
    (360 * METRES_PER_DEGREE * Math.cos(toRadians(center.lat))) / (WORLD_SIZE * 2 ** zoom);
  const maxMetres = maxWidth * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find(factor => factor * magnitude <= maxMetres) ?? 1);
  return {
    label: metres >= 1000 ? `${metres / 1000} km` : `${metres} m`,
    width: metres / metresPerPoint,
  };
}
