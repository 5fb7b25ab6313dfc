import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useSpeciesDetail } from '../../../hooks/useSpeciesDetail';
import { formatCredit } from '../../../services/guide/mediaLabels';
import { formatLikelihood, type PlantCandidate } from '../../../services/identify/plantCandidates';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Silhouette } from '../../common/Silhouette';
import { Touchable } from '../../common/Touchable';

interface CaptionedPhotoProps {
  uri: string | undefined;
  caption: string;
}

function CaptionedPhoto({ uri, caption }: CaptionedPhotoProps): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.frame}>
        {uri === undefined ? (
          <Silhouette name="tree" size={64} color={colors.textHint} />
        ) : (
          <Image source={{ uri }} aria-label={caption} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <AppText variant="caption" color={colors.textHint} numberOfLines={2}>
        {caption}
      </AppText>
    </View>
  );
}

interface CandidateCardProps {
  candidate: PlantCandidate;
  visitorPhotoUri: string;
}

export function CandidateCard({
  candidate: { species, score },
  visitorPhotoUri,
}: CandidateCardProps): ReactElement {
  const navigation = useNavigation();
  const { packStorage } = useServices();
  const guidePhoto = useSpeciesDetail(species)?.photos[0];
  const likelihood = formatLikelihood(score);
  return (
    <Touchable
      aria-label={`${species.commonName}, ${likelihood}`}
      onPress={() => navigation.navigate('Species', { speciesId: species.id })}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="heading">{species.commonName}</AppText>
            <AppText variant="smallItalic" color={colors.textSubtle}>
              {species.scientificName}
            </AppText>
            <AppText variant="smallStrong" color={colors.accent}>
              {likelihood}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.textHint} />
        </View>
        <View style={styles.photos}>
          <CaptionedPhoto uri={visitorPhotoUri} caption="Your photo" />
          <CaptionedPhoto
            uri={guidePhoto && packStorage.getFileUri(guidePhoto.filePath)}
            caption={guidePhoto ? `Guide · ${formatCredit(guidePhoto)}` : 'Guide'}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  photos: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});
