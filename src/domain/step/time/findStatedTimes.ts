import type { Sentence } from '../grammar/classifySentences';
import { getPair, getText, hasWord, type Token } from '../grammar/tokenizeText';
import { isOverlapSentence } from '../overlap/startsWithOverlap';
import { PRESSURE_WORDS, PURPOSE_OPENERS } from '../words/sentences';
import { CONTINUATION_WORDS, TIME_WORDS } from '../words/times';
import { CAUSATIVE_VERBS } from '../words/verbs';
import { findSentenceTimes, type StatedTime } from './findSentenceTimes';
import { findTimePhrases } from './findTimePhrases';
import { isApplianceAlternative } from './isApplianceAlternative';

export function getTotalSeconds(times: readonly StatedTime[]): number {
  return times.reduce(
    (total, { type, durationSec }) =>
      total + (type === 'perSide' ? 2 : 1) * durationSec,
    0,
  );
}

/** True when `sentence`, whose first time is `time`, gives another way to do what `lastTime` timed. */
function isVariant(
  tokens: readonly Token[],
  sentence: Sentence,
  time: StatedTime,
  lastTime: StatedTime,
): boolean {
  const { role, firstWord, clauses, start } = sentence;
  if (
    role === 'variant' &&
    (firstWord === 'if' || getText(tokens, start) === '(')
  ) {
    return true;
  }
  // "For a silky sauce, add the cream and simmer 10 minutes" times new work, not a variant.
  const followsNewWork =
    getText(tokens, time.clause.start - 1) === 'and' ||
    clauses.some(
      ({ action, end }) =>
        end <= time.clause.start && action && !CAUSATIVE_VERBS.has(action.verb),
    );
  if (role === 'variant' || getPair(tokens, start) === 'for_a') {
    return !followsNewWork;
  }
  // "For the sauce, simmer" starts another component; "For minis, bake" repeats the verb.
  return (
    PURPOSE_OPENERS.has(firstWord) &&
    getText(tokens, start + 1) !== 'the' &&
    clauses.some(clause => clause.action === lastTime.clause.action)
  );
}

/** The times that add up to the step's length, in order. */
export function findStatedTimes(
  tokens: readonly Token[],
  sentences: readonly Sentence[],
): StatedTime[] {
  // Most steps state no time, and this test is cheaper than reading their numbers.
  if (!hasWord(tokens, { start: 0, end: tokens.length }, TIME_WORDS)) {
    return [];
  }
  const phrases = findTimePhrases(tokens);
  const times: StatedTime[] = [];
  let phraseIndex = 0;
  let hasNewAction = false;
  let hasInstruction = false;
  let followsAlternative: boolean = false;
  for (const sentence of sentences) {
    const { role, clauses, end } = sentence;
    const firstIndex = phraseIndex;
    while ((phrases[phraseIndex]?.start ?? Infinity) < end) {
      phraseIndex += 1;
    }
    if (role === 'advice' || (role === 'option' && hasInstruction)) {
      continue;
    }
    const hasAction = clauses.length > 1 || Boolean(clauses[0]?.action);
    hasInstruction ||= hasAction;
    hasNewAction ||= hasAction;
    const sentenceTimes = findSentenceTimes(
      tokens,
      sentence,
      phrases.slice(firstIndex, phraseIndex),
    );
    const [firstTime] = sentenceTimes;
    if (!firstTime) {
      continue;
    }
    const lastTime = times[times.length - 1];
    if (lastTime) {
      const isConcurrent =
        getTotalSeconds(sentenceTimes) <= lastTime.durationSec &&
        sentence.firstWord !== 'then' &&
        isOverlapSentence(tokens, sentence);
      // "Takes about 2 hours." with no new verb restates the preceding time.
      const isRestatement =
        !hasNewAction &&
        lastTime.clause.action !== null &&
        !hasWord(tokens, sentence, CONTINUATION_WORDS);
      // The pressure release belongs to the alternative before it.
      followsAlternative =
        isApplianceAlternative(tokens, sentence, firstTime, lastTime) ||
        (followsAlternative && hasWord(tokens, sentence, PRESSURE_WORDS));
      if (
        followsAlternative ||
        isConcurrent ||
        isRestatement ||
        isVariant(tokens, sentence, firstTime, lastTime)
      ) {
        continue;
      }
    }
    sentenceTimes.forEach(time => times.push(time));
    hasNewAction =
      times[times.length - 1]?.clause !== clauses[clauses.length - 1];
  }
  return times;
}
