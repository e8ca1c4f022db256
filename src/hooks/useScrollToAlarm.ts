import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { TimelineEntry } from '../domain/schedule';
import { useRingingSteps } from './useTimers';

/** Scrolls Cooking to the top, where expired timers are listed, whenever one more rings. */
export function useScrollToAlarm(mealId: string) {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const paneRef = useRef<ScrollView>(null);
  const ringingCount = useRingingSteps().filter(
    ({ meal }) => meal.id === mealId,
  ).length;
  useEffect(() => {
    if (ringingCount > 0) {
      listRef.current?.scrollToOffset({
        offset: 0,
        animated: false,
        skipFirstItemOffset: true,
      });
      paneRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [ringingCount]);
  return { listRef, paneRef };
}
