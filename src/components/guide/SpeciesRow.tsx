import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeenSpeciesIds } from '../../context/ChecklistContext';
import { colors, radii, spacing } from '../../theme';
import type { Species } from '../../types/species';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';

interface SpeciesRowProps {
  species: Species;
  /** Replaces the scientific name, to show why a search found the species. */
  otherName?: string;
  onSelect(speciesId: string): void;
}

export function SpeciesRow({ species, otherName, onSelect }: SpeciesRowProps): ReactElement {
  const isSeen = useSeenSpeciesIds().has(species.id);
  const hasCall = species.soundId !== null;
  const subtitle = otherName ? `Also called ${otherName}` : species.scientificName;
  const labelParts = [species.commonName, subtitle, isSeen && 'seen', hasCall && 'has a call'];
  return (
    <ListRow
      title={species.commonName}
      subtitle={subtitle}
      subtitleVariant={otherName ? 'small' : 'smallItalic'}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<SpeciesThumbnail species={species} />}
      trailing={
        <>
          {isSeen && <Icon name="check-circle" size={20} color={colors.statusSuccess} />}
          {hasCall && (
            <View style={styles.callBadge}>
              <Icon name="volume-high" size={18} color={colors.accent} />
            </View>
          )}
        </>
      }
      onPress={() => onSelect(species.id)}
    />
  );
}

const styles = StyleSheet.create({
  callBadge: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
