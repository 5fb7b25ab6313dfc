import type { Coordinate } from '../../types/geo';
import type { SelectedFeature } from '../../types/map';
import type { FieldNote, Place } from '../../types/park';
import type { RecentSighting } from '../../types/sighting';
import { findWithinRadius } from '../../utils/geo';

export const NEARBY_RADIUS_M = 5000;

export type NearbyItem = Extract<SelectedFeature, { kind: 'place' | 'fieldNote' | 'sighting' }> & {
  distanceM: number;
};

interface NearbySources {
  places: readonly Place[];
  fieldNotes: readonly FieldNote[];
  sightings: readonly RecentSighting[];
}

/** Returns everything within 5 km of `center`, nearest first. */
export function findNearbyItems(
  center: Coordinate,
  { places, fieldNotes, sightings }: NearbySources,
): NearbyItem[] {
  return [
    ...findWithinRadius(places, center, NEARBY_RADIUS_M).map(({ item, distanceM }): NearbyItem => ({
      kind: 'place',
      place: item,
      distanceM,
    })),
    ...findWithinRadius(fieldNotes, center, NEARBY_RADIUS_M).map(
      ({ item, distanceM }): NearbyItem => ({ kind: 'fieldNote', note: item, distanceM }),
    ),
    ...findWithinRadius(sightings, center, NEARBY_RADIUS_M).map(
      ({ item, distanceM }): NearbyItem => ({ kind: 'sighting', sighting: item, distanceM }),
    ),
  ].sort((first, second) => first.distanceM - second.distanceM);
}
