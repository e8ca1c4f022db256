import { findFood, type Food } from './findFood';
import { getFirstWord, type Clause, type Sentence } from './splitSentences';
import { getPair, getText, hasPair, hasWord, type Token } from './tokenizeText';
import {
  ACTIONS,
  CAUSATIVE_VERBS,
  COLD_STORAGE_WORDS,
  HEAT_PHRASES,
  MIXING_VERBS,
  OPTION_WORDS,
  PLACEMENT_VERBS,
  REMARK_OPENERS,
  RISING_VERBS,
  type Action,
} from './words/actions';
import { UNBAKED_FOODS, UNCOOKED_FORMS } from './words/foods';
import {
  APPLIANCE_NAMES,
  NON_OVEN_PHRASES,
  OUTDOOR_APPLIANCES,
  OVEN_FITTINGS,
  OVEN_SUBSTITUTES,
  OVEN_WORDS,
  REMOVAL_WORDS,
} from './words/oven';
import {
  ASIDE_OPENERS,
  DAY_WORDS,
  STORAGE_PHRASES,
  STORAGE_WORDS,
} from './words/times';

/** What a clause has the cook do, with the gaps in its wording filled from its context. */
export interface Activity {
  clause: Clause;
  sentence: Sentence;
  action: Action | null;
  /** What the action is done to: a food, or the appliance of a preheat. */
  food: string | null;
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
  if (!action || !(PLACEMENT_VERBS.has(action.verb) || action.verb === 'cook'))
    return action;
  if (isInOven) return ACTIONS.get('bake') ?? action;
  return hasWord(tokens, clause, COLD_STORAGE_WORDS)
    ? ACTIONS.get('chill') ?? action
    : action;
}

function findAppliance(
  tokens: readonly Token[],
  { start, objectStart, end }: Clause,
): string {
  for (let index = objectStart; index < end; index += 1) {
    const text = getText(tokens, index);
    if (OVEN_WORDS.has(text))
      return getText(tokens, index - 1) === 'dutch' ? 'pot' : 'oven';
    const name = APPLIANCE_NAMES.get(text);
    if (name) return name;
  }
  return hasWord(tokens, { start: start - 6, end: start }, OUTDOOR_APPLIANCES)
    ? 'grill'
    : 'oven';
}

/** The food that a verb with no object acts on. `recentFood` is the step's latest object. */
function getImpliedFood(
  { category, verb }: Action,
  recentFood: Food | null,
  mainFood: string | null,
): string | null {
  if (RISING_VERBS.has(verb)) return 'dough';
  if (category === 'minor' || category === 'work') {
    return recentFood &&
      (recentFood.role === 'main' ||
        recentFood.role === 'other' ||
        MIXING_VERBS.has(verb)) &&
      recentFood.role !== 'vessel' &&
      (category === 'work' || MIXING_VERBS.has(verb))
      ? recentFood.name
      : null;
  }
  if (category === 'stove' && recentFood?.role === 'other')
    return recentFood.name;
  if (verb === 'melt' || verb === 'heat') return recentFood?.name ?? null;
  return category === 'oven' && UNBAKED_FOODS.has(mainFood ?? '')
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
  let mainFood = precedingFood;
  let recentFood: Food | null = null;
  for (const sentence of sentences) {
    const firstWord = getFirstWord(tokens, sentence);
    let isAside =
      ASIDE_OPENERS.has(firstWord) ||
      hasPair(tokens, sentence, STORAGE_PHRASES) ||
      (REMARK_OPENERS.has(firstWord) &&
        !hasWord(
          tokens,
          { start: sentence.start, end: sentence.start + 3 },
          DAY_WORDS,
        ));
    let subject: Food | null = null;
    for (const clause of sentence.clauses) {
      const isFitting =
        clause.action?.category === 'minor' &&
        hasWord(
          tokens,
          { start: clause.start, end: clause.start + 5 },
          OVEN_FITTINGS,
        );
      const isInOven = !isFitting && mentionsOven(tokens, clause);
      const action = resolveAction(tokens, clause, isInOven);
      isAside ||=
        (getText(tokens, clause.start - 1) === 'can' &&
          action?.isHandsOff === true) ||
        OPTION_WORDS.has(getText(tokens, clause.start - 1)) ||
        STORAGE_WORDS.has(getText(tokens, clause.start)) ||
        getPair(tokens, clause.start - 1) === 'will_keep';
      if (action?.category === 'preheat') {
        const food = findAppliance(tokens, clause);
        activities.push({
          clause,
          sentence,
          action,
          food,
          usesOven: food === 'oven',
          isAside: false,
        });
        continue;
      }
      const object: Food | null =
        (action && findFood(tokens, clause)) ?? subject;
      subject = action && CAUSATIVE_VERBS.has(action.verb) ? object : null;
      // "Put the pan in the oven" bakes the food, not the pan.
      const isNamed =
        object &&
        (object.role !== 'vessel' ||
          action?.category === 'minor' ||
          action?.verb === 'heat' ||
          action?.verb === 'prepare');
      const food = isNamed
        ? object.name
        : action && getImpliedFood(action, recentFood, mainFood);
      recentFood = object ?? recentFood;
      if (object?.role === 'main') mainFood = object.name;
      if (action?.category === 'oven' && UNCOOKED_FORMS.has(mainFood ?? ''))
        mainFood = null;
      const usesOven =
        action?.category === 'oven'
          ? isInOven || !hasWord(tokens, clause, OVEN_SUBSTITUTES)
          : isInOven && action !== null;
      activities.push({ clause, sentence, action, food, usesOven, isAside });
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
