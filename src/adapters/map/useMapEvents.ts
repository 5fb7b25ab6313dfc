import type {
  MapProps,
  MapRef,
  PressEvent,
  ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useRef } from 'react';
import { Platform } from 'react-native';
import type { MapCanvasProps } from '../../types/map';
import { toCoordinate } from '../../utils/geo';

type MapEventOptions = Pick<
  MapCanvasProps,
  'tappableLayerIds' | 'tapRadius' | 'onReady' | 'onCameraChange' | 'onUserGesture' | 'onTap'
>;

/** Android also sets `userInteraction` for a developer animation, and `animated` for no gesture. */
function isUserGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

/** Returns the native map's props that translate its events into the canvas callbacks. */
export function useMapEvents(options: MapEventOptions): Partial<MapProps> {
  const { tappableLayerIds, tapRadius, onReady, onCameraChange, onUserGesture, onTap } = options;
  const map = useRef<MapRef>(null);
  const hasStyle = useRef(false);
  const isReady = useRef(false);

  function reportReady(): void {
    if (!isReady.current) {
      isReady.current = true;
      onReady();
    }
  }

  /** On both platforms `point` and the box are in points, and the box starts at its top left. */
  async function reportTap({ lngLat, point: [x, y] }: PressEvent): Promise<void> {
    // An empty `layers` option would query every layer.
    const features =
      map.current && tappableLayerIds.length > 0
        ? await map.current.queryRenderedFeatures(
            [
              [x - tapRadius, y - tapRadius],
              [x + tapRadius, y + tapRadius],
            ],
            { layers: tappableLayerIds },
          )
        : [];
    onTap({ coordinate: toCoordinate(lngLat), features });
  }

  return {
    ref: map,
    // The first frame with a style proves that the initial camera is applied: Android applies it
    // with the style, iOS at the first layout. `onDidFinishLoadingMap` also waits for every tile.
    onDidFinishLoadingStyle() {
      hasStyle.current = true;
    },
    onDidFinishRenderingFrame() {
      if (hasStyle.current) {
        reportReady();
      }
    },
    onDidFinishLoadingMap: reportReady,
    onRegionWillChange({ nativeEvent }) {
      if (isUserGesture(nativeEvent)) {
        onUserGesture();
      }
    },
    onRegionDidChange({ nativeEvent: { center, zoom } }) {
      // Earlier events can carry the native default camera.
      if (isReady.current) {
        onCameraChange({ center: toCoordinate(center), zoom });
      }
    },
    onPress: ({ nativeEvent }) => reportTap(nativeEvent),
  };
}
