import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function SightingsScreen(): ReactElement {
  return <Screen title="Sightings" />;
}
