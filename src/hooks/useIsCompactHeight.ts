import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short screen, and on a taller one whose large text leaves as little room. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
