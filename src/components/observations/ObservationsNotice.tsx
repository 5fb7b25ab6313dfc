import type { ReactElement } from 'react';
import type { Species } from '../../types/species';
import { Banner } from '../common/Banner';

/** Explains why `species` has no map. */
export function ObservationsNotice({ species }: { species: Species }): ReactElement {
  return species.isLocationSensitive ? (
    <Banner
      tone="info"
      icon="shield-lock-outline"
      title="Locations withheld"
      message="Poachers target this species, so Veldmark never shows where it has been seen."
    />
  ) : (
    <Banner
      tone="info"
      icon="map-marker-question-outline"
      title="No records yet"
      message="It occurs in the park, but the guide has no mapped sightings of it."
    />
  );
}
