import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  NO_ZOOM,
  panPhoto,
  type PhotoLayout,
  scalePhoto,
  type Zoom,
} from '../services/guide/photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 32;
/** A pinch that ends below this scale resets, because the photo does not look zoomed. */
const MIN_RETAINED_SCALE = 1.1;
/** A released pan travels as far as its velocity would take it in this time. */
const MOMENTUM_SEC = 0.12;
const MOMENTUM_TIMING = { duration: 360, easing: Easing.out(Easing.cubic) };

interface PhotoZoom {
  zoom: SharedValue<Zoom>;
  /** For an untransformed view that fills the viewport. */
  zoomGesture: ComposedGesture;
}

export function usePhotoZoom(layout: PhotoLayout): PhotoZoom {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const current = zoom.get();
      zoom.set(scalePhoto(current, current.scale * scaleChange, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => {
      if (zoom.get().scale < MIN_RETAINED_SCALE) {
        zoom.set(NO_ZOOM);
      }
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      zoom.set(panPhoto(zoom.get(), { x: changeX, y: changeY }, layout));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const delta = { x: velocityX * MOMENTUM_SEC, y: velocityY * MOMENTUM_SEC };
      zoom.set(withTiming(panPhoto(zoom.get(), delta, layout), MOMENTUM_TIMING));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      zoom.set(
        withTiming(isZoomed ? NO_ZOOM : scalePhoto(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, layout)),
      );
    },
  });

  // The centre of a pinch hardly moves, so two quick pinches would otherwise also be a double tap.
  const scaleGesture = useCompetingGestures(pinch, doubleTap);
  return { zoom, zoomGesture: useSimultaneousGestures(scaleGesture, pan) };
}
