import { useCallback, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { Line } from '../domain/recipe/lines';

/** Scrolls the editor to a line. `contentRef` belongs on a view that wraps the scrolled content. */
export function useScrollToLine() {
  const scrollRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);
  const lineViews = useRef(new Map<string, View>()).current;
  const lastLineIdRef = useRef<string | null>(null);
  const reducesMotion = useReducedMotion();

  const registerLineView = useCallback(
    (id: string, view: View | null) => {
      if (view) {
        lineViews.set(id, view);
      } else {
        lineViews.delete(id);
      }
    },
    [lineViews],
  );

  /** Repeated calls cycle through `lines`. */
  function scrollToNextLine(lines: readonly Line[]) {
    const lastIndex = lines.findIndex(({ id }) => id === lastLineIdRef.current);
    const line = lines[(lastIndex + 1) % lines.length];
    if (!line) {
      return;
    }
    lastLineIdRef.current = line.id;
    AccessibilityInfo.announceForAccessibility(line.text);
    contentRef.current?.measureInWindow((_contentX, contentTop) =>
      lineViews.get(line.id)?.measureInWindow((_lineX, lineTop) =>
        scrollRef.current?.scrollTo({
          y: lineTop - contentTop,
          animated: !reducesMotion,
        }),
      ),
    );
  }

  return { scrollRef, contentRef, registerLineView, scrollToNextLine };
}
