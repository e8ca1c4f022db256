import type { Clause } from '../grammar/splitSentences';
import {
  getPair,
  getText,
  hasPair,
  hasWord,
  isAttached,
  isPairAt,
  type Token,
} from '../grammar/tokenizeText';
import { DETERMINERS, MAIN_FOODS, OTHER_FOODS } from '../words/foods';
import {
  APPROXIMATION_WORDS,
  ELAPSED_WORDS,
  NEED_VERBS,
  PERFECT_PHRASES,
  OFFSET_PREFIXES,
  OFFSET_SUFFIXES,
  PER_SIDE_PHRASES,
  RATE_WORDS,
  WEIGHT_UNITS,
} from '../words/times';
import type { TimePhrase } from './findTimePhrases';

/** How far the words that qualify a time can be from it, in tokens. It keeps parsing linear. */
const CONTEXT_LENGTH = 6;

/** The index of the word before `phrase`, skipping "about" and the like. */
export function findPrefixIndex(
  tokens: readonly Token[],
  { start }: TimePhrase,
): number {
  let index = start - 1;
  while (index > start - 3 && APPROXIMATION_WORDS.has(getText(tokens, index))) {
    if (
      getText(tokens, index) === '.' &&
      getText(tokens, index - 1) !== 'approx'
    ) {
      break;
    }
    index -= 1;
  }
  return index;
}

/** "Every 10 minutes", "for the last 10 minutes", "1 minute less", "the 5-minute oats". */
export function isOffsetOrName(
  tokens: readonly Token[],
  phrase: TimePhrase,
  clause: Clause,
): boolean {
  const prefixIndex = findPrefixIndex(tokens, phrase);
  const prefix = getText(tokens, prefixIndex);
  const suffix = getText(tokens, phrase.end);
  if (
    prefix === 'first' &&
    OFFSET_PREFIXES.has(getText(tokens, prefixIndex - 2))
  ) {
    return true;
  }
  const isMinimum =
    prefix === 'than' && getText(tokens, prefixIndex - 1) !== 'longer';
  if (
    !isMinimum &&
    (OFFSET_PREFIXES.has(prefix) ||
      OFFSET_PREFIXES.has(getPair(tokens, prefixIndex - 1)))
  ) {
    return true;
  }
  if (OFFSET_SUFFIXES.has(suffix)) {
    return true;
  }
  if (NEED_VERBS.has(prefix)) {
    return false;
  }
  // "Rest 10 minutes before the glaze goes on" has "for" or a verb that waits; an offset has neither.
  const isSpent = prefix === 'for' || clause.action?.isHandsOff === true;
  if (OFFSET_SUFFIXES.has(getPair(tokens, phrase.end))) {
    return suffix !== 'before' || !isSpent;
  }
  if (suffix === 'before' && !clause.action && !isSpent) {
    return true;
  }
  const isSingular = !getText(tokens, phrase.end - 1).endsWith('s');
  const isHyphenated =
    getText(tokens, phrase.end - 2) === '-' &&
    isAttached(tokens, phrase.end - 1);
  const isAttributive =
    isSingular &&
    (isHyphenated ||
      MAIN_FOODS.has(suffix) ||
      OTHER_FOODS.has(suffix.replace(/s$/, '')) ||
      (DETERMINERS.has(prefix) && prefix !== 'a'));
  return (
    isAttributive &&
    prefix !== 'for' &&
    tokens[phrase.end]?.type === 'word' &&
    suffix !== 'timer' &&
    suffix !== 'rest'
  );
}

/** "13 minutes per pound", "20 minutes for every 450 g". */
export function isPerWeight(
  tokens: readonly Token[],
  { end }: TimePhrase,
): boolean {
  let index = getText(tokens, end) === '.' ? end + 1 : end;
  if (getText(tokens, index) === 'for' || getText(tokens, index) === 'to') {
    index += 1;
  }
  const rateWord = getText(tokens, index);
  return (
    (RATE_WORDS.has(rateWord) || rateWord === 'the') &&
    hasWord(tokens, { start: index + 1, end: index + 5 }, WEIGHT_UNITS)
  );
}

/** `lowerLimit` is the index after the previous time phrase. */
export function isPerSide(
  tokens: readonly Token[],
  phrase: TimePhrase,
  clause: Clause,
  lowerLimit: number,
): boolean {
  for (
    let index = phrase.end;
    index < Math.min(clause.end, phrase.end + CONTEXT_LENGTH);
    index += 1
  ) {
    if (
      tokens[index]?.type === 'number' ||
      getText(tokens, index) === 'until'
    ) {
      break;
    }
    if (
      isPairAt(tokens, index, PER_SIDE_PHRASES) ||
      (index === phrase.end &&
        getText(tokens, index) === 'on' &&
        getPair(tokens, index + 1) === 'both_sides')
    ) {
      return true;
    }
  }
  if (getText(tokens, phrase.end) === 'total') {
    return false;
  }
  // "On both sides for 2 minutes each."
  if (
    getText(tokens, phrase.end) === 'each' &&
    getText(tokens, findPrefixIndex(tokens, phrase) - 1) === 'sides'
  ) {
    return true;
  }
  return (
    lowerLimit <= clause.start &&
    hasPair(
      tokens,
      { start: clause.start, end: phrase.start },
      PER_SIDE_PHRASES,
    )
  );
}

/** True when the phrase recalls a time that an earlier step stated. */
export function isElapsed(
  tokens: readonly Token[],
  phrase: TimePhrase,
  clause: Clause,
): boolean {
  const start = Math.max(clause.start, phrase.start - 2 * CONTEXT_LENGTH);
  const range = { start, end: phrase.start };
  return (
    hasPair(tokens, range, PERFECT_PHRASES) ||
    (!clause.action &&
      hasWord(tokens, range, ELAPSED_WORDS) &&
      getText(tokens, findPrefixIndex(tokens, phrase)) === 'for')
  );
}
