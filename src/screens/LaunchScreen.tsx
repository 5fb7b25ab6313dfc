import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function LaunchScreen(): ReactElement {
  return <Screen title="Veldmark" />;
}
