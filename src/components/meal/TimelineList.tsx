import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactNode, type Ref } from 'react';

import { getStepStatus } from '../../domain/cooking';
import {
  getServeTime,
  getTimeline,
  type Meal,
  type TimelineEntry,
} from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStatusTime } from '../../hooks/useTime';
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
  const now = useStatusTime();
  const { formatShortTime } = useDateFormats();
  const entries = useMemo(() => getTimeline(meal), [meal]);
  const serveTime = getServeTime(meal);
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
      renderItem={({ item }) => (
        <TimelineRow
          {...item}
          startLabel={formatShortTime(item.step.plannedStart, serveTime)}
          status={showsProgress ? getStepStatus(item.step, now) : undefined}
          onPress={onPressStep}
        />
      )}
      ListFooterComponent={
        entries.length > 0 ? <ServeRow serveTime={serveTime} /> : null
      }
    />
  );
}
