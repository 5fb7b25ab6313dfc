import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Coordinate } from '../../../types/geo';
import type { Species } from '../../../types/species';
import { Button } from '../../common/Button';
import { SpeciesThumbnail } from '../../common/SpeciesThumbnail';
import { DistanceCard } from './DistanceCard';
import { SheetLayout } from './SheetLayout';

interface SpeciesPointSheetProps {
  title: string;
  subtitle: string;
  coordinate: Coordinate;
  /** Undefined if the installed pack lacks the species. */
  species: Species | undefined;
}

/** The sheet of a position at which a species was seen. */
export function SpeciesPointSheet({
  title,
  subtitle,
  coordinate,
  species,
}: SpeciesPointSheetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      leading={species && <SpeciesThumbnail species={species} />}
    >
      <DistanceCard destination={coordinate} />
      {species && (
        <Button
          label="Open in the guide"
          icon="book-open-page-variant"
          variant="secondary"
          onPress={() => navigation.navigate('Species', { speciesId: species.id })}
        />
      )}
    </SheetLayout>
  );
}
