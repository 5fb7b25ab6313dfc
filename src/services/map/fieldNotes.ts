import type { Coordinate } from '../../types/geo';
import type { FieldNote, Place } from '../../types/park';
import { findWithinRadius } from '../../utils/geo';

/** Returns the notes whose radius covers `position`, nearest first. */
export function findCoveringNotes(notes: readonly FieldNote[], position: Coordinate): FieldNote[] {
  const maxRadiusM = Math.max(...notes.map(note => note.radiusM));
  return findWithinRadius(notes, position, maxRadiusM)
    .filter(({ item, distanceM }) => distanceM <= item.radiusM)
    .map(({ item }) => item);
}

/** Returns the notes that name `place`, then the others that cover it. */
export function findPlaceNotes(notes: readonly FieldNote[], place: Place): FieldNote[] {
  const namingNotes = notes.filter(note => note.placeId === place.id);
  return [...new Set([...namingNotes, ...findCoveringNotes(notes, place)])];
}
