import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import type { Species } from '../../types/species';
import { AppText } from '../common/AppText';

interface SpeciesNamesProps {
  species: Species;
  otherNames: readonly string[];
}

export function SpeciesNames({ species, otherNames }: SpeciesNamesProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {species.commonName}
      </AppText>
      <AppText color={colors.textSubtle}>
        <AppText variant="bodyItalic" color={colors.textSubtle}>
          {species.scientificName}
        </AppText>
        {species.afrikaansName !== null && ` · ${species.afrikaansName}`}
      </AppText>
      {otherNames.length > 0 && (
        <AppText variant="small" color={colors.textHint} style={styles.otherNames}>
          Also called {otherNames.join(', ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  otherNames: { marginTop: spacing.xs },
});
