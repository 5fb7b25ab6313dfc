import type { MapSelection, SelectedFeature } from '../../types/map';
import type { RecentSighting } from '../../types/sighting';
import type { ParkContent } from '../content/parkContent';
import { findVegetationName } from '../content/parkQueries';
import { findRoadSegment, listRoadSegments } from '../content/roadQueries';

/** Resolves to undefined if the selection no longer exists, such as an expired sighting. */
export async function loadSelectedFeature(
  selection: MapSelection,
  content: ParkContent,
  sightings: readonly RecentSighting[],
): Promise<SelectedFeature | undefined> {
  switch (selection.kind) {
    case 'place': {
      const place = content.places.find(({ id }) => id === selection.id);
      return place && { kind: 'place', place };
    }
    case 'fieldNote': {
      const note = content.fieldNotes.find(({ id }) => id === selection.id);
      return note && { kind: 'fieldNote', note };
    }
    case 'sighting': {
      const sighting = sightings.find(({ id }) => id === selection.id);
      return sighting && { kind: 'sighting', sighting };
    }
    case 'pride': {
      const pride = content.prides.find(({ id }) => id === selection.id);
      return pride && { kind: 'pride', pride, coordinate: selection.coordinate };
    }
    case 'road': {
      const road = content.roads.find(({ ref }) => ref === selection.id);
      return (
        road && { kind: 'road', road, segments: await listRoadSegments(content.database, road.ref) }
      );
    }
    case 'roadSegment': {
      const segment = await findRoadSegment(content.database, selection.id);
      return segment && { kind: 'roadSegment', segment };
    }
    case 'nearby':
      return {
        ...selection,
        vegetationName: await findVegetationName(content.database, selection.coordinate),
      };
    case 'checklistEntry':
      return selection;
  }
}
