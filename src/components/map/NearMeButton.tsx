import type { ReactElement } from 'react';
import { useIsOutsidePark } from '../../hooks/useIsOutsidePark';
import { usePosition } from '../../hooks/usePosition';
import type { MapSelection } from '../../types/map';
import { IconButton } from '../common/IconButton';

interface NearMeButtonProps {
  onSelect(selection: MapSelection): void;
}

/** Opens Nearby at the visitor's position. It shows only with a current fix in the park. */
export function NearMeButton({ onSelect }: NearMeButtonProps): ReactElement | null {
  const fix = usePosition(state => (state.status === 'current' ? state.fix : null));
  const isOutsidePark = useIsOutsidePark();
  if (!fix || isOutsidePark) {
    return null;
  }
  return (
    <IconButton
      icon="map-marker-radius"
      label="What’s near me"
      variant="floating"
      onPress={() => onSelect({ kind: 'nearby', coordinate: fix })}
    />
  );
}
