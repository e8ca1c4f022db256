import type { Action } from '../words/actions';
import { DETERMINERS } from '../words/foods';
import { OVEN_WORDS } from '../words/oven';
import {
  INTRODUCTION_ENDINGS,
  NON_INSTRUCTION_HEADS,
  OBJECT_MARKERS,
  OBJECT_OPENERS,
  VERB_OPENERS,
} from '../words/verbs';
import { getText, type Token } from './tokenizeText';

export interface VerbContext {
  isSentenceStart: boolean;
  /** True after the sentence's first verb. */
  hasVerb: boolean;
  /** True after "let", "leave" or "allow" in the same sentence. */
  followsCausative: boolean;
}

export function isVerbPosition(
  tokens: readonly Token[],
  index: number,
  action: Action,
  context: VerbContext,
): boolean {
  const previous = tokens[index - 1];
  if (context.isSentenceStart || !previous) {
    return true;
  }
  // "Begin to sauté" instructs; "until they begin to soften" does not.
  if (
    previous.text === 'to' &&
    NON_INSTRUCTION_HEADS.has(getText(tokens, index - 2))
  ) {
    return (
      getText(tokens, index - 2) === 'begin' &&
      ['', ',', '.', 'then'].includes(getText(tokens, index - 3))
    );
  }
  // "Set the oven to broil" names a setting.
  if (
    previous.text === 'to' &&
    action.verb === 'broil' &&
    OVEN_WORDS.has(getText(tokens, index - 2))
  ) {
    return false;
  }
  if (previous.type === 'symbol') {
    return (
      previous.text !== '-' ||
      previous.endIndex < (tokens[index]?.startIndex ?? 0)
    );
  }
  if (VERB_OPENERS.has(previous.text) || previous.text.endsWith('ly')) {
    return true;
  }
  if (
    DETERMINERS.has(previous.text) ||
    previous.text === 'not' ||
    previous.text === 't'
  ) {
    return false;
  }
  if (
    context.followsCausative &&
    action.category !== 'minor' &&
    action.category !== 'work'
  ) {
    return true;
  }
  // A missing comma: "In a large bowl whisk the eggs".
  const next = getText(tokens, index + 1);
  return (
    (!context.hasVerb && INTRODUCTION_ENDINGS.has(previous.text)) ||
    next === 'the' ||
    next === 'together' ||
    (next === 'for' && action.isHandsOff)
  );
}

/** In a list, "butter and" or "oil in" is a noun; an object after the word makes it a verb. */
export function isTransitiveUse(
  tokens: readonly Token[],
  index: number,
  action: Action,
): boolean {
  const previous = getText(tokens, index - 1);
  const next = getText(tokens, index + 1);
  if (previous === 'then' || (previous === ',' && action.verb === 'heat')) {
    return true;
  }
  if (OBJECT_MARKERS.has(next)) {
    return true;
  }
  if (previous === 'to') {
    return false;
  }
  // "Generously salt the meat", "peel and quarter 2 potatoes".
  if (action.category === 'minor' && index === 1 && previous.endsWith('ly')) {
    return true;
  }
  if (
    action.category === 'work' &&
    previous === 'and' &&
    tokens[index + 1]?.type === 'number'
  ) {
    return true;
  }
  return (
    DETERMINERS.has(next) ||
    (OBJECT_OPENERS.has(next) &&
      next !== 'and' &&
      action.category !== 'minor' &&
      action.verb !== 'cream')
  );
}
