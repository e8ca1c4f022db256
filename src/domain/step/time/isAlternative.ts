import type { Clause } from '../grammar/splitSentences';
import { getPair, getText, hasWord, type Token } from '../grammar/tokenizeText';
import { OVERLAP_WORDS } from '../words/cues';
import { OR_QUALIFIERS, SEQUENCE_WORDS } from '../words/times';
import { findPrefixIndex } from './classifyPhrase';
import type { TimePhrase } from './findTimePhrases';

/**
 * True when `phrase` restates, replaces or runs within `previous`, the preceding time in its sentence:
 * "12 minutes, or microwave for 5", "4 minutes per side, 8 minutes in total".
 */
export function isAlternative(
  tokens: readonly Token[],
  phrase: TimePhrase,
  previous: TimePhrase,
  clause: Clause,
): boolean {
  // "Set a timer for 30 minutes and rest the dough for 30 minutes."
  if (
    previous.durationSec === phrase.durationSec &&
    getText(tokens, previous.start - 2) === 'timer'
  ) {
    return true;
  }
  let isOpen = false;
  let isInParentheses = false;
  for (let index = previous.end; index < phrase.start; index += 1) {
    const text = getText(tokens, index);
    if (text === 'then' || text === ';') {
      isOpen = false;
    } else if (text === '(' || text === ')') {
      isInParentheses = text === '(';
    } else if (text === 'halfway' || text === 'if') {
      isOpen = true;
    } else if (
      text === 'or' &&
      !OR_QUALIFIERS.has(getText(tokens, index + 1))
    ) {
      const followsTime =
        index - previous.end <= 3 &&
        getText(tokens, previous.end) !== ',' &&
        getText(tokens, previous.end) !== 'and';
      isOpen ||=
        followsTime ||
        tokens[index - 1]?.type === 'symbol' ||
        index + 1 === clause.start ||
        phrase.start - index <= 2;
    }
  }
  if (isOpen) {
    return true;
  }
  // "Boil 10 minutes; meanwhile, fry the garlic for 2 minutes."
  if (
    phrase.durationSec <= previous.durationSec &&
    hasWord(tokens, { start: previous.end, end: phrase.start }, OVERLAP_WORDS)
  ) {
    return true;
  }

  const isTotal =
    getText(tokens, phrase.end) === 'total' ||
    getPair(tokens, phrase.end) === 'in_total' ||
    getPair(tokens, phrase.start - 2) === 'total_of';
  if (isTotal || getText(tokens, findPrefixIndex(tokens, phrase)) === 'first') {
    return true;
  }
  if (previous.start < clause.start) {
    return isInParentheses && getText(tokens, clause.start - 1) === '(';
  }
  const isContinuation =
    hasWord(tokens, { start: previous.end, end: phrase.end }, SEQUENCE_WORDS) ||
    ['more', 'longer'].includes(getText(tokens, phrase.end));
  const isPerVariant =
    getText(tokens, previous.end) === 'for' &&
    getText(tokens, phrase.end) === 'for';
  return isInParentheses || isPerVariant || !isContinuation;
}
