import { findSentenceTimes, type StatedTime } from './findSentenceTimes';
import { findTimePhrases } from './findTimePhrases';
import { getFirstWord, type Sentence } from './splitSentences';
import { getText, hasPair, hasWord, type Token } from './tokenizeText';
import { OVERLAP_PHRASES } from './words/actions';
import {
  ASIDE_OPENERS,
  CONTINUATION_WORDS,
  STORAGE_PHRASES,
  VARIANT_OPENERS,
} from './words/times';

export function getTotalSeconds(times: readonly StatedTime[]): number {
  return times.reduce(
    (total, { type, durationSec }) =>
      total + (type === 'perSide' ? 2 : 1) * durationSec,
    0,
  );
}

/** True when `sentence` gives another way to do what `lastTime` timed. */
function isVariant(
  tokens: readonly Token[],
  sentence: Sentence,
  lastTime: StatedTime,
): boolean {
  const firstWord = getFirstWord(tokens, sentence);
  if (ASIDE_OPENERS.has(firstWord) || getText(tokens, sentence.start) === '(')
    return true;
  // "For the sauce, simmer" starts another component; "For minis, bake" repeats the verb.
  const isIntroduced =
    VARIANT_OPENERS.has(firstWord) &&
    getText(tokens, sentence.start + 1) !== 'the';
  return (
    isIntroduced &&
    sentence.clauses.some(clause => clause.action === lastTime.clause.action)
  );
}

/** The times that add up to the step's length, in order. */
export function findStatedTimes(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
): StatedTime[] {
  const phrases = findTimePhrases(tokens);
  const times: StatedTime[] = [];
  let phraseIndex = 0;
  let hasNewAction = false;
  for (const sentence of sentences) {
    // What follows "To reheat" or "To freeze" is advice for another day.
    if (
      getText(tokens, sentence.start) === 'to' &&
      hasPair(
        tokens,
        { start: sentence.start, end: sentence.start + 3 },
        STORAGE_PHRASES,
      )
    )
      break;
    hasNewAction ||= sentence.clauses.some(clause => clause.action);
    const firstIndex = phraseIndex;
    while ((phrases[phraseIndex]?.start ?? Infinity) < sentence.end)
      phraseIndex += 1;
    const sentenceTimes = findSentenceTimes(
      tokens,
      sentence,
      phrases.slice(firstIndex, phraseIndex),
    );
    const lastTime = times[times.length - 1];
    const firstWord = getFirstWord(tokens, sentence);
    if (firstWord === 'alternatively' || firstWord === 'or') continue;
    if (lastTime && sentenceTimes.length > 0) {
      const isConcurrent =
        (OVERLAP_PHRASES.has(firstWord) || firstWord === 'while') &&
        getTotalSeconds(sentenceTimes) <= lastTime.durationSec;
      // "Takes about 2 hours." with no new verb restates the preceding time.
      const isRestatement =
        !hasNewAction &&
        lastTime.clause.action !== null &&
        !hasWord(tokens, sentence, CONTINUATION_WORDS);
      if (
        isConcurrent ||
        isRestatement ||
        isVariant(tokens, sentence, lastTime)
      )
        continue;
    }
    sentenceTimes.forEach(time => times.push(time));
    const finalClause = sentence.clauses[sentence.clauses.length - 1];
    if (sentenceTimes.length > 0)
      hasNewAction = times[times.length - 1]?.clause !== finalClause;
  }
  return times;
}
