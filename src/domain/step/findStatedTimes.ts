import {
  findPrefixIndex,
  isAlternative,
  isElapsed,
  isOffsetOrName,
  isPerSide,
  isPerWeight,
} from './classifyPhrase';
import { findTimePhrases, type TimePhrase } from './findTimePhrases';
import { getFirstWord, type Clause, type Sentence } from './splitSentences';
import { getPair, getText, hasPair, hasWord, type Token } from './tokenizeText';
import { OVERLAP_PHRASES } from './words/actions';
import {
  ASIDE_OPENERS,
  CONTINUATION_WORDS,
  DAY_SEC,
  HOUR_SEC,
  LONG_STORAGE_WORDS,
  MONTH_SEC,
  STORAGE_PHRASES,
  STORAGE_WORDS,
  VARIANT_OPENERS,
} from './words/times';

/** A time that the cook spends on the step. */
export interface StatedTime {
  type: 'single' | 'perSide' | 'perWeight' | 'overnight';
  durationSec: number;
  lowerBoundSec: number | null;
  clause: Clause;
}

const OVERNIGHT_SEC = 8 * HOUR_SEC;
/** A longer "up to" is how long the food keeps, not how long it takes. */
const MAX_UPPER_LIMIT_SEC = 3 * HOUR_SEC;
/** "2 hours to 2 days" is a minimum with a storage limit. */
const MIN_STORAGE_BOUND_SEC = 12 * HOUR_SEC;

function findOvernightClause(
  tokens: readonly Token[],
  sentence: Sentence,
): Clause | undefined {
  return sentence.clauses.find(({ start, end }) => {
    for (let index = start; index < end; index += 1) {
      const text = getText(tokens, index);
      const isOvernight =
        text === 'overnight' ||
        (text === 'over' && getPair(tokens, index) === 'over_night');
      if (isOvernight && getText(tokens, index + 1) !== 'oats') return true;
    }
    return false;
  });
}

function createTime(
  phrase: TimePhrase,
  type: StatedTime['type'],
  clause: Clause,
): StatedTime {
  const { durationSec, lowerBoundSec } = phrase;
  return lowerBoundSec !== null &&
    durationSec >= MIN_STORAGE_BOUND_SEC &&
    durationSec >= 6 * lowerBoundSec
    ? { type, clause, durationSec: lowerBoundSec, lowerBoundSec: null }
    : { type, clause, durationSec, lowerBoundSec };
}

function findSentenceTimes(
  tokens: readonly Token[],
  sentence: Sentence,
  phrases: readonly TimePhrase[],
): StatedTime[] {
  const overnightClause = findOvernightClause(tokens, sentence);
  if (phrases.length === 0 && !overnightClause) return [];
  const allowsLongTime =
    !hasWord(tokens, sentence, LONG_STORAGE_WORDS) &&
    !hasPair(tokens, sentence, STORAGE_PHRASES);
  const times: StatedTime[] = [];
  let previous: TimePhrase | null = null;
  let clauseIndex = 0;
  let scannedIndex = sentence.start;
  let isStorage = false;
  for (const phrase of phrases) {
    while ((sentence.clauses[clauseIndex]?.end ?? Infinity) <= phrase.start)
      clauseIndex += 1;
    const clause = sentence.clauses[clauseIndex];
    if (!clause) break;
    const lowerLimit = scannedIndex;
    isStorage ||=
      hasWord(
        tokens,
        { start: scannedIndex, end: phrase.start },
        STORAGE_WORDS,
      ) &&
      (phrase.durationSec >= HOUR_SEC ||
        !clause.action ||
        clause.action.verb === 'store');
    scannedIndex = phrase.end;
    const shortestSec = phrase.lowerBoundSec ?? phrase.durationSec;
    if (
      isStorage ||
      phrase.durationSec >= MONTH_SEC ||
      (shortestSec >= DAY_SEC &&
        (!allowsLongTime ||
          ['in', 'up'].includes(getText(tokens, phrase.start - 1))))
    )
      continue;
    const lastTime = times[times.length - 1];
    const isSameClause = lastTime?.clause === clause;
    if (isPerWeight(tokens, phrase)) {
      // "60 minutes (20 minutes per 450 g)" already states the total.
      if (!isSameClause) times.push(createTime(phrase, 'perWeight', clause));
      continue;
    }
    // "Serve warm, or chill for an hour" offers a choice.
    const isOptional =
      times.length === 0 &&
      getPair(tokens, clause.start - 2) === ',_or' &&
      clause.action?.category === 'wait';
    if (
      isOptional ||
      isOffsetOrName(tokens, phrase, clause) ||
      isElapsed(tokens, phrase, clause)
    ) {
      previous &&= phrase;
      continue;
    }
    const isUpperLimit =
      getPair(tokens, findPrefixIndex(tokens, phrase) - 1) === 'up_to';
    if (
      isUpperLimit &&
      (isSameClause || phrase.durationSec > MAX_UPPER_LIMIT_SEC)
    )
      continue;
    if (
      isSameClause &&
      lastTime.type === 'perWeight' &&
      getText(tokens, findPrefixIndex(tokens, phrase)).match(/^[(,]$/)
    ) {
      times.pop();
    }
    if (!previous || !isAlternative(tokens, phrase, previous, clause)) {
      times.push(
        createTime(
          phrase,
          isPerSide(tokens, phrase, clause, lowerLimit) ? 'perSide' : 'single',
          clause,
        ),
      );
    }
    previous = phrase;
  }
  // Beside a stated time, "overnight" is the alternative: "1 hour or overnight".
  const isOvernightRequired =
    overnightClause &&
    allowsLongTime &&
    !hasWord(tokens, sentence, STORAGE_WORDS) &&
    !times.some(time => time.clause === overnightClause) &&
    !(times.length > 0 && getText(tokens, overnightClause.start - 1) === 'or');
  if (isOvernightRequired) {
    times.push({
      type: 'overnight',
      durationSec: OVERNIGHT_SEC,
      lowerBoundSec: null,
      clause: overnightClause,
    });
  }
  return times;
}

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
