import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { WizardProps } from './WizardProps';

/** Offers to remove the size filter, because a misjudged size excludes the species. */
export function SizeSuggestion({ wizard }: WizardProps): ReactElement | null {
  const { sizeClass } = wizard.answers;
  if (sizeClass === null) {
    return null;
  }
  const filter = { step: 'sizeClass', value: sizeClass } as const;
  return (
    <View style={styles.container}>
      <AppText variant="small" color={colors.textSubtle} isCentered>
        Not here? Size is easy to misjudge.
      </AppText>
      <Button
        label="Show all sizes"
        variant="secondary"
        onPress={() => wizard.dispatch({ type: 'toggleFilter', filter })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.lg },
});
