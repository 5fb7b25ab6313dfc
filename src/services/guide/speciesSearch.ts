import type { Species } from '../../types/species';
import { buildSearchIndex, searchItems } from '../content/search';
import { addSpellingCorrection, type CorrectedSearch } from '../content/spelling';

/** Returns a search that lists the best matches first. A blank query lists `allSpecies`. */
export function createSpeciesSearch(
  allSpecies: Species[],
): (query: string) => CorrectedSearch<Species> {
  const index = buildSearchIndex(allSpecies);
  return addSpellingCorrection(
    query => (query.trim() === '' ? allSpecies : searchItems(index, query)),
    allSpecies,
  );
}
