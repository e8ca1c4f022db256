import { getPair, getText, type Token } from './tokenizeText';
import {
  ACTIONS,
  AMBIGUOUS_VERBS,
  COMPOUND_VERB_HEADS,
  GERUND_OPENERS,
  INTRODUCTION_ENDINGS,
  NAME_PHRASES,
  NON_INSTRUCTION_HEADS,
  OBJECT_OPENERS,
  VERB_OPENERS,
  type Action,
} from './words/actions';
import { DETERMINERS } from './words/foods';
import {
  NON_OVEN_PHRASES,
  OVEN_OBJECT_MODIFIERS,
  OVEN_START_VERBS,
  OVEN_WORDS,
  PREHEAT_WORDS,
} from './words/oven';

interface ActionMatch {
  action: Action;
  /** The index after the verb's last token. */
  end: number;
}

interface VerbContext {
  isSentenceStart: boolean;
  /** True after the sentence's first verb. */
  hasVerb: boolean;
  /** True after "let", "leave" or "allow" in the same sentence. */
  followsCausative: boolean;
}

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
  if (!isSplit && !PREHEAT_WORDS.has(text)) return null;
  // "The preheat oven" is a misspelling of "preheated".
  if (DETERMINERS.has(getText(tokens, index - 1))) return null;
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
  )
    index += 1;
  const next = getText(tokens, index + 1);
  return (
    OVEN_WORDS.has(getText(tokens, index)) &&
    !NON_OVEN_PHRASES.has(getPair(tokens, index)) &&
    next !== 'off' &&
    next !== 'down' &&
    next !== 'up'
  );
}

function readGerund(text: string, index: number): ActionMatch | null {
  const stem = text.slice(0, -'ing'.length);
  return (
    createMatch(stem, index + 1) ??
    createMatch(`${stem}e`, index + 1) ??
    createMatch(stem.slice(0, -1), index + 1)
  );
}

function isVerbPosition(
  tokens: readonly Token[],
  index: number,
  action: Action,
  context: VerbContext,
): boolean {
  const previous = tokens[index - 1];
  if (context.isSentenceStart || !previous) return true;
  if (
    previous.text === 'to' &&
    NON_INSTRUCTION_HEADS.has(getText(tokens, index - 2))
  )
    return false;
  // "Set the oven to broil" names a setting.
  if (
    previous.text === 'to' &&
    action.verb === 'broil' &&
    OVEN_WORDS.has(getText(tokens, index - 2))
  )
    return false;
  if (previous.type === 'symbol') {
    return (
      previous.text !== '-' ||
      previous.endIndex < (tokens[index]?.startIndex ?? 0)
    );
  }
  if (VERB_OPENERS.has(previous.text) || previous.text.endsWith('ly'))
    return true;
  if (
    DETERMINERS.has(previous.text) ||
    previous.text === 'not' ||
    previous.text === 't'
  )
    return false;
  if (
    context.followsCausative &&
    action.category !== 'minor' &&
    action.category !== 'work'
  )
    return true;
  // A missing comma: "In a large bowl whisk the eggs".
  const next = getText(tokens, index + 1);
  return (
    (!context.hasVerb && INTRODUCTION_ENDINGS.has(previous.text)) ||
    next === 'the' ||
    next === 'together' ||
    (next === 'for' && action.isHandsOff)
  );
}

/** Reads the instruction verb at `index`, or null when the token is not used as one. */
export function readAction(
  tokens: readonly Token[],
  index: number,
  context: VerbContext,
): ActionMatch | null {
  const text = getText(tokens, index);
  const preheat = readPreheat(tokens, index, text);
  if (preheat) return preheat;
  const match =
    (COMPOUND_VERB_HEADS.has(text)
      ? createMatch(getPair(tokens, index), getPairEnd(tokens, index))
      : null) ?? createMatch(text, index + 1);
  const previous = getText(tokens, index - 1);
  if (!match) {
    return GERUND_OPENERS.has(previous) &&
      text.endsWith('ing') &&
      (previous !== 'on' || getText(tokens, index - 2) === 'carry')
      ? readGerund(text, index)
      : null;
  }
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
    NAME_PHRASES.has(getPair(tokens, index))
  )
    return null;
  if (OVEN_START_VERBS.has(text) && hasOvenObject(tokens, index))
    return createMatch('preheat', index + 1);
  const isNoun =
    AMBIGUOUS_VERBS.has(text) &&
    !context.isSentenceStart &&
    previous !== 'then' &&
    !(previous === ',' && text === 'heat') &&
    !(
      previous !== 'to' &&
      OBJECT_OPENERS.has(getText(tokens, index + 1)) &&
      isTransitiveUse(tokens, index, match.action)
    );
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

/** In a list, "butter and" or "oil in" is a noun; only an article after it makes it a verb. */
function isTransitiveUse(
  tokens: readonly Token[],
  index: number,
  action: Action,
): boolean {
  const next = getText(tokens, index + 1);
  return (
    DETERMINERS.has(next) ||
    (next !== 'and' && action.category !== 'minor' && action.verb !== 'cream')
  );
}
