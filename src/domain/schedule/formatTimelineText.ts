import { scaleStepText } from '../amount';
import type { Timestamp } from '../time';
import { getScaleFactor } from './dish';
import { getServeTime } from './plan';
import { getTimeline } from './timeline';
import type { AdvancePrepStep, Dish, Meal } from './types';

function formatDirection(
  dish: Dish,
  { number, text }: AdvancePrepStep,
): string {
  const factor = getScaleFactor(dish);
  const scaledText = scaleStepText(text, dish.ingredientTexts, factor);
  return `${dish.title}, step ${number}: ${scaledText}`;
}

/** The plan as plain text for the share sheet, with scaled amounts. */
export function formatTimelineText(
  meal: Meal,
  formatTime: (time: Timestamp) => string,
): string {
  const advancePrepLines = meal.dishes.flatMap(dish =>
    dish.advancePrepSteps.map(step => formatDirection(dish, step)),
  );
  const timelineLines = getTimeline(meal).map(
    ({ dish, step }) =>
      `${formatTime(step.plannedStart)} · ${formatDirection(dish, step)}`,
  );
  return [
    [meal.title, `Serve at ${formatTime(getServeTime(meal))}`],
    advancePrepLines.length > 0 ? ['Do ahead', ...advancePrepLines] : [],
    timelineLines,
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
