import { findDurations } from '../step';
import {
  getFollowingText,
  getPrecedingText,
  isCutResult,
  isEquivalentOf,
  isUtensilOrPortionSize,
} from './amountContext';
import { findAmounts } from './findAmounts';
import { getIngredientAliases } from './mentions';
import { type ScalableAmount, scaleAmounts } from './scaleAmount';
import { applyTextEdits, joinSegments } from './textEdits';
import type { Amount, TextEdit, TextSegment, TextSpan } from './types';
import { isFoodUnit, isMeasuredUnit } from './units';
import { FUNCTION_WORDS } from './wordLists';
import { createWordSet, getWordStems, LETTERS, matchAt } from './words';

const CLAUSE_END_PATTERN =
  /[,;:!?]|\.(?:\s+[A-Z]|$)|\s(?:and|then|until|while)\s/;
const PER_PIECE_SUFFIX_PATTERN =
  /\b(?:per|each|every|apiece|at a time)\b(?!\s(?:addition|side\b.*\b(?:min|sec)))/i;
/** "1 tsp each salt and pepper" lists several foods. */
const LISTING_EACH_PATTERN = /^\.?\seach\s(?:of\s)?[a-z]/i;
/** "Top each bowl with", "for each pancake, pour", "per person, allow". */
const PER_PIECE_PREFIX_PATTERN =
  /\b(?:each|every)\b(?!\s(?:addition|other|time))(?:(?!\b(?:then|until|minutes?|mins?)\b)[^.;,])*\b(?:with|gets?|has|holds?|weighs?|weighing|about|contains?|should)\b(?:(?!\b(?:then|add|stir|mix|pour)\b)[^.;])*$|(?:^|[.;]\s)(?:for|on|onto|in|into|to|over|per)\s(?:each|every|person|serving)\b[^.;]*$/i;
const LABEL_PREFIX_PATTERN =
  /\b(?:step|mark|gas|speed|level|number|no\.?|note|page|setting|position|serves?|every|by)\s*$/i;
const WORD_PATTERN = new RegExp(`\\s+([${LETTERS}][${LETTERS}'’-]{0,30})`, 'y');
const MAX_NAME_WORD_COUNT = 5;
const functionWords = createWordSet(FUNCTION_WORDS);

/** The last of the consecutive words that name an ingredient, shortly after `index`. */
function findFoodWord(text: string, index: number, foodStems: Set<string>) {
  let foodWord: TextSpan | null = null;
  let endIndex = index;
  for (let wordCount = 0; wordCount < MAX_NAME_WORD_COUNT; wordCount += 1) {
    const match = matchAt(WORD_PATTERN, text, endIndex);
    const word = match?.[1] ?? '';
    if (!match || functionWords.has(word.toLowerCase())) {
      break;
    }
    endIndex += match[0].length;
    if (foodStems.has(getWordStems(word).pop() ?? '')) {
      foodWord = { startIndex: endIndex - word.length, endIndex };
    } else if (foodWord) {
      break;
    }
  }
  return foodWord;
}

function isPerPiece(text: string, amount: Amount): boolean {
  const suffix = getFollowingText(text, amount);
  const clause = suffix.split(CLAUSE_END_PATTERN, 1)[0] ?? '';
  const isFollowedByTime = /\b(?:min|sec|hour)/i.test(clause);
  return (
    (PER_PIECE_SUFFIX_PATTERN.test(clause) &&
      !isFollowedByTime &&
      !LISTING_EACH_PATTERN.test(suffix)) ||
    (/^[^,.;]{0,30},?\s(?:at a time|apiece)/i.test(suffix) &&
      clause.length < 3) ||
    PER_PIECE_PREFIX_PATTERN.test(getPrecedingText(text, amount))
  );
}

function getScalableAmount(
  text: string,
  amount: Amount,
  foodStems: Set<string>,
): ScalableAmount | null {
  const { quantity, unitMatch, endIndex } = amount;
  if (!quantity || (unitMatch && !isFoodUnit(unitMatch.unit))) {
    return null;
  }
  const isMeasured = isMeasuredUnit(unitMatch?.unit);
  const foodWord = findFoodWord(text, endIndex, foodStems);
  const isPartitive = /^\sof\s/i.test(getFollowingText(text, amount));
  let isFoodAmount = isMeasured || foodWord !== null;
  if (quantity.notation === 'article') {
    // "A cup of water" is an amount, but "with a tablespoon" and "an egg wash" are not.
    isFoodAmount = isMeasured && isPartitive;
  } else if (!unitMatch && quantity.value < 1) {
    // "Half the butter" is a share, which is right at any scale.
    isFoodAmount &&=
      !/^\s(?:of|the|your)\s/i.test(getFollowingText(text, amount)) &&
      (quantity.notation === 'digits' ||
        /\san?$/.test(text.slice(quantity.startIndex, quantity.endIndex)));
  }
  const isScalable =
    isFoodAmount &&
    !LABEL_PREFIX_PATTERN.test(getPrecedingText(text, amount)) &&
    !(
      isCutResult(text, amount) && !(isMeasured && (foodWord || isPartitive))
    ) &&
    !isUtensilOrPortionSize(text, amount) &&
    !isPerPiece(text, amount);
  return isScalable ? { amount, name: isPartitive ? null : foodWord } : null;
}

function findScalableAmounts(text: string, ingredientTexts: string[]) {
  const foodStems = new Set(
    ingredientTexts
      .flatMap(getIngredientAliases)
      .flatMap(({ stems }) => stems.slice(-1)),
  );
  const amounts: ScalableAmount[] = [];
  let previous: Amount | undefined;
  for (const amount of findAmounts(text)) {
    if (
      previous?.unitMatch &&
      isFoodUnit(previous.unitMatch.unit) &&
      isMeasuredUnit(amount.unitMatch?.unit) &&
      isEquivalentOf(text, amount, previous)
    ) {
      // An equivalent follows the amount before it, unless it is a package's size.
      const isScaled = amounts[amounts.length - 1]?.amount === previous;
      if (isScaled && previous.unitMatch.unit.kind !== 'package') {
        amounts.push({ amount, name: null });
      }
    } else {
      const scalableAmount = getScalableAmount(text, amount, foodStems);
      amounts.push(...(scalableAmount ? [scalableAmount] : []));
    }
    previous = amount;
  }
  return amounts;
}

export function segmentStepText(
  text: string,
  ingredientTexts: string[],
  factor: number,
): TextSegment[] {
  const isTimeIndex = new Uint8Array(text.length);
  const durationEdits = findDurations(text).map(
    ({ startIndex, endIndex }): TextEdit => {
      isTimeIndex.fill(1, startIndex, endIndex);
      const phrase = text.slice(startIndex, endIndex);
      return { text: phrase, kind: 'duration', startIndex, endIndex };
    },
  );
  const amounts = findScalableAmounts(text, ingredientTexts).filter(
    ({ amount, name }) =>
      !isTimeIndex
        .subarray(amount.startIndex, (name ?? amount).endIndex)
        .includes(1),
  );
  const amountEdits = scaleAmounts(text, amounts, factor);
  return applyTextEdits(text, [...durationEdits, ...amountEdits]);
}

export const scaleStepText = (
  text: string,
  ingredientTexts: string[],
  factor: number,
) => joinSegments(segmentStepText(text, ingredientTexts, factor));
