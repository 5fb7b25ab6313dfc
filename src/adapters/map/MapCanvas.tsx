import { Camera, type CameraRef, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCanvasProps } from '../../types/map';
import { toLonLat } from '../../utils/geo';
import { OverlayLayers } from './OverlayLayers';
import { useMapEvents } from './useMapEvents';

export function MapCanvas({
  ref,
  baseStyle,
  overlays,
  initialCamera,
  minZoom,
  maxZoom,
  isInteractive,
  ...eventOptions
}: MapCanvasProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const eventProps = useMapEvents(eventOptions);
  // The library would serialize an object on every render.
  const [styleJson] = useState(() => JSON.stringify(baseStyle));
  const [initialViewState] = useState(() => ({
    center: toLonLat(initialCamera.center),
    zoom: initialCamera.zoom,
  }));

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom, durationMs }) =>
        camera.current?.easeTo({ center: toLonLat(center), zoom, duration: durationMs }),
    }),
    [],
  );

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.nonInteractive]}>
      <MapLibreMap
        {...eventProps}
        mapStyle={styleJson}
        // A SurfaceView ignores rounded corners, opacity and the order of stacked screens.
        androidView="texture"
        attribution={false}
        compass={false}
        logo={false}
        scaleBar={false}
        touchPitch={false}
        touchRotate={false}
        dragPan={isInteractive}
        touchZoom={isInteractive}
        doubleTapZoom={isInteractive}
        doubleTapHoldZoom={isInteractive}
      >
        <Camera
          ref={camera}
          initialViewState={initialViewState}
          minZoom={minZoom}
          maxZoom={maxZoom}
        />
        {overlays.map(overlay => (
          <OverlayLayers key={overlay.id} overlay={overlay} />
        ))}
      </MapLibreMap>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view consumes touches even with every gesture disabled.
  nonInteractive: { pointerEvents: 'none' },
});
