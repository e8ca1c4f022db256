import { scaleStepText } from '../amount';
import type { Timestamp } from '../time';
import { getScaleFactor } from './dish';
import { getDishSteps, getServeTime } from './plan';
import { getTimeline } from './timeline';
import type { AdvancePrepStep, Dish, Meal, TimelineEntry } from './types';

function formatDirection(
  dish: Dish,
  { number, text }: AdvancePrepStep,
  qualifier = '',
): string {
  const factor = getScaleFactor(dish);
  const scaledText = scaleStepText(text, dish.ingredientTexts, factor);
  return `${dish.title}, step ${number}${qualifier}: ${scaledText}`;
}

function formatEntry(meal: Meal, { dish, step }: TimelineEntry): string {
  // A preheat and its other work share one direction, so the label tells them apart.
  const sharesDirection = getDishSteps(meal, dish).some(
    other => other !== step && other.number === step.number,
  );
  return formatDirection(dish, step, sharesDirection ? ` (${step.label})` : '');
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
    entry =>
      `${formatTime(entry.step.plannedStart)} · ${formatEntry(meal, entry)}`,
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
