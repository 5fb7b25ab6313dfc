import { useMemo } from 'react';
import { useContent } from '../context/ContentContext';
import { buildSearchIndex, searchItems } from '../services/content/search';
import type { Species } from '../types/species';

/** Returns the best matches first, or all species alphabetically while `query` is blank. */
export function useSpeciesSearch(query: string): Species[] {
  const { species } = useContent();
  const index = useMemo(() => buildSearchIndex(species), [species]);
  return useMemo(
    () => (query.trim() === '' ? species : searchItems(index, query)),
    [species, index, query],
  );
}
