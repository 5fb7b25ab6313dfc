import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function GuideScreen(): ReactElement {
  return <Screen title="Guide" />;
}
