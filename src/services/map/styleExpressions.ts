import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../../theme';

export const TILE_SOURCE_ID = 'tiles';

/** One font each: the native map joins a longer stack into a directory name that the pack lacks. */
export const MAP_FONTS = {
  regular: ['Inter-Regular'],
  semiBold: ['Inter-SemiBold'],
  italic: ['Inter-Italic'],
};

/** Interpolates between `[zoom, value]` stops. */
export function interpolateByZoom(
  ...stops: [zoom: number, value: number][]
): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, value: string): ExpressionSpecification {
  return ['==', ['get', name], value];
}

export function toVisibility(isVisible: boolean): 'visible' | 'none' {
  return isVisible ? 'visible' : 'none';
}

export function buildLabelPaint(
  color: string,
  palette: MapPalette,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.6 };
}
