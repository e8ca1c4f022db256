import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

interface PaneListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

// By default FlashList keeps the first visible row in place, which would hide rows added above it.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A virtualized list with the page gutter. */
export function PaneList<Item>(listProps: PaneListProps<Item>) {
  return (
    <View style={styles.pane}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  content: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
