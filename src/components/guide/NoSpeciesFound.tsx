import type { ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../services/content/speciesLabels';
import type { CategoryCounts } from '../../services/guide/guideRows';
import type { Category } from '../../types/species';
import { formatCount } from '../../utils/format';
import { sumValues } from '../../utils/math';
import { EmptyState } from '../common/EmptyState';

interface NoSpeciesFoundProps {
  counts: CategoryCounts;
  category: Category | null;
  onClearCategory(): void;
  onClearFilters(): void;
}

export function NoSpeciesFound({
  counts,
  category,
  onClearCategory,
  onClearFilters,
}: NoSpeciesFoundProps): ReactElement {
  const matchCount = sumValues(Object.values(counts));
  if (category !== null && matchCount > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title={`No ${CATEGORY_LABELS[category].toLowerCase()} found`}
        message="Other groups have a match."
        action={{
          label: `Show ${formatCount(matchCount, 'other match', 'other matches')}`,
          onPress: onClearCategory,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="book-search-outline"
      title="No species found"
      message="Try just the first few letters of its English, Afrikaans or scientific name."
      action={{ label: 'Browse all species', onPress: onClearFilters }}
    />
  );
}
