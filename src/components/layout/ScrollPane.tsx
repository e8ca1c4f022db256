import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

interface ScrollPaneProps {
  ref?: RefObject<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column with the page gutter. For long lists use FlashList. */
export function ScrollPane({ ref, contentStyle, children }: ScrollPaneProps) {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const handleScroll = useRevealFocusedInput(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
