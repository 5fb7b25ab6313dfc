import { useMemo } from 'react';
import { buildAlphabeticalRows } from '../services/content/alphabeticalRows';
import { getSynonymsBySpeciesId } from '../services/content/speciesQueries';
import { type SpeciesListRow, toSpeciesRow } from '../services/content/speciesRows';
import {
  type CategoryCounts,
  countByCategory,
  filterByCategory,
} from '../services/guide/guideRows';
import { findMatchedOtherName } from '../services/guide/matchedName';
import type { Category, Species } from '../types/species';
import { useContentQuery } from './useContentQuery';
import { useSpeciesSearch } from './useSpeciesSearch';

export interface GuideResults {
  isSearching: boolean;
  correctedQuery: string | null;
  rows: SpeciesListRow[];
  /** The matches of the query in every category, whichever is selected. */
  counts: CategoryCounts;
  getMatchedOtherName(species: Species): string | undefined;
}

export function useGuideResults(query: string, category: Category | null): GuideResults {
  const { results: matches, correctedQuery } = useSpeciesSearch(query);
  const synonymsBySpeciesId = useContentQuery(['synonyms'], getSynonymsBySpeciesId);
  const isSearching = query.trim() !== '';
  const counts = useMemo(() => countByCategory(matches), [matches]);
  const rows = useMemo(() => {
    const speciesList = filterByCategory(matches, category);
    return isSearching
      ? speciesList.map(toSpeciesRow)
      : buildAlphabeticalRows(speciesList, toSpeciesRow);
  }, [matches, category, isSearching]);

  function getMatchedOtherName(species: Species): string | undefined {
    const synonyms = synonymsBySpeciesId?.get(species.id) ?? [];
    return isSearching
      ? findMatchedOtherName(species, synonyms, correctedQuery ?? query)
      : undefined;
  }

  return { isSearching, correctedQuery, rows, counts, getMatchedOtherName };
}
