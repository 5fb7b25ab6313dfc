import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function IdentifyScreen(): ReactElement {
  return <Screen title="Identify" />;
}
