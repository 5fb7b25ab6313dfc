import { useCallback } from 'react';
import { useContent } from '../context/ContentContext';
import { isOutsideParkMap } from '../services/position/parkBounds';
import type { PositionState } from '../types/position';
import { usePosition } from './usePosition';

/** False while the position is unknown. */
export function useIsOutsidePark(): boolean {
  const { extent } = useContent();
  return usePosition(
    useCallback(
      ({ fix }: PositionState) => fix !== null && isOutsideParkMap(fix, extent),
      [extent],
    ),
  );
}
