import { MAX_DISH_COUNTS } from '../limits';
import type { Recipe } from '../recipe/types';
import type { Timestamp } from '../time';
import { createDish, createScheduledSteps } from './dish';
import { deriveMealState, isMealInPlanning } from './mealState';
import {
  getDishServeTime,
  getDishSteps,
  getServeTime,
  isMealClosed,
  planSteps,
  shiftPendingSteps,
} from './plan';
import type { Dish, Meal, MealMode } from './types';

export type AddDishError = 'limitReached' | 'duplicate';

type MealOptions = Pick<Meal, 'id' | 'serveAt'> &
  Partial<Pick<Meal, 'title' | 'mode'>>;

const DEFAULT_TITLES = { dinner: 'Dinner', holiday: 'Holiday meal' };

export function createMeal({
  id,
  serveAt,
  mode = 'dinner',
  title = DEFAULT_TITLES[mode],
}: MealOptions): Meal {
  return {
    id,
    title,
    serveAt,
    delayMin: 0,
    mode,
    state: 'draft',
    cookCount: 1,
    ovenCount: 1,
    dishes: [],
    steps: [],
  };
}

/** Restores the backward schedule: of every dish in planning, afterwards only of `recipeId`. */
function rebuildPlan(meal: Meal, recipeId?: string): Meal {
  const steps = meal.dishes.flatMap(dish =>
    isMealInPlanning(meal) || dish.recipeId === recipeId
      ? planSteps(getDishSteps(meal, dish), getDishServeTime(meal, dish))
      : getDishSteps(meal, dish),
  );
  return { ...meal, steps, state: deriveMealState(meal) };
}

/** Whether conflict resolution has moved a step of a meal in planning. */
export function hasMovedSteps(meal: Meal): boolean {
  const { steps } = rebuildPlan(meal);
  return steps.some(
    (step, index) => step.plannedStart !== meal.steps[index]?.plannedStart,
  );
}

function findDish(meal: Meal, recipeId: string): Dish | undefined {
  return meal.dishes.find(dish => dish.recipeId === recipeId);
}

function updateDish(meal: Meal, recipeId: string, fields: Partial<Dish>): Meal {
  return {
    ...meal,
    dishes: meal.dishes.map(dish =>
      dish.recipeId === recipeId ? { ...dish, ...fields } : dish,
    ),
  };
}

function replaceSteps(meal: Meal, recipe: Recipe): Meal {
  const steps = [
    ...meal.steps.filter(step => step.recipeId !== recipe.id),
    ...createScheduledSteps(recipe),
  ];
  return rebuildPlan({ ...meal, steps }, recipe.id);
}

export function addDish(meal: Meal, recipe: Recipe): Meal | AddDishError {
  if (findDish(meal, recipe.id)) {
    return 'duplicate';
  }
  if (meal.dishes.length >= MAX_DISH_COUNTS[meal.mode]) {
    return 'limitReached';
  }
  const usedColors = meal.dishes.map(dish => dish.color);
  const dishes = [...meal.dishes, createDish(recipe, usedColors)];
  return replaceSteps({ ...meal, dishes }, recipe);
}

export function removeDish(meal: Meal, recipeId: string): Meal {
  if (!findDish(meal, recipeId)) {
    return meal;
  }
  return rebuildPlan({
    ...meal,
    dishes: meal.dishes.filter(dish => dish.recipeId !== recipeId),
    steps: meal.steps.filter(step => step.recipeId !== recipeId),
  });
}

/** Copies an edited `recipe` into a meal in planning. Any other meal keeps its own copy. */
export function refreshDish(meal: Meal, recipe: Recipe): Meal {
  const dish = findDish(meal, recipe.id);
  if (!dish || !isMealInPlanning(meal)) {
    return meal;
  }
  const usedColors = meal.dishes
    .filter(otherDish => otherDish !== dish)
    .map(otherDish => otherDish.color);
  const refreshedMeal = updateDish(meal, recipe.id, {
    ...createDish(recipe, usedColors),
    ...getDishSettings(dish, recipe),
  });
  return replaceSteps(refreshedMeal, recipe);
}

/** The cook's choices for `dish`. Servings that were never changed follow `recipe`. */
function getDishSettings(dish: Dish, { listedServings }: Recipe) {
  const keepsServings =
    listedServings !== null && dish.servings !== dish.listedServings;
  return {
    servings: keepsServings ? dish.servings : listedServings,
    serveOffsetMin: dish.serveOffsetMin,
  };
}

/** Has no effect on a dish without `listedServings`. */
export function setDishServings(
  meal: Meal,
  recipeId: string,
  servings: number,
): Meal {
  return findDish(meal, recipeId)?.listedServings
    ? updateDish(meal, recipeId, { servings })
    : meal;
}

export function setDishServeOffset(
  meal: Meal,
  recipeId: string,
  serveOffsetMin: number,
): Meal {
  const dish = findDish(meal, recipeId);
  return dish && dish.serveOffsetMin !== serveOffsetMin
    ? rebuildPlan(updateDish(meal, recipeId, { serveOffsetMin }), recipeId)
    : meal;
}

/** Moves the pending steps together, so resolved conflicts stay resolved. Clears `delayMin`. */
export function setServeAt(meal: Meal, serveAt: Timestamp): Meal {
  const shiftedMeal = shiftPendingSteps(meal, serveAt - getServeTime(meal));
  return { ...shiftedMeal, serveAt, delayMin: 0 };
}

export function setMealMode(meal: Meal, mode: MealMode): Meal | 'limitReached' {
  if (meal.dishes.length > MAX_DISH_COUNTS[mode]) {
    return 'limitReached';
  }
  const hasDefaultTitle = meal.title === DEFAULT_TITLES[meal.mode];
  const title = hasDefaultTitle ? DEFAULT_TITLES[mode] : meal.title;
  return { ...meal, mode, title };
}

/** Rebuilds the plan, because its conflicts were resolved for the previous counts. */
export function setKitchen(
  meal: Meal,
  { cookCount, ovenCount }: Pick<Meal, 'cookCount' | 'ovenCount'>,
): Meal {
  return cookCount === meal.cookCount && ovenCount === meal.ovenCount
    ? meal
    : rebuildPlan({ ...meal, cookCount, ovenCount });
}

export function cancelMeal(meal: Meal): Meal {
  return isMealClosed(meal) ? meal : { ...meal, state: 'cancelled' };
}

/** Plans `meal` again from the current `recipes`; a dish whose recipe is absent is omitted. */
export function copyMeal(
  meal: Meal,
  { id, serveAt }: Pick<Meal, 'id' | 'serveAt'>,
  recipes: readonly Recipe[],
): Meal {
  const mealRecipes = recipes.filter(recipe => findDish(meal, recipe.id));
  const dishes = meal.dishes.filter(dish =>
    mealRecipes.some(recipe => recipe.id === dish.recipeId),
  );
  return mealRecipes.reduce<Meal>(refreshDish, {
    ...meal,
    id,
    serveAt,
    delayMin: 0,
    state: 'draft',
    dishes,
    steps: [],
  });
}
