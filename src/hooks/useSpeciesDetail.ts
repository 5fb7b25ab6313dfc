import { getSpeciesDetail } from '../services/content/speciesQueries';
import type { Species, SpeciesDetail } from '../types/species';
import { useContentQuery } from './useContentQuery';

/** Returns undefined while loading. */
export function useSpeciesDetail({ id }: Species): SpeciesDetail | undefined {
  return useContentQuery(['speciesDetail', id], database => getSpeciesDetail(database, id));
}
