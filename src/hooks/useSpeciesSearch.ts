import { useMemo } from 'react';
import { useContent } from '../context/ContentContext';
import type { CorrectedSearch } from '../services/content/spelling';
import { createSpeciesSearch } from '../services/guide/speciesSearch';
import type { Species } from '../types/species';

export function useSpeciesSearch(query: string): CorrectedSearch<Species> {
  const { species } = useContent();
  const searchSpecies = useMemo(() => createSpeciesSearch(species), [species]);
  return useMemo(() => searchSpecies(query), [searchSpecies, query]);
}
