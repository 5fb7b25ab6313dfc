import { CATEGORIES, type Category, type Species } from '../../types/species';

export type GuideRow = { kind: 'header'; title: string } | { kind: 'species'; species: Species };

export type CategoryCounts = Record<Category, number>;

export function countByCategory(speciesList: readonly Species[]): CategoryCounts {
  const counts = Object.fromEntries(CATEGORIES.map(category => [category, 0])) as CategoryCounts;
  for (const { category } of speciesList) {
    counts[category]++;
  }
  return counts;
}

/** A null `category` selects all species. */
export function filterByCategory(
  speciesList: readonly Species[],
  category: Category | null,
): Species[] {
  return speciesList.filter(species => category === null || species.category === category);
}

export function toSpeciesRow(species: Species): GuideRow {
  return { kind: 'species', species };
}

/** Inserts a header before each initial. `speciesList` must be sorted by `sortKey`. */
export function buildAlphabeticalRows(speciesList: readonly Species[]): GuideRow[] {
  return speciesList.flatMap((species, index): GuideRow[] => {
    const initial = species.sortKey[0];
    return initial === speciesList[index - 1]?.sortKey[0]
      ? [toSpeciesRow(species)]
      : [{ kind: 'header', title: initial.toUpperCase() }, toSpeciesRow(species)];
  });
}
