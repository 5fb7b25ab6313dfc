import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { CATEGORY_LABELS } from '../../../services/content/speciesLabels';
import { colors, spacing } from '../../../theme';
import { CATEGORIES } from '../../../types/species';
import { AppText } from '../../common/AppText';
import { CATEGORY_SILHOUETTES, Silhouette } from '../../common/Silhouette';
import type { WizardProps } from '../WizardProps';
import { OptionCard } from './OptionCard';

export function CategoryOptions({ wizard }: WizardProps): ReactElement[] {
  const isCompactHeight = useIsCompactHeight();
  return CATEGORIES.map(category => (
    <OptionCard
      key={category}
      wizard={wizard}
      filter={{ step: 'category', value: category }}
      style={[styles.option, isCompactHeight && styles.compactOption]}
    >
      <Silhouette
        name={CATEGORY_SILHOUETTES[category]}
        size={isCompactHeight ? 48 : 64}
        color={wizard.answers.category === category ? colors.accent : colors.textSubtle}
      />
      <AppText variant="bodyStrong">{CATEGORY_LABELS[category]}</AppText>
    </OptionCard>
  ));
}

const styles = StyleSheet.create({
  option: { minWidth: '45%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  compactOption: { minWidth: '31%', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
