import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function ChecklistFormScreen(): ReactElement {
  return <Screen title="ChecklistForm" />;
}
