import { formatList, formatMinutes } from '../../domain/format';
import {
  getPlanWarnings,
  getServeTime,
  type PlanWarning,
} from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import type { Planner } from '../../hooks/usePlanner';
import { useStartCooking } from '../../hooks/useStartCooking';
import { useStatusTime } from '../../hooks/useTime';
import { Banner } from '../feedback';

interface PlanNoticesProps {
  planner: Planner;
}

/** What blocks Start, and what the cook may want to change first. */
export function PlanNotices({
  planner: { meal, reviewRecipe },
}: PlanNoticesProps) {
  const now = useStatusTime();
  const { formatTimeWithDay } = useDateFormats();
  const { startLate } = useStartCooking(meal);
  const isBlocked = meal.state === 'draft';

  function renderWarning(warning: PlanWarning, index: number) {
    switch (warning.type) {
      case 'startsInPast': {
        const serveLabel = formatTimeWithDay(warning.laterServeTime, now);
        const label = isBlocked
          ? `Serve later at ${serveLabel}`
          : `Start now, serve later at ${serveLabel}`;
        return (
          <Banner
            key={index}
            icon="clock-alert-outline"
            title="The first step is in the past."
            action={{ label, onPress: startLate }}
          />
        );
      }
      case 'nightStart': {
        const startLabel = formatTimeWithDay(
          warning.step.plannedStart,
          getServeTime(meal),
        );
        return (
          <Banner
            key={index}
            icon="weather-night"
            title={`A step starts at ${startLabel}.`}
            message={`“${warning.step.label}” falls at night.`}
          />
        );
      }
      case 'longWait':
        return (
          <Banner
            key={index}
            icon="timer-sand"
            title={`${warning.dish.title} waits ${formatMinutes(
              warning.waitMin,
            )}.`}
            message="Keep it hot, or chill it, until you serve."
          />
        );
    }
  }

  return (
    <>
      {meal.dishes
        .filter(dish => dish.unconfirmedStepNumbers.length > 0)
        .map(({ recipeId, title, unconfirmedStepNumbers: numbers }) => (
          <Banner
            key={recipeId}
            icon="timer-alert-outline"
            title={`${title}:`}
            message={`confirm the time of ${
              numbers.length === 1 ? 'step' : 'steps'
            } ${formatList(numbers.map(String))}.`}
            action={{
              label: 'Review',
              accessibilityLabel: `Review ${title}`,
              onPress: () => reviewRecipe(recipeId),
            }}
          />
        ))}
      {getPlanWarnings(meal, now).map(renderWarning)}
    </>
  );
}
