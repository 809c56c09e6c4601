import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, TextInput, type View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface FocusedInputScroll {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  bodyRef: RefObject<View | null>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused input visible when the keyboard shortens a sheet's scroll view. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const bodyRef = useRef<View>(null);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || !bodyRef.current) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + spacing.xl - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }

  return { scrollViewRef, bodyRef, handleViewportLayout };
}
