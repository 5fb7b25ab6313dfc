import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePositionChoice } from '../../hooks/usePositionChoice';
import { getInitialChoice } from '../../services/checklist/positionChoice';
import { spacing } from '../../theme';
import type { ChecklistEntry } from '../../types/checklist';
import type { Coordinate } from '../../types/geo';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { FormField } from './FormField';
import { GpsChip } from './GpsChip';
import { PositionSummary } from './PositionSummary';
import { ShowOnMapChip } from './ShowOnMapChip';

interface PositionFieldProps {
  /** Undefined for a new entry. */
  entry: ChecklistEntry | undefined;
  pickedPosition: Coordinate | undefined;
}

export function PositionField({ entry, pickedPosition }: PositionFieldProps): ReactElement {
  const navigation = useNavigation();
  const { position, source, hint, setChoice } = usePositionChoice(
    getInitialChoice(entry),
    pickedPosition,
  );

  return (
    <FormField label="Where">
      <Card style={styles.card}>
        <PositionSummary
          position={position}
          hint={hint}
          trailing={
            position && (
              <IconButton
                icon="close"
                label="Remove position"
                variant="plain"
                onPress={() => setChoice({ source: 'none' })}
                style={styles.removeButton}
              />
            )
          }
        />
      </Card>
      <View style={styles.chips}>
        {entry && source === 'saved' && <ShowOnMapChip entry={entry} />}
        <Chip
          label="Pick on map"
          onPress={() => navigation.navigate('PositionPicker', { initialPosition: position })}
        />
        {source !== 'saved' && (
          <GpsChip isStaleFixChosen={source === 'staleFix'} onChoose={setChoice} />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  removeButton: { marginRight: -spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
