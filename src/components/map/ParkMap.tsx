import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useContent } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import { useMapAppearance } from '../../hooks/useMapAppearance';
import { usePosition } from '../../hooks/usePosition';
import { buildBaseStyle } from '../../services/map/baseStyle';
import { MAX_ZOOM, MIN_ZOOM } from '../../services/map/camera';
import type { CameraController } from '../../services/map/CameraController';
import { buildPositionOverlay } from '../../services/map/overlays/positionOverlay';
import { getMapDirectory } from '../../services/pack/manifest';
import { type MapAppearance, mapPalettes, TOUCH_TARGET_SIZE } from '../../theme';
import type { MapCanvasHandle, MapOverlay, MapTap } from '../../types/map';

const CAMERA_DURATION_MS = 450;

interface ParkMapProps {
  camera: CameraController;
  /** Lowest first. The visitor's position is drawn above them. */
  overlays: MapOverlay[];
  isInteractive?: boolean;
  tappableLayerIds?: string[];
  onTap?(tap: MapTap): void;
  onUserGesture?(): void;
  style?: StyleProp<ViewStyle>;
}

interface StyledCanvasProps extends Omit<ParkMapProps, 'style'> {
  mapDirectory: string;
  appearance: MapAppearance;
}

function StyledCanvas({
  camera,
  overlays,
  isInteractive = true,
  tappableLayerIds = [],
  onTap,
  onUserGesture,
  mapDirectory,
  appearance,
}: StyledCanvasProps): ReactElement | null {
  const { adapters, packStorage } = useServices();
  const canvas = useRef<MapCanvasHandle>(null);
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const [initialCamera] = useState(camera.store.getState);
  const [baseStyle] = useState(() =>
    buildBaseStyle(packStorage, mapDirectory, mapPalettes[appearance]),
  );
  const position = usePosition(state => state);
  const positionOverlay = useMemo(() => buildPositionOverlay(position), [position]);

  useEffect(() => () => camera.detachCanvas(), [camera]);

  return (
    initialCamera && (
      <adapters.MapCanvas
        ref={canvas}
        baseStyle={baseStyle}
        overlays={[...overlays, positionOverlay]}
        initialCamera={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        isInteractive={isInteractive}
        tappableLayerIds={tappableLayerIds}
        tapRadius={TOUCH_TARGET_SIZE / 4}
        onReady={() =>
          camera.attachCanvas(target => canvas.current?.moveCamera({ ...target, durationMs }))
        }
        onCameraChange={nextCamera => camera.handleMoveEnd(nextCamera)}
        onUserGesture={() => onUserGesture?.()}
        onTap={tap => onTap?.(tap)}
      />
    )
  );
}

/** The offline map in the day or night style, with the visitor's position. */
export function ParkMap({ style, ...canvasProps }: ParkMapProps): ReactElement {
  const { camera } = canvasProps;
  const { manifest } = useContent().pack;
  const mapDirectory = useMemo(() => getMapDirectory(manifest), [manifest]);
  const appearance = useMapAppearance();
  const hasLayout = useStore(camera.store, state => state !== null);

  return (
    <View
      testID="park-map"
      style={[styles.map, { backgroundColor: mapPalettes[appearance].outside }, style]}
      onLayout={event => camera.setViewport(event.nativeEvent.layout)}
    >
      {/* A new style gets a new canvas, because a native style change reorders overlay layers. */}
      {hasLayout && (
        <StyledCanvas
          key={`${mapDirectory} ${appearance}`}
          mapDirectory={mapDirectory}
          appearance={appearance}
          {...canvasProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
