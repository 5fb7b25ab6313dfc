import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpeciesCredits } from '../../hooks/useMediaCredits';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';
import { CREDIT_THUMBNAIL_SIZE, MediaCreditLine } from './MediaCreditLine';

export function SpeciesCreditsRow({ species, credits }: SpeciesCredits): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.species}>
        <SpeciesThumbnail species={species} size={CREDIT_THUMBNAIL_SIZE} />
        <View style={styles.names}>
          <AppText role="heading" variant="bodyStrong">
            {species.commonName}
          </AppText>
          <AppText variant="smallItalic" color={colors.textSubtle}>
            {species.scientificName}
          </AppText>
        </View>
      </View>
      {/* Index keys let a recycled row reuse its lines. */}
      {credits.map((credit, index) => (
        <MediaCreditLine key={index} credit={credit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  species: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  names: { flex: 1 },
});
