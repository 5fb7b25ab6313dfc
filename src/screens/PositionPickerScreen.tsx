import { type ReactElement, useMemo, useState } from 'react';
import { PositionSummary } from '../components/checklist/PositionSummary';
import { BottomBar } from '../components/common/BottomBar';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ZoomableMap } from '../components/map/ZoomableMap';
import { useContent } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { useCameraController } from '../hooks/useCameraController';
import { useIsOutsidePark } from '../hooks/useIsOutsidePark';
import { useMapPalette } from '../hooks/useMapAppearance';
import type { RootScreenProps } from '../navigation/routes';
import { buildPickedPositionOverlay } from '../services/checklist/pickedPositionOverlay';
import { buildPointTarget, buildUniformPadding } from '../services/map/camera';
import { buildPlacesOverlay } from '../services/map/overlays/placesOverlay';
import { isOutsideParkMap } from '../services/position/parkBounds';
import { spacing } from '../theme';
import type { MapTap } from '../types/map';

/** Close enough to tell neighbouring roads apart. */
const PICK_ZOOM = 11;

/** The bottom padding clears the attribution. */
const WHOLE_PARK_PADDING = { ...buildUniformPadding(spacing.lg), bottom: 56 };

export function PositionPickerScreen({
  navigation,
  route,
}: RootScreenProps<'PositionPicker'>): ReactElement {
  const { places, extent } = useContent();
  const { positionTracker } = useServices();
  const palette = useMapPalette();
  const [position, setPosition] = useState(route.params.initialPosition);
  const lastFix = useIsOutsidePark() ? null : positionTracker.store.getState().fix;
  const initialCenter = route.params.initialPosition ?? lastFix;
  const camera = useCameraController(
    initialCenter ? buildPointTarget(initialCenter, PICK_ZOOM) : { padding: WHOLE_PARK_PADDING },
  );
  const overlays = [
    useMemo(() => buildPlacesOverlay(places, [], palette), [places, palette]),
    useMemo(() => buildPickedPositionOverlay(position), [position]),
  ];

  function movePin({ coordinate }: MapTap): void {
    if (!isOutsideParkMap(coordinate, extent)) {
      setPosition(coordinate);
      camera.centerOn(coordinate, PICK_ZOOM);
    }
  }

  return (
    <Screen title="Where was it?" onBack={navigation.goBack}>
      <ZoomableMap camera={camera} overlays={overlays} onTap={movePin} />
      <BottomBar>
        <PositionSummary
          position={position}
          hint={{ text: position ? 'Tap the map to move the pin' : 'Tap a spot in the park' }}
        />
        <Button
          label="Use this spot"
          isDisabled={!position}
          onPress={() =>
            position &&
            navigation.popTo('ChecklistForm', { pickedPosition: position }, { merge: true })
          }
        />
      </BottomBar>
    </Screen>
  );
}
