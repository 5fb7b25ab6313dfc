import { useMemo } from 'react';
import { getMediaCreditsBySpeciesId, type MediaCredit } from '../services/content/creditQueries';
import type { Species } from '../types/species';
import { useContentQuery } from './useContentQuery';

export interface SpeciesCredits {
  species: Species;
  credits: MediaCredit[];
}

/** Returns the species of `speciesList` that have a photo or a call. Undefined while loading. */
export function useMediaCredits(speciesList: readonly Species[]): SpeciesCredits[] | undefined {
  const creditsBySpeciesId = useContentQuery(['mediaCredits'], getMediaCreditsBySpeciesId);
  return useMemo(
    () =>
      creditsBySpeciesId &&
      speciesList.flatMap(species => {
        const credits = creditsBySpeciesId.get(species.id);
        return credits ? [{ species, credits }] : [];
      }),
    [creditsBySpeciesId, speciesList],
  );
}
