import type { Activity } from '../grammar/resolveActivities';
import { getText, type Token } from '../grammar/tokenizeText';
import { ACTIONS } from '../words/actions';
import { AROMATICS, LIQUIDS } from '../words/foods';
import { SOLID_FOOD_VERBS } from '../words/verbs';
import { findNamedFood } from './findFood';

/** How far before its verb a food is looked for, in tokens. It keeps parsing linear. */
const CONTEXT_LENGTH = 40;

/**
 * The food of a verb with no object, when the step names it but as no verb's object: "Fill a pan
 * with water and bring to a boil", "When the yams are soft, add milk and mash".
 */
export function findEarlierFood(
  tokens: readonly Token[],
  { action, clause }: Activity,
): string | null {
  const start = Math.max(0, clause.start - CONTEXT_LENGTH);
  if (action?.verb === 'bring_to_boil') {
    for (let index = clause.start - 1; index >= start; index -= 1) {
      if (LIQUIDS.has(getText(tokens, index))) {
        return getText(tokens, index);
      }
    }
  }
  const food = SOLID_FOOD_VERBS.has(action?.verb ?? '')
    ? findNamedFood(tokens, { start, end: clause.start })
    : null;
  // A word such as "roll" may be an earlier verb, and garlic only flavors what is tossed.
  return food && !ACTIONS.has(food.name) && !AROMATICS.has(food.name)
    ? food.name
    : null;
}
