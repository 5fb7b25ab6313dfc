import { useMemo } from 'react';
import { useContent } from '../context/ContentContext';
import { isRestCamp } from '../services/map/placeLabels';
import type { Place } from '../types/park';

export function useRestCamps(): Place[] {
  const { places } = useContent();
  return useMemo(() => places.filter(isRestCamp), [places]);
}
