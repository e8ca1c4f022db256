import { formatList } from '../domain/format';
import { hasMovedSteps, type Meal } from '../domain/schedule';
import type { ToastContent } from './useToast';

const listTitles = (meals: Meal[]) => formatList(meals.map(meal => meal.title));

/** Tells the cook what saving a recipe did to the meals that hold it. */
export function describeRecipeSave(
  recipeId: string,
  rebuiltMeals: Meal[],
  previousMeals: ReadonlyMap<string, Meal>,
): ToastContent {
  const cookingMeals = [...previousMeals.values()].filter(
    ({ state, dishes }) =>
      state === 'cooking' && dishes.some(dish => dish.recipeId === recipeId),
  );
  const unscheduledMeals = rebuiltMeals.filter(
    ({ id, state }) =>
      state === 'draft' && previousMeals.get(id)?.state === 'scheduled',
  );
  const resetsMovedSteps = rebuiltMeals
    .flatMap(({ id }) => previousMeals.get(id) ?? [])
    .some(hasMovedSteps);
  const warnings = [
    unscheduledMeals.length > 0 &&
      `Back to draft until every time is confirmed: ${listTitles(
        unscheduledMeals,
      )}.`,
    resetsMovedSteps && '“Fix it” was reset.',
    cookingMeals.length > 0 &&
      `Already cooking, so not changed: ${listTitles(cookingMeals)}.`,
  ].filter(Boolean);
  if (rebuiltMeals.length === 0 && warnings.length === 0) {
    return { message: 'Recipe saved' };
  }
  const summary =
    rebuiltMeals.length > 0
      ? `Saved. Rebuilt the plan for ${listTitles(rebuiltMeals)}.`
      : 'Saved.';
  return {
    message: [summary, ...warnings].join(' '),
    tone: warnings.length > 0 ? 'warning' : 'success',
  };
}
