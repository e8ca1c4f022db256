import type { Activity } from '../grammar/resolveActivities';
import { getText, hasWord, type Token } from '../grammar/tokenizeText';
import { isHandwork } from '../words/actions';
import { BAKEWARE } from '../words/foods';
import {
  INDIRECT_VERBS,
  PLACEMENT_VERBS,
  VERB_PARTICLES,
  VESSEL_VERBS,
} from '../words/verbs';
import {
  findListedFood,
  findNamedFood,
  isSeasoning,
  readFood,
  type Food,
} from './findFood';

/** An object that the text states. `particle` is the "in" of "stir in the cream". */
interface StatedObject {
  particle: string | null;
  food: Food;
}

function readObject(
  tokens: readonly Token[],
  { clause, action }: Activity,
): StatedObject | null {
  if (!action || action.category === 'preheat') {
    return null;
  }
  const { verb } = action;
  const word = getText(tokens, clause.objectStart);
  const hasParticle =
    VERB_PARTICLES.get(word)?.has(verb) === true &&
    getText(tokens, clause.objectStart + 1) !== 'a';
  const range = {
    start: clause.objectStart + (hasParticle ? 1 : 0),
    end: clause.end,
  };
  const head = readFood(tokens, range);
  const isIndirect =
    INDIRECT_VERBS.has(verb) && (!head || head.role === 'vessel');
  const food = isIndirect ? findNamedFood(tokens, range) : head;
  // "Put the pan in the oven" bakes the food, not the pan.
  if (
    !food ||
    (food.role === 'vessel' && (hasParticle || !VESSEL_VERBS.has(verb)))
  ) {
    return null;
  }
  if (verb === 'add') {
    return {
      particle: null,
      food: (isSeasoning(food) && findListedFood(tokens, range)) || food,
    };
  }
  // "Put the fennel on a baking sheet" makes it what a later "roast" refers to.
  const isMain =
    food.role === 'other' &&
    PLACEMENT_VERBS.has(verb) &&
    hasWord(tokens, clause, BAKEWARE);
  return {
    particle: hasParticle ? word : null,
    food: isMain ? { ...food, role: 'main' } : food,
  };
}

/** The stated object of each of `activities`. In "Peel and dice the carrots" both verbs take the carrots. */
export function readObjects(
  tokens: readonly Token[],
  activities: readonly Activity[],
): (StatedObject | null)[] {
  const objects = activities.map(activity => readObject(tokens, activity));
  for (let index = activities.length - 2; index >= 0; index -= 1) {
    const { action, clause } = activities[index]!;
    const next = objects[index + 1];
    if (
      objects[index] ||
      !next ||
      next.particle ||
      !action ||
      !isHandwork(action)
    ) {
      continue;
    }
    const word = getText(tokens, clause.objectStart);
    if (
      clause.end - clause.objectStart <= 2 &&
      (word === 'and' || word === ',')
    ) {
      objects[index] = next;
    }
  }
  return objects;
}
