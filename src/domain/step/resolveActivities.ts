import { createLabel } from './createLabel';
import { findFood, type Food } from './findFood';
import { getFirstWord, type Clause, type Sentence } from './splitSentences';
import { getPair, getText, hasPair, hasWord, type Token } from './tokenizeText';
import {
  ACTIONS,
  CAUSATIVE_VERBS,
  COLD_STORAGE_WORDS,
  HEAT_PHRASES,
  type Action,
} from './words/actions';
import {
  APPLIANCE_NAMES,
  NON_OVEN_PHRASES,
  OVEN_SUBSTITUTES,
  OVEN_WORDS,
  REMOVAL_WORDS,
} from './words/oven';
import { ASIDE_OPENERS, STORAGE_WORDS } from './words/times';

/** What a clause has the cook do, with the gaps in its wording filled from its context. */
export interface Activity {
  clause: Clause;
  sentence: Sentence;
  action: Action | null;
  /** Null when `action` is null. */
  label: string | null;
  usesOven: boolean;
  /** In a variant, a tip or storage advice. */
  isAside: boolean;
}

function mentionsOven(
  tokens: readonly Token[],
  { start, end }: Clause,
): boolean {
  for (let index = start; index < end; index += 1) {
    if (!OVEN_WORDS.has(getText(tokens, index))) continue;
    const prefix = getText(
      tokens,
      index - (getText(tokens, index - 1) === 'the' ? 2 : 1),
    );
    const isOtherObject =
      NON_OVEN_PHRASES.has(getPair(tokens, index - 1)) ||
      NON_OVEN_PHRASES.has(getPair(tokens, index));
    if (
      !isOtherObject &&
      !REMOVAL_WORDS.has(prefix) &&
      getText(tokens, index + 1) !== 'off'
    )
      return true;
  }
  return false;
}

/** "Put it in the oven" is baking, and "leave it in the fridge" is chilling. */
function resolveAction(
  tokens: readonly Token[],
  clause: Clause,
  isInOven: boolean,
): Action | null {
  const { action } = clause;
  if (!action) return null;
  const isPlacement =
    /^(place|put|pop|return|transfer|slide|set|leave|let|keep)$/.test(
      action.verb,
    );
  if (
    isInOven &&
    (isPlacement || action.verb === 'cook') &&
    !hasWord(tokens, clause, RACK_WORDS)
  )
    return ACTIONS.get('bake') ?? action;
  return isPlacement && hasWord(tokens, clause, COLD_STORAGE_WORDS)
    ? ACTIONS.get('chill') ?? action
    : action;
}

const RACK_WORDS = new Set(['stone', 'racks']);

/** Null for the oven. */
function findAppliance(
  tokens: readonly Token[],
  { objectStart, end }: Clause,
): string | null {
  for (let index = objectStart; index < end; index += 1) {
    const text = getText(tokens, index);
    if (OVEN_WORDS.has(text))
      return getText(tokens, index - 1) === 'dutch' ? 'pot' : null;
    const name = APPLIANCE_NAMES.get(text);
    if (name) return name;
  }
  return null;
}

/** The food that a verb with no object of its own acts on. */
function getImpliedFood(
  { category, verb }: Action,
  sentenceFood: Food | null,
  mainFood: string | null,
): string | null {
  if (category === 'minor' || category === 'work') return null;
  if (verb === 'rise' || verb === 'proof' || verb === 'prove') return 'dough';
  if (category === 'stove' && sentenceFood?.role === 'other')
    return sentenceFood.name;
  if (
    category === 'oven' &&
    mainFood &&
    /^(sauce|batter|filling|syrup|gravy|caramel|soup|salad)$/.test(mainFood)
  )
    return null;
  return category === 'stove' && sentenceFood?.role === 'staple' && !mainFood
    ? null
    : mainFood;
}

/** `precedingFood` is the main food of the preceding steps; the result's `mainFood` replaces it. */
export function resolveActivities(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
  precedingFood: string | null,
): { activities: Activity[]; mainFood: string | null } {
  const activities: Activity[] = [];
  const hasOvenSubstitute = hasWord(
    tokens,
    { start: 0, end: tokens.length },
    OVEN_SUBSTITUTES,
  );
  let mainFood = precedingFood;
  let recentFood: Food | null = null;
  for (const sentence of sentences) {
    const isAside =
      ASIDE_OPENERS.has(getFirstWord(tokens, sentence)) ||
      hasWord(tokens, sentence, STORAGE_WORDS);
    let subject: Food | null = null;
    for (const clause of sentence.clauses) {
      const isInOven = mentionsOven(tokens, clause);
      const action = resolveAction(tokens, clause, isInOven);
      if (action?.category === 'preheat') {
        const appliance = findAppliance(tokens, clause);
        activities.push({
          clause,
          sentence,
          action,
          isAside,
          label: createLabel('preheat', appliance ?? 'oven'),
          usesOven: !appliance,
        });
        continue;
      }
      const food: Food | null = (action && findFood(tokens, clause)) ?? subject;
      subject = action && CAUSATIVE_VERBS.has(action.verb) ? food : null;
      const isVessel =
        food !== null && action !== clause.action && food.role === 'staple';
      const foodName =
        food && !isVessel
          ? food.name
          : action && getImpliedFood(action, recentFood, mainFood);
      if (food && food.name !== 'ingredients') recentFood = food;
      if (food?.role === 'main') mainFood = food.name;
      const isOvenVerb =
        action?.category === 'oven' &&
        (!hasOvenSubstitute || action.verb !== 'roast' || sentences.length > 1);
      activities.push({
        clause,
        sentence,
        action,
        isAside,
        label: action && createLabel(action.verb, foodName),
        usesOven: isOvenVerb || (isInOven && action !== null),
      });
    }
  }
  return { activities, mainFood };
}

export function isOnHeat(
  tokens: readonly Token[],
  { action, clause, usesOven }: Activity,
): boolean {
  if (usesOven || action?.category === 'stove' || action?.category === 'oven')
    return true;
  return action?.verb !== 'remove' && hasPair(tokens, clause, HEAT_PHRASES);
}
