import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PhotoViewerScreen(): ReactElement {
  return <Screen title="PhotoViewer" />;
}
