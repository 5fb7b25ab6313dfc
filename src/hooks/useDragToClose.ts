import { useMemo } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const DRAG_START_DISTANCE = 6;
const CLOSE_DISTANCE = 80;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

interface DragToClose {
  dragHandlers: GestureResponderHandlers;
  /** Downward displacement in points. */
  dragOffset: SharedValue<number>;
}

/** `onClose` must be memoized, or a re-render would interrupt the drag. */
export function useDragToClose(onClose: () => void): DragToClose {
  const dragOffset = useSharedValue(0);
  const responder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => dragOffset.set(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) => {
          if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
            onClose();
          } else {
            dragOffset.set(withTiming(0));
          }
        },
        onPanResponderTerminate: () => dragOffset.set(withTiming(0)),
      }),
    [dragOffset, onClose],
  );
  return { dragHandlers: responder.panHandlers, dragOffset };
}
