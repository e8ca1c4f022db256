import { getServeTime, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { Banner } from '../feedback';
import { Column } from '../layout';
import { MealChart } from '../meal/MealChart';
import { MEAL_STATE_LABELS } from '../meal/mealText';

interface ClosedMealSummaryProps {
  meal: Meal;
}

/** Replaces the planner's form once the meal has been started or cancelled. */
export function ClosedMealSummary({ meal }: ClosedMealSummaryProps) {
  const { formatLongDate, formatTime } = useDateFormats();
  const serveTime = getServeTime(meal);
  const isFinished = meal.state === 'finished';
  return (
    <Column>
      <Banner
        icon={isFinished ? 'check-circle-outline' : 'information-outline'}
        tone={isFinished ? 'success' : 'neutral'}
        title={`${MEAL_STATE_LABELS[meal.state]}.`}
        message={`${formatLongDate(serveTime)}, ${formatTime(serveTime)}`}
      />
      {meal.dishes.length > 0 && <MealChart meal={meal} />}
    </Column>
  );
}
