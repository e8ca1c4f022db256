import { useCallback } from 'react';

import { getProgress, getRunningSteps } from '../../domain/cooking';
import { formatList } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { useScrollToAlarm } from '../../hooks/useScrollToAlarm';
import { IllustratedMessage } from '../feedback';
import { Column, SectionTitle } from '../layout';
import { ConflictBanners } from '../meal/ConflictBanners';
import { MealChart } from '../meal/MealChart';
import { PrepTip } from '../meal/PrepTip';
import { TimelineLayout } from '../meal/TimelineLayout';
import { AlarmWarning } from './AlarmWarning';
import type { CookingSheet } from './cookingSheet';
import { CurrentSteps } from './CurrentSteps';

interface CookingViewProps {
  meal: Meal;
  onOpenSheet: (sheet: CookingSheet) => void;
}

export function CookingView({ meal, onOpenSheet }: CookingViewProps) {
  const { listRef, paneRef } = useScrollToAlarm(meal.id);
  const openStep = useCallback(
    (stepId: string) => onOpenSheet({ name: 'step', stepId }),
    [onOpenSheet],
  );
  const hasBegun =
    getProgress(meal).completedCount > 0 || getRunningSteps(meal).length > 0;
  return (
    <TimelineLayout
      ref={listRef}
      paneRef={paneRef}
      meal={meal}
      showsProgress
      onPressStep={openStep}
      header={
        <Column>
          <SectionTitle title="At a glance" />
          <MealChart meal={meal} />
          <ConflictBanners
            meal={meal}
            onResolve={() => onOpenSheet({ name: 'conflicts' })}
          />
        </Column>
      }>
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
          <CurrentSteps
            meal={meal}
            onDone={stepId => onOpenSheet({ name: 'check', stepId })}
          />
        </>
      )}
    </TimelineLayout>
  );
}
