import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function ObservationsScreen(): ReactElement {
  return <Screen title="Observations" />;
}
