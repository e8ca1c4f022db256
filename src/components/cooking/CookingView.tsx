import { useCallback, useDeferredValue } from 'react';

import { getProgress, getRunningSteps } from '../../domain/cooking';
import { formatList } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { useScrollToTop } from '../../hooks/useScrollToTop';
import { IllustratedMessage } from '../feedback';
import { PrepTip } from '../meal/PrepTip';
import { TimelineLayout } from '../meal/TimelineLayout';
import { AlarmWarning } from './AlarmWarning';
import type { CookingSheet } from './cookingSheet';
import { CurrentSteps } from './CurrentSteps';
import { MealOverview } from './MealOverview';

interface CookingViewProps {
  meal: Meal;
  onOpenSheet: (sheet: CookingSheet) => void;
}

export function CookingView({ meal, onOpenSheet }: CookingViewProps) {
  const { listRef, paneRef } = useScrollToTop(meal);
  const openStep = useCallback(
    (stepId: string) => onOpenSheet({ name: 'step', stepId }),
    [onOpenSheet],
  );
  const openCheck = useCallback(
    (stepId: string) => onOpenSheet({ name: 'check', stepId }),
    [onOpenSheet],
  );
  // The cards answer a tap at once; the chart and the timeline follow at a lower priority.
  const deferredMeal = useDeferredValue(meal);
  const hasBegun =
    getProgress(meal).completedCount > 0 || getRunningSteps(meal).length > 0;
  return (
    <TimelineLayout
      ref={listRef}
      paneRef={paneRef}
      meal={deferredMeal}
      showsProgress
      onPressStep={openStep}
      header={<MealOverview meal={deferredMeal} onOpenSheet={onOpenSheet} />}>
      {meal.state === 'finished' ? (
        <IllustratedMessage
          artwork="served"
          title="Dinner is served"
          message={`${formatList(meal.dishes.map(dish => dish.title))}. Enjoy!`}
        />
      ) : (
        <>
          <AlarmWarning />
          {!hasBegun && <PrepTip meal={meal} />}
          <CurrentSteps meal={meal} onDone={openCheck} />
        </>
      )}
    </TimelineLayout>
  );
}
