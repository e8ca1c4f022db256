import type { Sentence } from '../grammar/classifySentences';
import type { Clause } from '../grammar/splitSentences';
import {
  getPair,
  getText,
  isPairAt,
  type Token,
} from '../grammar/tokenizeText';
import { DAY_WORDS } from '../words/sentences';
import { OVERNIGHT_HEADS, OVERNIGHT_PHRASES } from '../words/times';

/** "Overnight" or "until the next day"; not "the overnight version" or "overnight oats". */
function isOvernight(tokens: readonly Token[], index: number): boolean {
  if (getText(tokens, index) === 'overnight') {
    return (
      getText(tokens, index - 1) !== 'the' &&
      getText(tokens, index + 1) !== 'oats'
    );
  }
  return (
    isPairAt(tokens, index, OVERNIGHT_PHRASES) ||
    (getPair(tokens, index) === 'until_the' &&
      getText(tokens, index + 2) === 'next' &&
      DAY_WORDS.has(getText(tokens, index + 3)))
  );
}

export function findOvernightClause(
  tokens: readonly Token[],
  sentence: Sentence,
): Clause | undefined {
  for (let index = sentence.start; index < sentence.end; index += 1) {
    if (
      OVERNIGHT_HEADS.has(tokens[index]?.text ?? '') &&
      isOvernight(tokens, index)
    ) {
      return sentence.clauses.find(clause => index < clause.end);
    }
  }
  return undefined;
}
