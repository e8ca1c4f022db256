import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { spacing } from '../theme';

/**
 * Scrolls the focused input into view after the keyboard has shrunk the scroll
 * view. Returns the scroll view's `onScroll` handler.
 */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>) {
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const scrollView = scrollRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, top, _w, height) =>
        input?.measureInWindow((_inputX, inputTop, _inputW, inputHeight) => {
          const overlap = inputTop + inputHeight + spacing.xl - (top + height);
          // An input taller than the viewport keeps its first line visible.
          const distance = Math.min(overlap, inputTop - top);
          if (distance > 0) {
            scrollView.scrollTo({ y: offsetRef.current + distance });
          }
        }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  };
}
