import type { Activity } from '../grammar/resolveActivities';
import type { Clause } from '../grammar/splitSentences';
import { getText, type Token } from '../grammar/tokenizeText';
import { isHandwork } from '../words/actions';
import { DETERMINERS, FALLBACK_OBJECTS, UNCOOKED_FORMS } from '../words/foods';
import { CAUSATIVE_VERBS, MIXING_VERBS } from '../words/verbs';
import { findEarlierFood } from './findEarlierFood';
import { findTestedFood, isSeasoning, type Food } from './findFood';
import {
  EMPTY_FOOD_CONTEXT,
  getImpliedFood,
  type FoodContext,
} from './getImpliedFood';
import { readObjects } from './readObjects';

/** What follows the verb in a label: "in" and "cream" for "Stir in cream". */
export interface VerbObject {
  particle: string | null;
  name: string;
  /** False for the "heat" of "Reduce heat". */
  isFood: boolean;
}

function readFallbackObject(
  tokens: readonly Token[],
  { objectStart }: Clause,
): VerbObject | null {
  const word = getText(tokens, objectStart);
  const particle = word === 'from' || word === 'off' ? word : null;
  const start = objectStart + (particle ? 1 : 0);
  const name = getText(
    tokens,
    start + (getText(tokens, start) === 'the' ? 1 : 0),
  );
  return FALLBACK_OBJECTS.has(name) ? { particle, name, isFood: false } : null;
}

function recordFood(context: FoodContext, food: Food): void {
  if (food.role === 'vessel') {
    context.panFood = food.content ?? context.panFood;
  } else if (!context.recentFood || !isSeasoning(food)) {
    context.recentFood = food;
  }
  if (food.role === 'main') {
    context.mainFood = food.name;
  }
}

/** What each of `activities` is done to, and the context for the next step. */
export function resolveObjects(
  tokens: readonly Token[],
  activities: readonly Activity[],
  previousContext: FoodContext,
): { objects: Map<Activity, VerbObject>; foodContext: FoodContext } {
  const objects = new Map<Activity, VerbObject>();
  const statedObjects = readObjects(tokens, activities);
  const step = { ...EMPTY_FOOD_CONTEXT };
  const previous = { ...previousContext };
  // "Let the dough rise" names the object before the verb.
  let subject: Food | null = null;
  activities.forEach((activity, index) => {
    const { action, appliance, clause, isAside } = activity;
    if (appliance) {
      objects.set(activity, { particle: null, name: appliance, isFood: false });
    }
    if (!action || appliance) {
      return;
    }
    const stated = statedObjects[index];
    const food: Food | null =
      stated?.food ??
      subject ??
      (isHandwork(action) ? null : findTestedFood(tokens, clause));
    subject = CAUSATIVE_VERBS.has(action.verb) ? food : null;
    if (food) {
      objects.set(activity, {
        particle: stated?.particle ?? null,
        name: food.name,
        isFood: food.role !== 'vessel',
      });
      if (!isAside) {
        recordFood(step, food);
      }
    } else {
      // "Mix the following" has an object of its own, although not one that can be named.
      const hasOwnObject =
        isHandwork(action) &&
        DETERMINERS.has(getText(tokens, clause.objectStart));
      const name = getImpliedFood(
        action,
        step,
        hasOwnObject ? EMPTY_FOOD_CONTEXT : previous,
        findEarlierFood(tokens, activity),
      );
      // "Add the milk and whisk" whisks it in.
      const added =
        activities[index - 1]?.action?.verb === 'add'
          ? statedObjects[index - 1]?.food
          : null;
      const isMixedIn =
        added?.name === name &&
        added.role !== 'main' &&
        MIXING_VERBS.has(action.verb);
      const object =
        (action.category === 'minor' && readFallbackObject(tokens, clause)) ||
        (name && { particle: isMixedIn ? 'in' : null, name, isFood: true });
      if (object) {
        objects.set(activity, object);
      }
    }
    if (
      action.category === 'oven' &&
      UNCOOKED_FORMS.has(step.mainFood ?? previous.mainFood ?? '')
    ) {
      step.mainFood = null;
      previous.mainFood = null;
    }
  });
  const { mainFood, recentFood, panFood } = step;
  return {
    objects,
    foodContext: {
      mainFood: mainFood ?? previous.mainFood,
      recentFood: mainFood ? { name: mainFood, role: 'main' } : recentFood,
      panFood: panFood ?? previous.panFood,
    },
  };
}
