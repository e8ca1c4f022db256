import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {
  getHeading,
  type Line,
  type LineList,
} from '../../domain/recipe/lines';
import { useLineActions } from '../../hooks/useLineActions';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../ui';
import { useEditorContext } from './editorContext';

interface SortableLinesProps<Item> {
  list: LineList;
  lines: Item[];
  rowGap: number;
  scrollRef: AnimatedRef<ScrollView>;
  renderLine: (line: Item, index: number) => ReactNode;
}

const getLineId = (line: Line) => line.id;

/** Lines under their section headings, reordered by dragging the handle of a `LineHeader`. */
export function SortableLines<Item extends Line>({
  list,
  lines,
  rowGap,
  scrollRef,
  renderLine,
}: SortableLinesProps<Item>) {
  const { device } = useServices();
  const { registerLineView } = useEditorContext();
  const { reorderLine } = useLineActions();

  function renderItem({ item, index }: { item: Item; index: number }) {
    const heading = getHeading(lines, index);
    return (
      <View collapsable={false} ref={view => registerLineView(item.id, view)}>
        {heading !== '' && (
          <AppText
            role="heading"
            variant="detail"
            weight="semibold"
            color="secondaryText"
            style={styles.heading}>
            {heading}
          </AppText>
        )}
        {renderLine(item, index)}
      </View>
    );
  }

  if (lines.length === 0) {
    return null;
  }
  return (
    <Sortable.Grid
      data={lines}
      keyExtractor={getLineId}
      renderItem={renderItem}
      rowGap={rowGap}
      customHandle
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.02}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => device.playHaptic('selection')}
      onDragEnd={({ key, toIndex }) => reorderLine({ list, id: key }, toIndex)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
