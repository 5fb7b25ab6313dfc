import { CATEGORIES, type Category, type Species } from '../../types/species';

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
