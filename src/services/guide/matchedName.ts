import type { Species } from '../../types/species';
import { buildSearchIndex, searchItems, toSearchKey } from '../content/search';

function findBestName(names: readonly string[], query: string): string | undefined {
  const index = buildSearchIndex(names.map(name => ({ name, searchKeys: [toSearchKey(name)] })));
  return searchItems(index, query)[0]?.name;
}

/**
 * Returns the synonym or Afrikaans name that matches `query`, or undefined if the common or
 * scientific name matches it.
 */
export function findMatchedOtherName(
  species: Species,
  synonyms: readonly string[],
  query: string,
): string | undefined {
  const { commonName, scientificName, afrikaansName } = species;
  if (findBestName([commonName, scientificName], query)) {
    return undefined;
  }
  return findBestName(synonyms.concat(afrikaansName ?? []), query);
}
