import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../services/content/speciesLabels';
import type { CategoryCounts } from '../../services/guide/guideRows';
import { spacing } from '../../theme';
import { CATEGORIES, type Category } from '../../types/species';
import { Chip } from '../common/Chip';

interface CategoryChipsProps {
  counts: CategoryCounts;
  /** Null selects All. */
  selectedCategory: Category | null;
  onSelect(category: Category | null): void;
}

/** A category without matches has no chip unless it is selected. */
export function CategoryChips({
  counts,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement | null {
  const categories = CATEGORIES.filter(
    category => counts[category] > 0 || category === selectedCategory,
  );
  if (categories.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <Chip label="All" isSelected={selectedCategory === null} onPress={() => onSelect(null)} />
      {categories.map(category => (
        <Chip
          key={category}
          label={`${CATEGORY_LABELS[category]} ${counts[category]}`}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The narrow gap and right padding fit all chips in two rows on a 390-point screen.
    columnGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
