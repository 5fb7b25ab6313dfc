import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useDragToClose } from '../../../hooks/useDragToClose';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import type { MapSheets } from '../../../hooks/useMapSheets';
import { colors, radii, SHEET_MAX_HEIGHT_FRACTION } from '../../../theme';
import { SheetBody } from './SheetBody';
import { SheetContext } from './SheetContext';

const TRANSITION_DURATION_MS = 280;

interface MapSheetProps {
  sheets: MapSheets;
}

/** The one bottom sheet. It leaves the map usable and swaps its content. */
export function MapSheet({ sheets }: MapSheetProps): ReactElement {
  const { page, canGoBack, goBack, close, showSelection } = sheets;
  const isOpen = page !== undefined;
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_DURATION_MS;
  const { dragHandlers, dragOffset } = useDragToClose(close);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // The last page stays mounted while the sheet slides out.
  const [visiblePage, setVisiblePage] = useState(page);
  if (isOpen && page !== visiblePage) {
    setVisiblePage(page);
  }

  useHardwareBack(isOpen, goBack);

  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      hasBackdrop={false}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      useNativeDriver
      onModalWillShow={() => dragOffset.set(0)}
      style={styles.modal}
    >
      <Animated.View
        testID="map-sheet"
        onAccessibilityEscape={goBack}
        style={[styles.sheet, dragStyle]}
      >
        {visiblePage && (
          <SheetContext
            value={{
              scrollOffset: visiblePage.scrollOffset,
              dragHandlers,
              goBack: canGoBack ? goBack : null,
              close,
              pushSelection: selection => showSelection(selection, 'push'),
            }}
          >
            <SheetBody key={visiblePage.id} content={visiblePage.content} />
          </SheetContext>
        )}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: `${SHEET_MAX_HEIGHT_FRACTION * 100}%`,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}, 0 -4px 16px rgba(0, 0, 0, 0.3)`,
  },
});
