import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapControls } from '../components/map/MapControls';
import { MapStatusBar } from '../components/map/MapStatusBar';
import { MapTopBar } from '../components/map/MapTopBar';
import { FieldNoteNotice } from '../components/map/notices/FieldNoteNotice';
import { GateCountdownNotice } from '../components/map/notices/GateCountdownNotice';
import { PositionNotice } from '../components/map/notices/PositionNotice';
import { ParkMap } from '../components/map/ParkMap';
import { MapSheet } from '../components/map/sheets/MapSheet';
import { useCameraController } from '../hooks/useCameraController';
import { useFollowPosition } from '../hooks/useFollowPosition';
import { useMapOverlays } from '../hooks/useMapOverlays';
import { useMapSheets } from '../hooks/useMapSheets';
import type { TabScreenProps } from '../navigation/routes';
import { resolveTap, TAPPABLE_LAYER_IDS } from '../services/map/tapResolution';
import { MAP_TOP_BAR_HEIGHT, spacing } from '../theme';
import type { MapSelection } from '../types/map';

const CONTROLS_CLEARANCE = 60;

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  const insets = useSafeAreaInsets();
  const camera = useCameraController({
    padding: {
      top: insets.top + MAP_TOP_BAR_HEIGHT + spacing.md,
      right: CONTROLS_CLEARANCE,
      bottom: CONTROLS_CLEARANCE,
      left: 0,
    },
  });
  const sheets = useMapSheets(camera);
  const overlays = useMapOverlays(sheets.page?.content);
  const { isFollowing, startFollowing, stopFollowing } = useFollowPosition(
    camera,
    sheets.hasSelection,
  );

  function openSelection(selection: MapSelection): void {
    sheets.showSelection(selection, 'replace');
  }

  const focus = route.params?.focus;
  const consumeFocus = useEffectEvent((selection: MapSelection) => {
    navigation.setParams({ focus: undefined });
    stopFollowing();
    sheets.showSelection(selection, 'focus');
  });
  useEffect(() => {
    if (focus) {
      consumeFocus(focus);
    }
  }, [focus]);

  return (
    <View style={styles.screen}>
      <MapStatusBar />
      <ParkMap
        camera={camera}
        overlays={overlays}
        tappableLayerIds={TAPPABLE_LAYER_IDS}
        onTap={tap => openSelection(resolveTap(tap))}
        onUserGesture={stopFollowing}
      />
      <View style={[styles.floatingControls, { top: insets.top }]}>
        <MapTopBar
          onSearchPress={() => navigation.navigate('MapSearch')}
          onLayersPress={() => sheets.showPanel('layers')}
        />
        {!sheets.page && (
          <>
            <PositionNotice onLocatePress={startFollowing} />
            <GateCountdownNotice onPress={() => sheets.showPanel('gateTimes')} />
            <FieldNoteNotice onSelect={openSelection} />
            <MapControls
              camera={camera}
              isFollowing={isFollowing}
              onLocatePress={startFollowing}
              onSelect={openSelection}
            />
          </>
        )}
      </View>
      <MapSheet sheets={sheets} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  floatingControls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
});
