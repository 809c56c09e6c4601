import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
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

  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    if (!bodyRef.current) return;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + spacing.xl - viewportHeightRef.current);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }, []);

  // On iOS the sheet has already shrunk when the keyboard is reported. On Android it shrinks later.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    if (Keyboard.isVisible()) scrollToFocusedInput();
  }

  return { scrollViewRef, bodyRef, handleViewportLayout };
}
