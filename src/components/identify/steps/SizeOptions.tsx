import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { getSizeLabel, SIZE_EXAMPLES } from '../../../services/identify/sizeExamples';
import { colors, spacing } from '../../../theme';
import { type Category, SIZE_CLASSES } from '../../../types/species';
import { AppText } from '../../common/AppText';
import { Silhouette, type SilhouetteName } from '../../common/Silhouette';
import { SpeciesThumbnail } from '../../common/SpeciesThumbnail';
import type { WizardProps } from '../WizardProps';
import { OptionCard } from './OptionCard';

const IMAGE_SIZE = 52;

/** Both tables are in the order of `SIZE_CLASSES`. */
const SILHOUETTE_SIZES = [20, 28, 36, 44, IMAGE_SIZE];
const SILHOUETTE_NAMES: Record<Category, SilhouetteName[]> = {
  mammal: ['mouse', 'fox', 'gazelle', 'lion', 'elephant'],
  bird: ['sparrow', 'sparrow', 'dove', 'duck', 'heron'],
  plant: ['flower', 'grass', 'shrub', 'tree', 'baobab'],
  reptile: ['gecko', 'tortoise', 'snake', 'snake', 'crocodile'],
  frog: ['frog', 'frog', 'frog', 'frog', 'frog'],
  insect: ['ant', 'bee', 'beetle', 'butterfly', 'dragonfly'],
};

export function SizeOptions({ wizard }: WizardProps): ReactElement[] {
  const { speciesById } = useContent();
  const { category } = wizard.answers;

  return SIZE_CLASSES.map((sizeClass, index) => {
    const example = category && SIZE_EXAMPLES[category][sizeClass];
    const species = example && speciesById.get(example.speciesId);
    const detail = species ? `${example.measure} · ${species.commonName}` : example?.measure;
    return (
      <OptionCard
        key={sizeClass}
        wizard={wizard}
        filter={{ step: 'sizeClass', value: sizeClass }}
        detail={detail}
        style={styles.option}
      >
        {species && <SpeciesThumbnail species={species} size={IMAGE_SIZE} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{getSizeLabel(category, sizeClass)}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color={colors.textSubtle}>
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.silhouette}>
          <Silhouette
            name={SILHOUETTE_NAMES[category ?? 'mammal'][index]}
            size={SILHOUETTE_SIZES[index]}
            color={wizard.answers.sizeClass === sizeClass ? colors.accent : colors.textHint}
          />
        </View>
      </OptionCard>
    );
  });
}

const styles = StyleSheet.create({
  option: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.md, paddingRight: spacing.xs },
  silhouette: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
