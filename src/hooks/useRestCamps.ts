import { useMemo } from 'react';
import { useContent } from '../context/ContentContext';
import type { Place } from '../types/park';

export function useRestCamps(): Place[] {
  const { places } = useContent();
  return useMemo(() => places.filter(place => place.label === 'Rest camp'), [places]);
}
