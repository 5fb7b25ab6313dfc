import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { CandidatesPage } from '../components/identify/plantPhoto/CandidatesPage';
import { PhotoSelectionPage } from '../components/identify/plantPhoto/PhotoSelectionPage';
import { usePlantMatching } from '../hooks/usePlantMatching';
import type { RootScreenProps } from '../navigation/routes';

/** Opens from Identify with Plants selected, so going back returns to the plant filters. */
export function PlantPhotoScreen({ navigation }: RootScreenProps<'PlantPhoto'>): ReactElement {
  const matching = usePlantMatching();
  const { candidates, photos } = matching;
  return (
    <Screen
      title={candidates?.length ? 'Possible matches' : 'Identify from photo'}
      onBack={navigation.goBack}
    >
      {candidates ? (
        <CandidatesPage
          candidates={candidates}
          visitorPhotoUri={photos[0].uri}
          onChangePhotos={matching.clearCandidates}
          onOpenFilters={navigation.goBack}
        />
      ) : (
        <PhotoSelectionPage matching={matching} />
      )}
    </Screen>
  );
}
