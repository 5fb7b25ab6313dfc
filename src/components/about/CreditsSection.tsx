import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { DividedCard } from '../common/DividedCard';
import { Section } from '../common/Section';
import type { Credit } from './appCredits';

interface CreditsSectionProps {
  title: string;
  credits: readonly Credit[];
}

export function CreditsSection({ title, credits }: CreditsSectionProps): ReactElement {
  return (
    <Section title={title}>
      <DividedCard>
        {credits.map(credit => (
          <View key={credit.title} accessible style={styles.credit}>
            <AppText variant="bodyStrong">{credit.title}</AppText>
            <AppText variant="small" color={colors.textSubtle}>
              {credit.attribution}
            </AppText>
            <AppText variant="caption" color={colors.textHint}>
              {credit.license ?? 'No licence stated'}
            </AppText>
          </View>
        ))}
      </DividedCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
