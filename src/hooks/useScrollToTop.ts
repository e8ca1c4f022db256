import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Meal, TimelineEntry } from '../domain/schedule';
import { useRingingSteps } from './useTimers';

/** Scrolls Cooking to the top, where the running timers are, whenever one more rings or the meal finishes. */
export function useScrollToTop({ id, state }: Meal) {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const paneRef = useRef<ScrollView>(null);
  const ringingCount = useRingingSteps().filter(
    ({ meal }) => meal.id === id,
  ).length;
  const isFinished = state === 'finished';
  useEffect(() => {
    if (ringingCount > 0 || isFinished) {
      listRef.current?.scrollToOffset({
        offset: 0,
        animated: false,
        skipFirstItemOffset: true,
      });
      paneRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [ringingCount, isFinished]);
  return { listRef, paneRef };
}
