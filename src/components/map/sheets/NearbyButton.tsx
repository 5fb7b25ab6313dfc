import type { ReactElement } from 'react';
import type { Coordinate } from '../../../types/geo';
import { Button } from '../../common/Button';
import { useSheet } from './SheetContext';

export function NearbyButton({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const { pushSelection } = useSheet();
  return (
    <Button
      label="What’s nearby"
      icon="map-marker-radius"
      variant="secondary"
      onPress={() => pushSelection({ kind: 'nearby', coordinate })}
    />
  );
}
