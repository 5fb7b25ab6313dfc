import type { SpeciesTotal } from '../../types/checklist';
import { CATEGORIES, type Category } from '../../types/species';
import { formatCount } from '../../utils/format';
import { sumValues } from '../../utils/math';
import { formatSpeciesCount } from '../content/speciesLabels';

export interface CategoryTotal {
  category: Category;
  individualCount: number;
  speciesCount: number;
}

/** Returns a total for every category, including those without entries. */
export function sumByCategory(speciesTotals: readonly SpeciesTotal[]): CategoryTotal[] {
  return CATEGORIES.map(category => {
    const totals = speciesTotals.filter(total => total.category === category);
    return {
      category,
      individualCount: sumValues(totals.map(total => total.individualCount)),
      speciesCount: totals.length,
    };
  });
}

/** Returns, for example, "23 species · 31 sightings". */
export function formatSummary(speciesTotals: readonly SpeciesTotal[]): string {
  const entryCount = sumValues(speciesTotals.map(total => total.entryCount));
  return `${formatSpeciesCount(speciesTotals.length)} · ${formatCount(entryCount, 'sighting')}`;
}
