import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_COLOUR_COUNT } from '../../../services/identify/answers';
import { COLOUR_LABELS } from '../../../services/identify/filterLabels';
import { colors, radii, spacing, swatchColors } from '../../../theme';
import { COLOURS } from '../../../types/species';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import type { WizardProps } from '../WizardProps';
import { OptionCard } from './OptionCard';

/** Fits the longest label at a font scale of 1, so that larger text wraps to fewer columns. */
const MIN_OPTION_WIDTH = 58;

export function ColourOptions({ wizard }: WizardProps): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  const selectedColours = wizard.answers.colours;

  return COLOURS.map(colour => {
    const isSelected = selectedColours.includes(colour);
    const { fill, mark } = swatchColors[colour];
    return (
      <OptionCard
        key={colour}
        wizard={wizard}
        filter={{ step: 'colours', value: colour }}
        isDisabled={!isSelected && selectedColours.length === MAX_COLOUR_COUNT}
        style={[styles.option, { minWidth: MIN_OPTION_WIDTH * fontScale }]}
      >
        <View style={[styles.swatch, { backgroundColor: fill }]}>
          {isSelected && <Icon name="check" color={mark} />}
        </View>
        <AppText variant="small">{COLOUR_LABELS[colour]}</AppText>
      </OptionCard>
    );
  });
}

const styles = StyleSheet.create({
  option: { flexBasis: '22%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
