import { getScaleFactor as getServingsFactor } from '../amount';
import { findLeastUsedColor, type RecipeColor } from '../recipe/colors';
import { formatOvenTemperature } from '../recipe/ovenTemperature';
import type { Recipe, Step } from '../recipe/types';
import type { StepTimer } from '../step/types';
import { countAdvancePrepSteps, splitStep } from './tasks';
import type { Dish, ScheduledStep } from './types';

/** `usedColors` are those of the meal's other dishes. */
export function createDish(recipe: Recipe, usedColors: RecipeColor[]): Dish {
  return {
    recipeId: recipe.id,
    title: recipe.title,
    color: usedColors.includes(recipe.color)
      ? findLeastUsedColor(usedColors)
      : recipe.color,
    listedServings: recipe.listedServings,
    servings: recipe.listedServings,
    serveOffsetMin: 0,
    ingredientTexts: recipe.ingredients.map(ingredient => ingredient.text),
    ingredientSections: recipe.ingredients.map(
      ({ section }) => section ?? null,
    ),
    advancePrepSteps: recipe.steps
      .slice(0, countAdvancePrepSteps(recipe.steps))
      .map((step, index) => ({ number: index + 1, text: step.text })),
    unconfirmedStepNumbers: recipe.steps.flatMap((step, index) =>
      step.timeConfirmed ? [] : [index + 1],
    ),
  };
}

export function getScaleFactor({ servings, listedServings }: Dish): number {
  return getServingsFactor(listedServings, servings);
}

function getTimers({ durationMin, timers, label }: Step): StepTimer[] {
  if (!durationMin) {
    return [];
  }
  const durationSec = durationMin * 60;
  return timers.length > 0
    ? timers
    : [{ label, durationSec, reminderSec: null, endsWithFlip: false }];
}

/** The direction's full text stays with its other work, which may be far away in the timeline. */
function describePreheat(step: Step): string {
  return step.ovenTemperatureF
    ? `${step.label} to ${formatOvenTemperature(step.ovenTemperatureF, [
        step,
      ])}.`
    : `${step.label}.`;
}

/** The planned times are 0 until `planSteps` assigns them. */
export function createScheduledSteps(recipe: Recipe): ScheduledStep[] {
  const advancePrepCount = countAdvancePrepSteps(recipe.steps);
  return recipe.steps.slice(advancePrepCount).flatMap((step, stepIndex) =>
    splitStep(step).map((task, taskIndex) => ({
      id: `${recipe.id}:${step.id}:${taskIndex}`,
      recipeId: recipe.id,
      number: advancePrepCount + stepIndex + 1,
      text:
        step.additionalTask && taskIndex === 0
          ? describePreheat(step)
          : step.text,
      label: task.label,
      kind: task.kind,
      durationMin: task.durationMin,
      timers: getTimers(task),
      usesHeat: task.usesHeat,
      usesOven: task.usesOven,
      section: step.section ?? null,
      isSilent:
        task.kind === 'active' && !task.usesHeat && task.timers.length === 0,
      overlapsPreviousStep: step.overlapsPreviousStep,
      ovenTemperatureF:
        task.usesOven || task.kind === 'preheat' ? step.ovenTemperatureF : null,
      plannedStart: 0,
      plannedEnd: 0,
      state: 'pending',
      timerIndex: 0,
      startedAt: null,
      endsAt: null,
      addedSec: 0,
      pausedRemainingSec: null,
      alarmDismissedAt: null,
      completedAt: null,
    })),
  );
}
