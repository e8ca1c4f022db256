import { ACTIONS, type Action } from '../words/actions';
import { DETERMINERS } from '../words/foods';
import {
  NON_OVEN_PHRASES,
  OVEN_OBJECT_MODIFIERS,
  OVEN_START_VERBS,
  OVEN_WORDS,
  PREHEAT_WORDS,
} from '../words/oven';
import {
  AMBIGUOUS_VERBS,
  COMPOUND_VERB_HEADS,
  GERUND_OPENERS,
  NAME_PHRASES,
} from '../words/verbs';
import {
  isTransitiveUse,
  isVerbPosition,
  type VerbContext,
} from './isVerbPosition';
import { getPair, getText, isPairAt, type Token } from './tokenizeText';

interface ActionMatch {
  action: Action;
  /** The index after the verb's last token. */
  end: number;
}

/** Most words start no verb, and one lookup here rejects them. */
const VERB_HEADS = new Set([
  ...ACTIONS.keys(),
  ...COMPOUND_VERB_HEADS,
  ...PREHEAT_WORDS,
  'pre',
]);

function createMatch(verb: string, end: number): ActionMatch | null {
  const action = ACTIONS.get(verb);
  return action ? { action, end } : null;
}

function getPairEnd(tokens: readonly Token[], index: number): number {
  return index + (getText(tokens, index + 1) === '-' ? 3 : 2);
}

function readPreheat(
  tokens: readonly Token[],
  index: number,
  text: string,
): ActionMatch | null {
  const isSplit = text === 'pre' && getPair(tokens, index) === 'pre_heat';
  if (!isSplit && !PREHEAT_WORDS.has(text)) {
    return null;
  }
  // "The preheat oven" is a misspelling of "preheated".
  if (DETERMINERS.has(getText(tokens, index - 1))) {
    return null;
  }
  return createMatch(
    'preheat',
    isSplit ? getPairEnd(tokens, index) : index + 1,
  );
}

function hasOvenObject(tokens: readonly Token[], verbIndex: number): boolean {
  let index = verbIndex + 1;
  while (
    index < verbIndex + 3 &&
    OVEN_OBJECT_MODIFIERS.has(getText(tokens, index))
  ) {
    index += 1;
  }
  const next = getText(tokens, index + 1);
  return (
    OVEN_WORDS.has(getText(tokens, index)) &&
    !NON_OVEN_PHRASES.has(getPair(tokens, index)) &&
    next !== 'off' &&
    next !== 'down' &&
    next !== 'up'
  );
}

/** "Continue baking", "carry on frying"; not "on baking paper". */
function readGerund(
  tokens: readonly Token[],
  index: number,
): ActionMatch | null {
  const text = getText(tokens, index);
  if (
    !text.endsWith('ing') ||
    (getText(tokens, index - 1) === 'on' &&
      getText(tokens, index - 2) !== 'carry')
  ) {
    return null;
  }
  const stem = text.slice(0, -'ing'.length);
  return (
    createMatch(stem, index + 1) ??
    createMatch(`${stem}e`, index + 1) ??
    createMatch(stem.slice(0, -1), index + 1)
  );
}

/** Reads the instruction verb at `index`, or null when the token is not used as one. */
export function readAction(
  tokens: readonly Token[],
  index: number,
  context: VerbContext,
): ActionMatch | null {
  const text = tokens[index]?.text ?? '';
  if (!VERB_HEADS.has(text)) {
    return GERUND_OPENERS.has(tokens[index - 1]?.text ?? '')
      ? readGerund(tokens, index)
      : null;
  }
  const preheat = readPreheat(tokens, index, text);
  if (preheat) {
    return preheat;
  }
  const match =
    (COMPOUND_VERB_HEADS.has(text)
      ? createMatch(getPair(tokens, index), getPairEnd(tokens, index))
      : null) ?? createMatch(text, index + 1);
  if (!match) {
    return null;
  }
  const previous = getText(tokens, index - 1);
  if (
    (text === 'boil' || text === 'simmer') &&
    (previous === 'to'
      ? text === 'boil' && context.hasVerb && !context.followsCausative
      : isReachedState(tokens, index))
  ) {
    return createMatch('bring_to_boil', index + 1);
  }
  if (
    !isVerbPosition(tokens, index, match.action, context) ||
    isPairAt(tokens, index, NAME_PHRASES)
  ) {
    return null;
  }
  if (OVEN_START_VERBS.has(text) && hasOvenObject(tokens, index)) {
    return createMatch('preheat', index + 1);
  }
  const isNoun =
    AMBIGUOUS_VERBS.has(text) &&
    !context.isSentenceStart &&
    !isTransitiveUse(tokens, index, match.action);
  return isNoun ? null : match;
}

/** "To a boil", "to a gentle simmer". */
function isReachedState(tokens: readonly Token[], index: number): boolean {
  return [index - 1, index - 2].some(
    articleIndex =>
      DETERMINERS.has(getText(tokens, articleIndex)) &&
      getText(tokens, articleIndex - 1) === 'to',
  );
}
