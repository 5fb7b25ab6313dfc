import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answers } from '../../services/identify/answers';
import { compareAnswers } from '../../services/identify/resultLabels';
import { colors, spacing } from '../../theme';
import type { Species } from '../../types/species';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';
import { Touchable } from '../common/Touchable';

interface MatchRowProps {
  species: Species;
  answers: Answers;
}

export function MatchRow({ species, answers }: MatchRowProps): ReactElement {
  const navigation = useNavigation();
  const comparisons = compareAnswers(species, answers);
  const comparisonLabels = comparisons.map(({ label, isMatched }) =>
    isMatched ? label : `not ${label}`,
  );
  return (
    <Touchable
      aria-label={[species.commonName, ...comparisonLabels].join(', ')}
      testID="identify-match"
      onPress={() => navigation.navigate('Species', { speciesId: species.id })}
      style={styles.row}
    >
      <SpeciesThumbnail species={species} size={72} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{species.commonName}</AppText>
        <AppText variant="smallItalic" color={colors.textSubtle}>
          {species.scientificName}
        </AppText>
        <View style={styles.comparisons}>
          {comparisons.map(({ label, isMatched }) => {
            const color = isMatched ? colors.statusSuccess : colors.textHint;
            return (
              <View key={label} style={styles.comparison}>
                <Icon name={isMatched ? 'check' : 'close'} size={14} color={color} />
                <AppText variant="caption" color={color}>
                  {label}
                </AppText>
              </View>
            );
          })}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  texts: { flex: 1, justifyContent: 'center' },
  comparisons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: spacing.xs },
});
