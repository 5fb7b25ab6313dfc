import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PlantCandidate } from '../../../services/identify/plantCandidates';
import { spacing } from '../../../theme';
import { Banner } from '../../common/Banner';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { CandidateCard } from './CandidateCard';

interface CandidatesPageProps {
  candidates: PlantCandidate[];
  visitorPhotoUri: string;
  onChangePhotos(): void;
  onOpenFilters(): void;
}

export function CandidatesPage({
  candidates,
  visitorPhotoUri,
  onChangePhotos,
  onOpenFilters,
}: CandidatesPageProps): ReactElement {
  return (
    <>
      {candidates.length === 0 ? (
        <EmptyState
          icon="image-search-outline"
          title="No confident match"
          message="Narrow it down by height, colours and habitat instead."
          action={{
            label: 'Use the plant filters',
            icon: 'filter-outline',
            variant: 'primary',
            onPress: onOpenFilters,
          }}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <Banner
            tone="warning"
            icon="alert-outline"
            message="These are guesses and are often wrong. Never use them to decide that a plant is safe to eat or touch."
          />
          {candidates.map(candidate => (
            <CandidateCard
              key={candidate.species.id}
              candidate={candidate}
              visitorPhotoUri={visitorPhotoUri}
            />
          ))}
          <Button label="Not your plant? Use the filters" variant="link" onPress={onOpenFilters} />
        </ScrollView>
      )}
      <BottomBar>
        <Button
          label="Change photos"
          icon="image-edit-outline"
          variant="secondary"
          onPress={onChangePhotos}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
