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
}: CategoryChipsProps): ReactElement {
  const categories = CATEGORIES.filter(
    category => counts[category] > 0 || category === selectedCategory,
  );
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
    columnGap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
