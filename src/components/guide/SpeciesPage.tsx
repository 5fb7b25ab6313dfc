import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpeciesDetail } from '../../hooks/useSpeciesDetail';
import { colors } from '../../theme';
import type { Species } from '../../types/species';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { SpeciesArticle } from './SpeciesArticle';
import { SpeciesTopBar } from './SpeciesTopBar';

const PHOTO_ASPECT_RATIO = 4 / 3;
const PHOTO_MAX_HEIGHT_FRACTION = 0.4;
/** Below the status bar. */
const PLACEHOLDER_HEIGHT = 168;

interface SpeciesPageProps {
  species: Species;
  onBack(): void;
  onOpenPhoto(photoIndex: number): void;
  onOpenSpecies(speciesId: string): void;
  onAddToChecklist(): void;
}

export function SpeciesPage({
  species,
  onBack,
  onOpenPhoto,
  onOpenSpecies,
  onAddToChecklist,
}: SpeciesPageProps): ReactElement {
  const detail = useSpeciesDetail(species);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  const hasPlaceholder = detail?.photos.length === 0;
  const photoHeight = hasPlaceholder
    ? insets.top + PLACEHOLDER_HEIGHT
    : Math.round(Math.min(width / PHOTO_ASPECT_RATIO, height * PHOTO_MAX_HEIGHT_FRACTION));

  return (
    <View style={styles.page}>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={[styles.photoFrame, { height: photoHeight }]}>
          {hasPlaceholder && <PhotoPlaceholder category={species.category} />}
          {detail && !hasPlaceholder && (
            <PhotoCarousel
              photos={detail.photos}
              size={{ width, height: photoHeight }}
              onOpenPhoto={onOpenPhoto}
            />
          )}
        </View>
        {detail && (
          <SpeciesArticle species={species} detail={detail} onOpenSpecies={onOpenSpecies} />
        )}
      </Animated.ScrollView>
      <SpeciesTopBar
        title={species.commonName}
        photoHeight={photoHeight}
        scrollOffset={scrollOffset}
        onBack={onBack}
      />
      <BottomBar>
        <Button label="Add to checklist" icon="plus" onPress={onAddToChecklist} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  photoFrame: { backgroundColor: colors.surface },
});
