import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePosition } from '../../hooks/usePosition';
import { getPlaceLabel } from '../../services/map/placeLabels';
import type { MapSelection } from '../../types/map';
import type { Place } from '../../types/park';
import { findWithinRadius } from '../../utils/geo';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { DistanceText } from '../position/DistanceText';
import { LocationPrompt } from '../position/LocationPrompt';
import { StalePositionNote } from '../position/StalePositionNote';
import { MARKER_BADGES } from './markerBadges';

interface FacilityResultsProps {
  places: Place[];
  onSelect(selection: MapSelection): void;
}

/** Lists the places that have a facility, nearest first if the position is known. */
export function FacilityResults({ places, onSelect }: FacilityResultsProps): ReactElement {
  const sortedPlaces = usePosition(
    useShallow(({ fix }) =>
      fix ? findWithinRadius(places, fix, Infinity).map(({ item }) => item) : places,
    ),
  );
  return (
    <>
      <LocationPrompt />
      <StalePositionNote />
      {sortedPlaces.map(place => (
        <ListRow
          key={place.id}
          title={place.name}
          subtitle={[getPlaceLabel(place), place.accessNote].filter(Boolean).join(' · ')}
          leading={<IconBadge {...MARKER_BADGES[place.type]} />}
          trailing={<DistanceText destination={place} variant="smallStrong" />}
          onPress={() => onSelect({ kind: 'place', id: place.id })}
        />
      ))}
    </>
  );
}
