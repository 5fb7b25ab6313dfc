import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { SpeciesThumbnail } from '../../common/SpeciesThumbnail';
import { Touchable } from '../../common/Touchable';

export function SpeciesLinks({ speciesIds }: { speciesIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const { speciesById } = useContent();
  return (
    <View style={styles.links}>
      {speciesIds
        .flatMap(speciesId => speciesById.get(speciesId) ?? [])
        .map(species => (
          <Touchable
            key={species.id}
            onPress={() => navigation.navigate('Species', { speciesId: species.id })}
            style={styles.link}
          >
            <SpeciesThumbnail species={species} size={40} />
            <AppText variant="smallStrong" style={styles.name}>
              {species.commonName}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  link: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
});
