import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { colors, radii } from '../../theme';
import type { Species } from '../../types/species';
import { CATEGORY_SILHOUETTES, Silhouette } from './Silhouette';

interface SpeciesThumbnailProps {
  species: Pick<Species, 'category' | 'thumbnailPath'>;
  size?: number;
}

/** Shows the category's silhouette for a species without a photo. */
export function SpeciesThumbnail({ species, size = 56 }: SpeciesThumbnailProps): ReactElement {
  const { packStorage } = useServices();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {species.thumbnailPath === null ? (
        <Silhouette
          name={CATEGORY_SILHOUETTES[species.category]}
          size={size * 0.58}
          color={colors.textHint}
        />
      ) : (
        <Image
          source={{ uri: packStorage.getFileUri(species.thumbnailPath) }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});
