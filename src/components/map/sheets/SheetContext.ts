import { createRequiredContext } from '../../../context/createRequiredContext';
import type { GestureResponderHandlers } from 'react-native';
import type { MapSelection } from '../../../types/map';

interface SheetContextValue {
  scrollOffset: { current: number };
  /** Spread onto the header: the sheet is dragged by its header only. */
  dragHandlers: GestureResponderHandlers;
  /** Null when there is no earlier sheet to return to. */
  goBack: (() => void) | null;
  close(): void;
  pushSelection(selection: MapSelection): void;
}

export const [SheetContext, useSheet] = createRequiredContext<SheetContextValue>('SheetContext');
