import {
  applyCookingAction,
  type CookingAction,
} from '../../src/domain/cooking';
import type { Recipe, Step } from '../../src/domain/recipe/types';
import { addDish, createMeal, type Meal } from '../../src/domain/schedule';
import { MINUTE_MS, type Timestamp } from '../../src/domain/time';
import { buildRecipe, buildStep, createTestId } from './recipe';

/** 18:00 in the local time zone. */
export const SERVE_AT: Timestamp = new Date(2027, 0, 15, 18).getTime();

/** The instant `offsetMin` after `SERVE_AT`; negative is before it. */
export function getTimeAt(offsetMin: number): Timestamp {
  return SERVE_AT + offsetMin * MINUTE_MS;
}

type MealOptions = Partial<Parameters<typeof createMeal>[0]>;

/** A meal of `recipes` that is served at `SERVE_AT`, in holiday mode if it needs to be. */
export function buildMeal(
  recipes: Recipe[] = [buildRecipe()],
  options: MealOptions = {},
): Meal {
  const emptyMeal = createMeal({
    id: createTestId(),
    serveAt: SERVE_AT,
    mode: recipes.length > 4 ? 'holiday' : 'dinner',
    ...options,
  });
  return recipes.reduce((meal, recipe) => {
    const result = addDish(meal, recipe);
    if (typeof result === 'string') {
      throw new Error(`addDish returned ${result} for recipe ${recipe.id}.`);
    }
    return result;
  }, emptyMeal);
}

/** `buildMeal` after `startCooking`, with every step pending. */
export function buildCookingMeal(
  recipes?: Recipe[],
  options?: MealOptions,
): Meal {
  const meal = buildMeal(recipes, options);
  return applyCookingAction(meal, { type: 'startCooking' }, meal.serveAt);
}

/** Applies each action at its offset in minutes from `SERVE_AT`. */
export function applyActions(
  meal: Meal,
  actions: [offsetMin: number, action: CookingAction][],
): Meal {
  return actions.reduce(
    (result, [offsetMin, action]) =>
      applyCookingAction(result, action, getTimeAt(offsetMin)),
    meal,
  );
}

/** The planned start of each step, in minutes from `SERVE_AT`. */
export function getStartOffsets(meal: Meal): number[] {
  return meal.steps.map(step => (step.plannedStart - SERVE_AT) / MINUTE_MS);
}

/** `buildMeal` with one recipe per list of steps. */
export function buildMealFromSteps(...stepLists: Step[][]): Meal {
  return buildMeal(stepLists.map(steps => buildRecipe({ steps })));
}

/** `buildCookingMeal` with one recipe per list of steps. */
export function buildCookingMealFromSteps(...stepLists: Step[][]): Meal {
  return buildCookingMeal(stepLists.map(steps => buildRecipe({ steps })));
}

type StepBuilder = (
  durationMin: number | null,
  overrides?: Partial<Step>,
) => Step;

function createStepBuilder(defaults: Partial<Step>): StepBuilder {
  return (durationMin, overrides) =>
    buildStep({ ...defaults, durationMin, ...overrides });
}

const OVEN = { usesOven: true, ovenTemperatureF: 350 };

export const buildPrepStep = createStepBuilder({
  label: 'Chop onions',
  kind: 'active',
});
export const buildFryStep = createStepBuilder({
  label: 'Fry onions',
  kind: 'active',
  usesHeat: true,
});
export const buildSimmerStep = createStepBuilder({ usesHeat: true });
export const buildRestStep = createStepBuilder({ label: 'Rest dough' });
export const buildPreheatStep = createStepBuilder({
  ...OVEN,
  label: 'Preheat oven',
  kind: 'preheat',
});
export const buildBakeStep = createStepBuilder({
  ...OVEN,
  label: 'Bake pie',
  usesHeat: true,
});
