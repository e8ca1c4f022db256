import { AccessibilityInfo, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { formatCount } from '../../domain/format';
import { MAX_SOURCE_IMAGE_COUNT } from '../../domain/limits';
import type { ImportPage } from '../../hooks/useImportPages';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppButton } from '../forms';
import { Column, ScrollPane, SectionTitle } from '../layout';
import { AppText } from '../ui';
import { PageTile } from './PageTile';

export interface PageListProps {
  pages: ImportPage[];
  onAdd: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (id: string) => void;
}

const TILE_GAP = 12;
const FOUR_COLUMN_MIN_WIDTH = 600;

export function PageList({ pages, onAdd, onMove, onRemove }: PageListProps) {
  const scrollRef = useAnimatedRef<ScrollView>();
  const { width } = useWindowLayout();
  const isFull = pages.length >= MAX_SOURCE_IMAGE_COUNT;

  function moveAndAnnounce(fromIndex: number, toIndex: number) {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to page ${toIndex + 1}`);
  }

  return (
    <ScrollPane ref={scrollRef}>
      <Column gap="none">
        <SectionTitle title={formatCount(pages.length, 'page')}>
          <AppButton
            variant="text"
            icon="plus"
            label="Add pages"
            isDisabled={isFull}
            onPress={onAdd}
          />
        </SectionTitle>
        {pages.length > 1 && (
          <AppText variant="detail" color="secondaryText">
            {isFull && `A recipe holds up to ${MAX_SOURCE_IMAGE_COUNT} pages. `}
            Hold and drag to change the reading order.
          </AppText>
        )}
      </Column>
      <Sortable.Grid
        data={pages}
        columns={width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2}
        columnGap={TILE_GAP}
        rowGap={TILE_GAP}
        customHandle
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <PageTile
            page={item}
            index={index}
            pageCount={pages.length}
            onMove={moveAndAnnounce}
            onRemove={onRemove}
          />
        )}
      />
    </ScrollPane>
  );
}
