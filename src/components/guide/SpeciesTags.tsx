import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeenSpeciesIds } from '../../context/ChecklistContext';
import { ACTIVITY_LABELS, IUCN_LABELS } from '../../services/content/speciesLabels';
import { getSizeLabel } from '../../services/identify/sizeExamples';
import { colors } from '../../theme';
import type { Activity, IucnCategory, Species } from '../../types/species';
import type { IconName } from '../common/Icon';
import { Tag } from '../common/Tag';

const IUCN_COLORS: Record<IucnCategory, string> = {
  LC: colors.text,
  DD: colors.text,
  NT: colors.statusWarning,
  VU: colors.statusWarning,
  EN: colors.statusError,
  CR: colors.statusError,
};

const ACTIVITY_ICONS: Record<Activity, IconName> = {
  day: 'white-balance-sunny',
  night: 'weather-night',
  both: 'theme-light-dark',
};

interface SpeciesTagsProps {
  species: Species;
}

export function SpeciesTags({ species }: SpeciesTagsProps): ReactElement {
  const { id, category, iucnCategory, sizeClass, activity } = species;
  const isSeen = useSeenSpeciesIds().has(id);
  return (
    <View style={styles.tags}>
      {iucnCategory && <Tag label={IUCN_LABELS[iucnCategory]} color={IUCN_COLORS[iucnCategory]} />}
      <Tag label={getSizeLabel(category, sizeClass)} />
      {activity && <Tag label={ACTIVITY_LABELS[activity]} icon={ACTIVITY_ICONS[activity]} />}
      {isSeen && <Tag label="Seen" icon="check" color={colors.statusSuccess} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
