import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactNode } from 'react';
import type { MapOverlay, OverlayLayer } from '../../types/map';

/** The style specification allows a number for `icon-padding`, but Android throws on one. */
function toNativeLayer(layer: OverlayLayer): OverlayLayer {
  if (layer.type === 'symbol' && typeof layer.layout?.['icon-padding'] === 'number') {
    return {
      ...layer,
      layout: { ...layer.layout, 'icon-padding': [layer.layout['icon-padding']] },
    };
  }
  return layer;
}

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
export const OverlayLayers = memo(({ overlay }: { overlay: MapOverlay }): ReactNode => {
  const layers = overlay.layers.map(layer => (
    <Layer key={layer.id} {...toNativeLayer(layer)} beforeId={overlay.beforeId} />
  ));
  return overlay.data ? (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {layers}
    </GeoJSONSource>
  ) : (
    layers
  );
});
