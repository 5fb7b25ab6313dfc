import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { resolveSpecies } from '../../services/checklist/speciesChoices';
import { colors, radii, spacing } from '../../theme';
import type { ChecklistDraft, LoggedSpecies } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';
import { Touchable } from '../common/Touchable';
import { FormField } from './FormField';
import { inputStyles } from './inputStyles';

interface SpeciesFieldProps {
  /** Each new value replaces the form's species. */
  pickedSpecies: LoggedSpecies | undefined;
}

export function SpeciesField({ pickedSpecies }: SpeciesFieldProps): ReactElement {
  const navigation = useNavigation();
  const { speciesById } = useContent();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<Partial<ChecklistDraft>, 'species'>({ name: 'species' });
  const species = value && resolveSpecies(value, speciesById);
  const title = species?.commonName ?? 'Choose a species';

  useEffect(() => {
    if (pickedSpecies) {
      onChange(pickedSpecies);
    }
  }, [pickedSpecies, onChange]);

  return (
    <FormField label="Species" errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={species ? `Species: ${title}` : title}
        onPress={() => navigation.navigate('SpeciesPicker')}
        style={[inputStyles.frame, fieldState.invalid && inputStyles.invalid, styles.row]}
      >
        {species ? (
          <SpeciesThumbnail species={species} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="magnify" color={colors.accent} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {species && (
            <AppText variant="smallItalic" color={colors.textSubtle}>
              {species.scientificName ?? 'No longer in the guide'}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color={colors.textHint} />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  placeholder: {
    padding: spacing.lg,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
});
