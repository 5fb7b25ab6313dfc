import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function SpeciesScreen(): ReactElement {
  return <Screen title="Species" />;
}
