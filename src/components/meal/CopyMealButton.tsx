import { addDays } from 'date-fns/addDays';
import { useState } from 'react';

import { combineDayAndTime } from '../../domain/calendar';
import type { Meal } from '../../domain/schedule';
import { useMealActions } from '../../hooks/useMealActions';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useCurrentMinute } from '../../hooks/useTime';
import { AppButton, SystemDateTimePicker, type ButtonVariant } from '../forms';

interface CopyMealButtonProps {
  meal: Meal;
  variant?: ButtonVariant;
}

/** Asks for a date, and replaces the current screen with the planner of the copy. */
export function CopyMealButton({ meal, variant }: CopyMealButtonProps) {
  const navigation = useStackNavigation();
  const now = useCurrentMinute();
  const { copyMealTo } = useMealActions(meal);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <AppButton
        variant={variant}
        label="Cook this again"
        onPress={() => setIsPicking(true)}
      />
      <SystemDateTimePicker
        mode={isPicking ? 'date' : null}
        value={addDays(now, 1).getTime()}
        onPick={async day =>
          navigation.replace('MealPlanner', {
            mealId: await copyMealTo(combineDayAndTime(day, meal.serveAt)),
          })
        }
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
