import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { silhouettePaths } from '../../assets/silhouettes.generated';

export type SilhouetteName = keyof typeof silhouettePaths;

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
