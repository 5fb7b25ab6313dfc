import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function ChecklistScreen(): ReactElement {
  return <Screen title="Checklist" />;
}
