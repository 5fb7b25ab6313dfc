import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sumByCategory } from '../../services/checklist/totals';
import { CATEGORY_LABELS, formatSpeciesCount } from '../../services/content/speciesLabels';
import { colors, spacing } from '../../theme';
import type { SpeciesTotal } from '../../types/checklist';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Fits "346 species" at the default font scale. Larger text gets two columns instead of three. */
const MIN_CARD_WIDTH = 82;
const MAX_CARD_WIDTH_SCALE = 1.7;
/** Longer numbers do not fit a card in the `figure` variant. */
const MAX_FIGURE_VALUE = 9999;

interface CategoryTotalsProps {
  speciesTotals: readonly SpeciesTotal[];
}

export function CategoryTotals({ speciesTotals }: CategoryTotalsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CARD_WIDTH * Math.min(fontScale, MAX_CARD_WIDTH_SCALE);
  const totals = sumByCategory(speciesTotals);
  const hasLongNumber = totals.some(total => total.individualCount > MAX_FIGURE_VALUE);

  return (
    <View style={styles.grid}>
      {totals.map(({ category, individualCount, speciesCount }) => (
        <Card
          key={category}
          accessible
          role="group"
          aria-label={`${CATEGORY_LABELS[category]}: ${individualCount} seen, ${formatSpeciesCount(speciesCount)}`}
          style={[styles.card, { minWidth }]}
        >
          <AppText variant="caption" color={colors.textSubtle} isCentered>
            {CATEGORY_LABELS[category]}
          </AppText>
          <AppText
            variant={hasLongNumber ? 'bodyStrong' : 'figure'}
            color={individualCount === 0 ? colors.textHint : colors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatInteger(individualCount)}
          </AppText>
          <AppText variant="caption" color={colors.textHint} isCentered>
            {formatSpeciesCount(speciesCount)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
