import { useMemo } from 'react';
import { getMediaCreditsBySpeciesId, type MediaCredit } from '../services/content/creditQueries';
import type { Species } from '../types/species';
import { useContentQuery } from './useContentQuery';
import { useSpeciesSearch } from './useSpeciesSearch';

export interface SpeciesCredits {
  species: Species;
  credits: MediaCredit[];
}

/** Returns the species that match `query` and have a photo or a call. Undefined while loading. */
export function useMediaCredits(query: string): SpeciesCredits[] | undefined {
  const creditsBySpeciesId = useContentQuery(['mediaCredits'], getMediaCreditsBySpeciesId);
  const matches = useSpeciesSearch(query);
  return useMemo(
    () =>
      creditsBySpeciesId &&
      matches.flatMap(species => {
        const credits = creditsBySpeciesId.get(species.id);
        return credits ? [{ species, credits }] : [];
      }),
    [creditsBySpeciesId, matches],
  );
}
