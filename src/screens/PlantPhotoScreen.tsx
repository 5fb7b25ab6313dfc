import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PlantPhotoScreen(): ReactElement {
  return <Screen title="PlantPhoto" />;
}
