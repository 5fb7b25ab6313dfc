import { Map as MapLibreMap, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { MapCanvasProps } from '../../../src/types/map';
import { toCoordinate, toLonLat } from '../../../src/utils/geo';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

function composeStyle({
  baseStyle,
  overlays,
}: Pick<MapCanvasProps, 'baseStyle' | 'overlays'>): StyleSpecification {
  const sources = { ...baseStyle.sources };
  const layers = [...baseStyle.layers];
  for (const overlay of overlays) {
    if (overlay.data) {
      sources[overlay.id] = { type: 'geojson', data: overlay.data };
    }
    const index = overlay.beforeId
      ? layers.findIndex(layer => layer.id === overlay.beforeId)
      : layers.length;
    layers.splice(index, 0, ...overlay.layers);
  }
  return { ...baseStyle, sources, layers } as StyleSpecification;
}

export function PreviewMapCanvas({
  ref,
  baseStyle,
  overlays,
  ...props
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  // Null until loaded: like the native map, the stand-in drops earlier camera commands.
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const getProps = useEffectEvent(() => ({ baseStyle, overlays, ...props }));

  useEffect(() => {
    const { initialCamera, minZoom, maxZoom, isInteractive } = getProps();
    const map = new MapLibreMap({
      container: container.current!,
      style: composeStyle(getProps()),
      center: toLonLat(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom,
      maxZoom,
      maxPitch: 0,
      fadeDuration: window.matchMedia('(prefers-reduced-motion)').matches ? 0 : 300,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: false,
    });

    function handleClick({ point: { x, y }, lngLat }: MapMouseEvent): void {
      const { tapRadius, tappableLayerIds, onTap } = getProps();
      const features = map.queryRenderedFeatures(
        [
          [x - tapRadius, y - tapRadius],
          [x + tapRadius, y + tapRadius],
        ],
        { layers: tappableLayerIds },
      );
      onTap({ coordinate: toCoordinate(lngLat.toArray()), features });
    }

    map.touchZoomRotate.disableRotation();
    map.on('load', () => setLoadedMap(map));
    map.on('click', handleClick);
    map.on('movestart', event => event.originalEvent && getProps().onUserGesture());
    map.on('moveend', () =>
      getProps().onCameraChange({
        center: toCoordinate(map.getCenter().toArray()),
        zoom: map.getZoom(),
      }),
    );
    // End-to-end tests read rendered features through this property.
    Object.assign(map.getContainer(), { map });
    return () => map.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom, durationMs }) =>
        loadedMap?.easeTo({ center: toLonLat(center), zoom, duration: durationMs }),
    }),
    [loadedMap],
  );

  useEffect(() => {
    if (loadedMap) {
      getProps().onReady();
    }
  }, [loadedMap]);

  useEffect(() => {
    loadedMap?.setStyle(composeStyle({ baseStyle, overlays }), { diff: true, validate: false });
  }, [loadedMap, baseStyle, overlays]);

  return <div ref={container} data-testid="map-canvas" style={CONTAINER_STYLE} />;
}
