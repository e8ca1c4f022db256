import type { Sentence } from '../grammar/classifySentences';
import type { Clause } from '../grammar/splitSentences';
import {
  getText,
  hasPair,
  hasWord,
  isPairAt,
  type Token,
} from '../grammar/tokenizeText';
import { SERVING_VERBS } from '../words/sentences';
import {
  HOUR_SEC,
  LONG_STORAGE_WORDS,
  MONTH_SEC,
  STORAGE_PHRASES,
  STORAGE_WORDS,
  UPPER_LIMIT_PHRASES,
} from '../words/times';
import {
  findPrefixIndex,
  isElapsed,
  isOffsetOrName,
  isPerSide,
  isPerWeight,
} from './classifyPhrase';
import { findOvernightClause } from './findOvernightClause';
import type { TimePhrase } from './findTimePhrases';
import { isAlternative } from './isAlternative';
import { isShelfLife, startsStorageAdvice } from './storageTimes';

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
const MIN_STORAGE_BOUND_RATIO = 6;

/** "Serve warm, or chill for an hour" offers a choice. */
function isChoice(
  tokens: readonly Token[],
  clause: Clause,
  { clauses }: Sentence,
): boolean {
  if (getText(tokens, clause.start - 1) !== 'or') {
    return false;
  }
  return (
    SERVING_VERBS.has(clauses[0]?.action?.verb ?? '') ||
    (getText(tokens, clause.start - 2) === ',' &&
      clause.action?.category === 'wait')
  );
}

function createTime(
  phrase: TimePhrase,
  type: StatedTime['type'],
  clause: Clause,
): StatedTime {
  const { durationSec, lowerBoundSec } = phrase;
  return lowerBoundSec !== null &&
    durationSec >= MIN_STORAGE_BOUND_SEC &&
    durationSec >= MIN_STORAGE_BOUND_RATIO * lowerBoundSec
    ? { type, clause, durationSec: lowerBoundSec, lowerBoundSec: null }
    : { type, clause, durationSec, lowerBoundSec };
}

/** The times of one sentence that the cook spends on the step. `phrases` are those inside it. */
export function findSentenceTimes(
  tokens: readonly Token[],
  sentence: Sentence,
  phrases: readonly TimePhrase[],
): StatedTime[] {
  const overnightClause = findOvernightClause(tokens, sentence);
  if (phrases.length === 0 && !overnightClause) {
    return [];
  }
  const allowsLongTime =
    !hasWord(tokens, sentence, LONG_STORAGE_WORDS) &&
    !hasPair(tokens, sentence, STORAGE_PHRASES);
  const times: StatedTime[] = [];
  let previous: TimePhrase | null = null;
  let clauseIndex = 0;
  let scannedIndex = sentence.start;
  let isStorage = false;
  for (const phrase of phrases) {
    while ((sentence.clauses[clauseIndex]?.end ?? Infinity) <= phrase.start) {
      clauseIndex += 1;
    }
    const clause = sentence.clauses[clauseIndex];
    if (!clause) {
      break;
    }
    const lowerLimit = scannedIndex;
    scannedIndex = phrase.end;
    isStorage ||=
      phrase.durationSec >= MONTH_SEC ||
      startsStorageAdvice(tokens, phrase, clause, lowerLimit);
    if (isStorage || isShelfLife(tokens, phrase, allowsLongTime)) {
      continue;
    }
    const lastTime = times[times.length - 1];
    const isSameClause = lastTime?.clause === clause;
    if (isPerWeight(tokens, phrase)) {
      // "60 minutes (20 minutes per 450 g)" already states the total.
      if (!isSameClause) {
        times.push(createTime(phrase, 'perWeight', clause));
      }
      continue;
    }
    if (
      (times.length === 0 && isChoice(tokens, clause, sentence)) ||
      isOffsetOrName(tokens, phrase, clause) ||
      isElapsed(tokens, phrase, clause)
    ) {
      previous &&= phrase;
      continue;
    }
    const isUpperLimit = isPairAt(
      tokens,
      findPrefixIndex(tokens, phrase) - 1,
      UPPER_LIMIT_PHRASES,
    );
    if (
      isUpperLimit &&
      (isSameClause || phrase.durationSec > MAX_UPPER_LIMIT_SEC)
    ) {
      continue;
    }
    // "15 minutes per pound, about 3 hours" goes on to state the total.
    const isTotal =
      isSameClause &&
      lastTime.type === 'perWeight' &&
      ['(', ','].includes(getText(tokens, findPrefixIndex(tokens, phrase)));
    if (isTotal) {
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
    !isStorage &&
    !hasWord(tokens, sentence, STORAGE_WORDS) &&
    !times.some(time => time.clause === overnightClause) &&
    !(
      times.length > 0 &&
      [1, 2].some(
        offset => getText(tokens, overnightClause.start - offset) === 'or',
      )
    );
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
