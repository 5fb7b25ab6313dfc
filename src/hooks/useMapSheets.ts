import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContent } from '../context/ContentContext';
import { useRecentSightings } from '../context/SightingsContext';
import type { Padding, Size } from '../services/map/camera';
import type { CameraController } from '../services/map/CameraController';
import { getHighlightBounds } from '../services/map/overlays/selectionOverlay';
import { loadSelectedFeature } from '../services/map/selection';
import { MAP_TOP_BAR_HEIGHT, SHEET_MAX_HEIGHT_FRACTION, spacing } from '../theme';
import type { MapSelection, SheetContent } from '../types/map';
import { usePreference } from './usePreference';

const FOCUS_ZOOM = 11;

/**
 * `replace` and `push` move the camera only if the sheet would hide the selection; `push` keeps the
 * current sheet for Back. `focus` always moves the camera to the selection.
 */
type SelectionMode = 'replace' | 'push' | 'focus';

export interface SheetPage {
  id: number;
  content: SheetContent;
  /** The sheet writes its scroll position here, so that Back returns to it. */
  scrollOffset: { current: number };
}

export interface MapSheets {
  /** Undefined while the sheet is closed. */
  page: SheetPage | undefined;
  /** True while the sheet describes something on the map, as opposed to showing a panel. */
  hasSelection: boolean;
  canGoBack: boolean;
  showSelection(selection: MapSelection, mode: SelectionMode): Promise<void>;
  showPanel(kind: 'layers' | 'gateTimes'): void;
  goBack(): void;
  close(): void;
}

export function useMapSheets(camera: CameraController): MapSheets {
  const parkContent = useContent();
  const sightings = useRecentSightings();
  const insets = useSafeAreaInsets();
  const [layers, setLayers] = usePreference('mapLayers');
  const [stack, setStack] = useState<SheetPage[]>([]);
  const pageCount = useRef(0);
  const latestSelection = useRef<MapSelection>(null);

  // The sheet holds a copy of a checklist entry, which another screen can edit or delete.
  const isFocused = useIsFocused();
  if (!isFocused && stack.at(-1)?.content.kind === 'checklistEntry') {
    setStack([]);
  }

  function getSheetPadding({ height }: Size): Padding {
    return {
      top: insets.top + MAP_TOP_BAR_HEIGHT + spacing.md,
      bottom: height * SHEET_MAX_HEIGHT_FRACTION + spacing.lg,
      left: spacing.xl,
      right: spacing.xl,
    };
  }

  function createPage(content: SheetContent): SheetPage {
    pageCount.current += 1;
    return { id: pageCount.current, content, scrollOffset: { current: 0 } };
  }

  function showStack(nextStack: SheetPage[], isFocusing = false): void {
    const content = nextStack.at(-1)?.content;
    const bounds = content && getHighlightBounds(content);
    setStack(nextStack);
    if (bounds && isFocusing) {
      camera.focusBounds(bounds, FOCUS_ZOOM, getSheetPadding);
    } else if (bounds) {
      camera.revealBounds(bounds, getSheetPadding);
    }
  }

  async function showSelection(selection: MapSelection, mode: SelectionMode): Promise<void> {
    latestSelection.current = selection;
    const feature = await loadSelectedFeature(selection, parkContent, sightings);
    if (!feature || latestSelection.current !== selection) {
      return;
    }
    if (feature.kind === 'sighting' && !layers.dailySightings) {
      setLayers({ ...layers, dailySightings: true });
    }
    const page = createPage(feature);
    showStack(mode === 'push' ? [...stack, page] : [page], mode === 'focus');
  }

  return {
    page: stack.at(-1),
    hasSelection: stack.some(({ content: { kind } }) => kind !== 'layers' && kind !== 'gateTimes'),
    canGoBack: stack.length > 1,
    showSelection,
    showPanel: kind => showStack([createPage({ kind })]),
    goBack: () => showStack(stack.slice(0, -1)),
    close: useCallback(() => setStack([]), []),
  };
}
