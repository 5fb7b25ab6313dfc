import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

type ResultListProps<Row> = Pick<
  FlashListProps<Row>,
  'data' | 'keyboardShouldPersistTaps' | 'onScrollBeginDrag' | 'maintainVisibleContentPosition'
> & { ref: RefObject<FlashListRef<Row> | null> };

/** Props for a FlashList under a search field. It returns to the top whenever `rows` change. */
export function useResultListProps<Row>(rows: readonly Row[]): ResultListProps<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);
  return {
    ref,
    data: rows,
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: () => Keyboard.dismiss(),
    maintainVisibleContentPosition: { disabled: true },
  };
}
