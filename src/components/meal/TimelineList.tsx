import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode, type Ref } from 'react';

import {
  getServeTime,
  getTimeline,
  type Meal,
  type TimelineEntry,
} from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { Column, PaneList, SectionTitle } from '../layout';
import { AdvancePrepList } from './AdvancePrepList';
import { ServeRow } from './ServeRow';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  ref?: Ref<FlashListRef<TimelineEntry>>;
  meal: Meal;
  /** Adds each step's state and ingredients. */
  showsProgress?: boolean;
  /** Scrolls with the list. */
  header?: ReactNode;
  onPressStep: (stepId: string) => void;
}

/** Every step of the meal in start order, below any "Do ahead" steps. */
export function TimelineList({
  ref,
  meal,
  showsProgress,
  header,
  onPressStep,
}: TimelineListProps) {
  const { formatShortTime } = useDateFormats();
  const entries = useMemo(() => getTimeline(meal), [meal]);
  const serveTime = getServeTime(meal);
  // The header changes on every tap in Cooking; a stable callback keeps the rows from following it.
  const renderEntry = useCallback(
    ({ item }: { item: TimelineEntry }) => (
      <TimelineRow
        {...item}
        startLabel={formatShortTime(item.step.plannedStart, serveTime)}
        showsProgress={showsProgress}
        onPress={onPressStep}
      />
    ),
    [formatShortTime, serveTime, showsProgress, onPressStep],
  );
  return (
    <PaneList
      ref={ref}
      data={entries}
      keyExtractor={({ step }) => step.id}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <AdvancePrepList meal={meal} />
          {entries.length > 0 && <SectionTitle title="Timeline" />}
        </Column>
      }
      renderItem={renderEntry}
      ListFooterComponent={
        entries.length > 0 ? <ServeRow serveTime={serveTime} /> : null
      }
    />
  );
}
