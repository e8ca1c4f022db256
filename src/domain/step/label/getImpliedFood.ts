import { type Action } from '../words/actions';
import { AROMATICS, UNBAKED_FOODS } from '../words/foods';
import { ADDITION_VERBS, RISING_VERBS, SOLID_FOOD_VERBS } from '../words/verbs';
import { isSeasoning, type Food } from './findFood';

/** What a verb with no object can refer to. */
export interface FoodContext {
  /** The latest main food. */
  mainFood: string | null;
  /** The latest object. */
  recentFood: Food | null;
  /** What the latest prepared pan is made for. */
  panFood: string | null;
}

export const EMPTY_FOOD_CONTEXT: FoodContext = {
  mainFood: null,
  recentFood: null,
  panFood: null,
};

/** Null for a seasoning, or for "ingredients". */
function getFoodName(food: Food | null): string | null {
  return food && !isSeasoning(food) && !food.name.endsWith('ingredients')
    ? food.name
    : null;
}

/** Null also for a staple, a vessel or an unlisted noun. */
function getSolidFoodName(food: Food | null): string | null {
  return food?.role === 'main' || food?.role === 'other'
    ? getFoodName(food)
    : null;
}

/** Only this step and the one before it count, since an earlier food may be in another pan. */
function getStoveFood(
  { mainFood, recentFood }: FoodContext,
  previous: FoodContext,
): string | null {
  const recentName = getFoodName(recentFood);
  const previousName = getSolidFoodName(previous.recentFood);
  if (recentFood?.role === 'other') {
    return recentName ?? mainFood ?? previousName;
  }
  // "Add the stock and simmer" simmers what the stock was added to; flour is cooked itself.
  if (
    recentFood?.role === 'staple' &&
    recentName !== 'flour' &&
    previous.recentFood?.role === 'main'
  ) {
    return mainFood ?? previousName;
  }
  return mainFood ?? recentName ?? previousName;
}

/**
 * The food of a verb with no object. `step` covers this step so far and `previous` the steps before
 * it. `earlierName` is the result of `findEarlierFood`.
 */
export function getImpliedFood(
  action: Action,
  step: FoodContext,
  previous: FoodContext,
  earlierName: string | null,
): string | null {
  const { category, verb } = action;
  if (RISING_VERBS.has(verb)) {
    return 'dough';
  }
  if (ADDITION_VERBS.has(verb)) {
    return null;
  }
  const recent = step.recentFood ?? previous.recentFood;
  if (verb === 'heat') {
    return recent?.name ?? null;
  }
  if (verb === 'melt') {
    return recent?.role === 'main' ? null : recent?.name ?? null;
  }
  const previousMainFood =
    previous.recentFood?.role === 'main' ? previous.mainFood : null;
  if (verb === 'bring_to_boil') {
    return step.mainFood ?? earlierName ?? previousMainFood;
  }
  // "Add the milk and mash" mashes what the milk was added to.
  if (SOLID_FOOD_VERBS.has(verb) && !getSolidFoodName(step.recentFood)) {
    const previousName = getSolidFoodName(previous.recentFood);
    return (
      step.mainFood ??
      (verb === 'knead' ? 'dough' : earlierName ?? previousName)
    );
  }
  if (category === 'work') {
    return recent?.name === 'salt' ? step.mainFood : recent?.name ?? null;
  }
  // "Add the oil and turn to coat" turns what the oil was added to.
  if (category === 'minor') {
    return step.recentFood?.role === 'other' || recent?.role === 'main'
      ? getFoodName(recent)
      : step.mainFood;
  }
  const mainFood = step.mainFood ?? previous.mainFood;
  if (category === 'stove') {
    const name = getStoveFood(step, previous);
    return action.isHandsOff && AROMATICS.has(name ?? '')
      ? step.mainFood
      : name;
  }
  if (category === 'oven') {
    return mainFood && !UNBAKED_FOODS.has(mainFood)
      ? mainFood
      : step.panFood ?? previous.panFood;
  }
  const panFood = verb === 'cool' ? previous.panFood : null;
  return (
    mainFood ??
    panFood ??
    (recent?.role === 'other' ? getFoodName(recent) : null)
  );
}
