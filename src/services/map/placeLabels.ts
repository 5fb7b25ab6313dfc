import type { Place, PlaceType, Road } from '../../types/park';

export const PLACE_TYPE_LABELS: Record<PlaceType, string> = {
  camp: 'Camp',
  gate: 'Gate',
  picnic: 'Picnic site',
  waterhole: 'Waterhole',
  viewpoint: 'Viewpoint',
  historical: 'Historical site',
  other: 'Landmark',
};

export function isRestCamp(place: Place): boolean {
  return place.label === 'Rest camp';
}

export function getPlaceLabel(place: Place): string {
  return place.label ?? PLACE_TYPE_LABELS[place.type];
}

/** Returns, for example, "Gravel road · 19 km". */
export function getRoadLabel({ surface, lengthKm }: Road): string {
  return `${surface === 'tar' ? 'Tar' : 'Gravel'} road · ${Math.max(1, Math.round(lengthKm))} km`;
}

/** Returns the road's number, with its name where that adds to the number. */
export function getRoadTitle({ ref, name }: Road): string {
  return name === null || name === ref ? ref : `${ref} · ${name}`;
}
