import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PlantMatching } from '../../../hooks/usePlantMatching';
import { MAX_PHOTO_COUNT } from '../../../services/identify/plantCandidates';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';
import { Section } from '../../common/Section';
import { PhotoGrid } from './PhotoGrid';
import { PhotoStatusBanner } from './PhotoStatusBanner';
import { PhotoTip } from './PhotoTip';

interface PhotoSelectionPageProps {
  matching: PlantMatching;
}

function getSubmitLabel({ isUploading, uploadFailure }: PlantMatching): string {
  if (isUploading) {
    return 'Finding matches';
  }
  return uploadFailure ? 'Retry' : 'Find matches';
}

export function PhotoSelectionPage({ matching }: PhotoSelectionPageProps): ReactElement {
  const { photos, isPicking, isUploading, addPhotos } = matching;
  const isOnline = useIsOnline();
  const sourceButtonProps = {
    variant: 'secondary',
    isDisabled: isPicking || isUploading || photos.length === MAX_PHOTO_COUNT,
    style: styles.sourceButton,
  } as const;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title={`Your photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}>
          <PhotoGrid photos={photos} isDisabled={isUploading} onRemove={matching.removePhoto} />
          <View style={styles.sourceButtons}>
            <Button
              {...sourceButtonProps}
              label="Camera"
              icon="camera-outline"
              onPress={() => addPhotos('camera')}
            />
            <Button
              {...sourceButtonProps}
              label="Library"
              icon="image-multiple-outline"
              onPress={() => addPhotos('library')}
            />
          </View>
        </Section>
        <Section title="What to expect">
          <AppText variant="small" color={colors.textSubtle}>
            A rough first guess. Most photos find no match, and more than half of the suggestions
            are wrong. Photos are sent without their location and are not kept.
          </AppText>
        </Section>
        <Section title="Photo tip">
          <PhotoTip />
        </Section>
      </ScrollView>
      <BottomBar>
        <PhotoStatusBanner matching={matching} isOnline={isOnline} />
        <Button
          label={getSubmitLabel(matching)}
          icon={matching.uploadFailure ? 'refresh' : 'magnify'}
          isBusy={isUploading}
          isDisabled={photos.length === 0 || isPicking || !isOnline}
          onPress={matching.uploadPhotos}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  sourceButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  sourceButton: { flexGrow: 1 },
});
