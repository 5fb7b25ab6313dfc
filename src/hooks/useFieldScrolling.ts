import { type RefCallback, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { spacing } from '../theme';

interface FieldScrolling<Name> {
  scrollViewProps: { ref: RefObject<ScrollView | null>; onLayout(event: LayoutChangeEvent): void };
  /** For the only child of the ScrollView. */
  contentRef: RefObject<View | null>;
  /** Returns the props of the View around a field's label, input and error. */
  getFieldProps(name: Name): { ref: RefCallback<View>; onLayout(): void };
  /** Null stops the automatic scrolling. */
  setActiveField(name: Name | null): void;
}

/** Keeps the active field of a form in view as it grows or as the keyboard shrinks the viewport. */
export function useFieldScrolling<Name extends string>(): FieldScrolling<Name> {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef<Partial<Record<Name, View | null>>>({});
  const activeName = useRef<Name>(null);
  const viewportHeight = useRef(0);

  function scrollToActiveField(): void {
    if (activeName.current === null || !contentRef.current) {
      return;
    }
    fieldViews.current[activeName.current]?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + spacing.md - viewportHeight.current);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
      },
    );
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout(event) {
        viewportHeight.current = event.nativeEvent.layout.height;
        scrollToActiveField();
      },
    },
    contentRef,
    getFieldProps: name => ({
      ref(view) {
        fieldViews.current[name] = view;
      },
      onLayout() {
        if (name === activeName.current) {
          scrollToActiveField();
        }
      },
    }),
    setActiveField(name) {
      activeName.current = name;
      scrollToActiveField();
    },
  };
}
