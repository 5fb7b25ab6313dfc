import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NO_ZOOM, type Zoom } from '../services/guide/photoZoom';

/** How far the first and last photos can be dragged past the end, in pages. */
const MAX_OVERSCROLL = 0.12;
/** The distance in pages, including momentum, from which a swipe changes the photo. */
const SWIPE_THRESHOLD = 0.25;
const SWIPE_MOMENTUM_SEC = 0.15;

interface PhotoPagerOptions {
  photoIndex: number;
  photoCount: number;
  pageWidth: number;
  zoom: SharedValue<Zoom>;
  onIndexChange(photoIndex: number): void;
}

interface PhotoPager {
  /** The scroll offset in pages. */
  pageOffset: SharedValue<number>;
  swipeGesture: PanGesture;
  showPhoto(photoIndex: number): void;
}

/** A swipe changes the photo unless it is zoomed. */
export function usePhotoPager({
  photoIndex,
  photoCount,
  pageWidth,
  zoom,
  onIndexChange,
}: PhotoPagerOptions): PhotoPager {
  const pageOffset = useSharedValue(photoIndex);
  const lastIndex = photoCount - 1;

  function showPhoto(targetIndex: number): void {
    'worklet';
    if (targetIndex !== photoIndex) {
      zoom.set(NO_ZOOM);
    }
    pageOffset.set(withTiming(targetIndex));
    scheduleOnRN(onIndexChange, targetIndex);
  }

  const swipeGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX }) => {
      if (zoom.get().scale === 1) {
        const offset = pageOffset.get() - changeX / pageWidth;
        pageOffset.set(clamp(offset, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
      }
    },
    onDeactivate: ({ velocityX, canceled }) => {
      const distance = pageOffset.get() - photoIndex - (velocityX * SWIPE_MOMENTUM_SEC) / pageWidth;
      const isSwipe = !canceled && zoom.get().scale === 1 && Math.abs(distance) > SWIPE_THRESHOLD;
      showPhoto(isSwipe ? clamp(photoIndex + Math.sign(distance), 0, lastIndex) : photoIndex);
    },
  });

  return { pageOffset, swipeGesture, showPhoto };
}
