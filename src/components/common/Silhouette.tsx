import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { silhouettePaths } from '../../assets/silhouettes.generated';
import type { Category } from '../../types/species';

export type SilhouetteName = keyof typeof silhouettePaths;

export const CATEGORY_SILHOUETTES: Record<Category, SilhouetteName> = {
  mammal: 'elephant',
  bird: 'sparrow',
  plant: 'tree',
  reptile: 'gecko',
  frog: 'frog',
  insect: 'beetle',
};

interface SilhouetteProps {
  name: SilhouetteName;
  size: number;
  color: string;
}

export function Silhouette({ name, size, color }: SilhouetteProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path d={silhouettePaths[name]} fill={color} />
    </Svg>
  );
}
