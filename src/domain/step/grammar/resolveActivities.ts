import { ACTIONS, type Action } from '../words/actions';
import {
  COLD_STORAGE_WORDS,
  DONENESS_PHRASES,
  HEAT_PHRASES,
  VERB_CUES,
  OPTION_WORDS,
} from '../words/cues';
import { OVEN_SUBSTITUTES } from '../words/oven';
import { STORAGE_WORDS } from '../words/times';
import { PLACEMENT_VERBS, RESTING_VERBS } from '../words/verbs';
import type { Sentence } from './classifySentences';
import { findAppliance, putsFoodInOven } from './ovenUse';
import type { Clause } from './splitSentences';
import { getText, hasPair, hasWord, type Token } from './tokenizeText';

/** What a clause has the cook do, with the gaps in its wording filled from its context. */
export interface Activity {
  clause: Clause;
  sentence: Sentence;
  action: Action | null;
  /** What a preheat heats; null for any other action. */
  appliance: string | null;
  usesOven: boolean;
  /** In a description, a variant, a tip or storage advice. */
  isAside: boolean;
}

function findImpliedAction(
  tokens: readonly Token[],
  { objectStart, end }: Clause,
): Action | undefined {
  for (let index = objectStart; index < end; index += 1) {
    const verb = VERB_CUES.get(tokens[index]?.text ?? '');
    // "A mixing bowl" is no instruction.
    if (verb && !getText(tokens, index + 1).startsWith('bowl')) {
      return ACTIONS.get(verb);
    }
  }
  return undefined;
}

/**
 * "Put it in the oven" is baking, "leave it in the fridge" is chilling, and "turn the oven to 350°F"
 * adjusts an oven that is already hot.
 */
function resolveAction(
  tokens: readonly Token[],
  clause: Clause,
  isInOven: boolean,
  isOvenHot: boolean,
): Action | null {
  const { action } = clause;
  if (
    action?.category === 'preheat' &&
    isOvenHot &&
    getText(tokens, clause.start) === 'turn'
  ) {
    return ACTIONS.get('adjust') ?? action;
  }
  if (!action || action.category === 'preheat') {
    return action;
  }
  if (
    action.verb === 'get' &&
    getText(tokens, clause.objectStart) === 'started'
  ) {
    return ACTIONS.get('start') ?? action;
  }
  const isPlacement =
    PLACEMENT_VERBS.has(action.verb) || action.verb === 'cook';
  if (isPlacement && isInOven) {
    return ACTIONS.get('bake') ?? action;
  }
  if (
    (isPlacement || RESTING_VERBS.has(action.verb)) &&
    hasWord(tokens, clause, COLD_STORAGE_WORDS)
  ) {
    return ACTIONS.get('chill') ?? action;
  }
  const isQuick = action.category === 'minor' || action.estimateMin === 0;
  return (isQuick && !isInOven && findImpliedAction(tokens, clause)) || action;
}

/** "…, or chill it", "it can rest", "store it", "it will keep". */
function startsAside(
  tokens: readonly Token[],
  { start, action }: Clause,
): boolean {
  const previous = getText(tokens, start - 1);
  const text = getText(tokens, start);
  return (
    (previous === 'can' && action?.isHandsOff === true) ||
    (previous === 'will' && text === 'keep') ||
    OPTION_WORDS.has(previous) ||
    STORAGE_WORDS.has(text)
  );
}

/**
 * One activity for each clause. `wasOvenHot` is true when an earlier step set a temperature. The
 * clauses that start at `ovenClauseStarts` are in the oven without saying so.
 */
export function resolveActivities(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
  wasOvenHot: boolean,
  ovenClauseStarts?: ReadonlySet<number>,
): Activity[] {
  const activities: Activity[] = [];
  let isOvenHot = wasOvenHot;
  for (const sentence of sentences) {
    let isAside = sentence.role !== 'instruction';
    for (const clause of sentence.clauses) {
      const isInOven =
        ovenClauseStarts?.has(clause.start) || putsFoodInOven(tokens, clause);
      const action = resolveAction(tokens, clause, isInOven, isOvenHot);
      const appliance =
        action?.category === 'preheat' ? findAppliance(tokens, clause) : null;
      const usesOven = appliance
        ? appliance === 'oven'
        : isInOven ||
          (action?.category === 'oven' &&
            !hasWord(tokens, clause, OVEN_SUBSTITUTES));
      isOvenHot ||= usesOven;
      isAside ||= startsAside(tokens, clause);
      activities.push({
        clause,
        sentence,
        action,
        appliance,
        usesOven,
        isAside: isAside && !appliance,
      });
    }
  }
  return activities;
}

export function isOnHeat(
  tokens: readonly Token[],
  { action, clause, usesOven }: Activity,
): boolean {
  if (usesOven || action?.category === 'stove' || action?.category === 'oven') {
    return true;
  }
  return (
    action?.verb !== 'remove' &&
    (hasPair(tokens, clause, HEAT_PHRASES) ||
      hasPair(tokens, clause, DONENESS_PHRASES))
  );
}
