import {
  findPrefixIndex,
  isElapsed,
  isOffsetOrName,
  isPerSide,
  isPerWeight,
} from './classifyPhrase';
import type { TimePhrase } from './findTimePhrases';
import { isAlternative } from './isAlternative';
import type { Clause, Sentence } from './splitSentences';
import { getPair, getText, hasPair, hasWord, type Token } from './tokenizeText';
import {
  DAY_SEC,
  HOUR_SEC,
  LONG_STORAGE_WORDS,
  MONTH_SEC,
  STORAGE_PHRASES,
  STORAGE_WORDS,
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

/** True for "store for 3 days"; false for "fry the leftover rice for 5 minutes". */
function startsStorageAdvice(
  tokens: readonly Token[],
  phrase: TimePhrase,
  { action }: Clause,
  lowerLimit: number,
): boolean {
  const isCookingTime =
    phrase.durationSec < HOUR_SEC && action !== null && action.verb !== 'store';
  return (
    !isCookingTime &&
    hasWord(tokens, { start: lowerLimit, end: phrase.start }, STORAGE_WORDS)
  );
}

/** Months, or days in a sentence about keeping: "it can wait 2 days", "eat it in 2 days". */
function isShelfLife(
  tokens: readonly Token[],
  phrase: TimePhrase,
  allowsLongTime: boolean,
): boolean {
  if (phrase.durationSec >= MONTH_SEC) return true;
  const prefix = getText(tokens, phrase.start - 1);
  const isLong = (phrase.lowerBoundSec ?? phrase.durationSec) >= DAY_SEC;
  return isLong && (!allowsLongTime || prefix === 'in' || prefix === 'up');
}

/** The times of one sentence that the cook spends on the step. `phrases` are those inside it. */
export function findSentenceTimes(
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
    scannedIndex = phrase.end;
    isStorage ||= startsStorageAdvice(tokens, phrase, clause, lowerLimit);
    if (isStorage || isShelfLife(tokens, phrase, allowsLongTime)) continue;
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
    // "15 minutes per pound, about 3 hours" goes on to state the total.
    const isTotal =
      isSameClause &&
      lastTime.type === 'perWeight' &&
      ['(', ','].includes(getText(tokens, findPrefixIndex(tokens, phrase)));
    if (isTotal) times.pop();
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
