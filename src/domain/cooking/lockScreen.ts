import type { Meal } from '../schedule/types';
import type { Timestamp } from '../time';
import { getNextSteps } from './nextSteps';
import { getAllRunningSteps, getCurrentTimer, type MealEntry } from './status';
import type { Countdown, LockScreenContent } from './types';

function getCountdowns({ meal, dish, step }: MealEntry): Countdown[] {
  const timer = getCurrentTimer(step);
  if (!timer || step.endsAt === null) {
    return [];
  }
  return [
    {
      mealId: meal.id,
      stepId: step.id,
      label: timer.label,
      dishTitle: dish.title,
      color: dish.color,
      endsAt: step.endsAt,
      durationSec: timer.durationSec,
    },
  ];
}

/** Covers the meals that are cooking. An expired timer is absent: its alarm replaces it. */
export function getLockScreenContent(
  meals: readonly Meal[],
  now: Timestamp,
): LockScreenContent {
  const [nextStep = null] = meals
    .filter(meal => meal.state === 'cooking')
    .flatMap(meal =>
      getNextSteps(meal, now).map(({ step, startsAt }) => ({
        mealId: meal.id,
        stepId: step.id,
        label: step.label,
        at: startsAt,
      })),
    )
    .sort((left, right) => left.at - right.at);
  const countdowns = getAllRunningSteps(meals)
    .flatMap(getCountdowns)
    .filter(countdown => countdown.endsAt > now);
  return { countdowns, nextStep };
}
