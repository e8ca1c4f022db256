import { createWordSet } from '../text/wordSets';
import {
  getFollowingText,
  getPrecedingText,
  isCutResult,
  isEquipmentSetting,
  isEquivalentOf,
  isUtensilOrPortionSize,
} from './amountContext';
import { findAmounts, findImpliedAmounts } from './findAmounts';
import { getIngredientNouns } from './mentions';
import { getWordStems } from './nouns';
import { parseIngredient } from './parseIngredient';
import { LETTERS, matchAt, skipPattern } from './patterns';
import { isPerPieceAmount } from './perPiece';
import type { ScalableAmount } from './scaleAmount';
import type { Amount, TextSpan } from './types';
import { isFoodUnit, isMeasuredUnit } from './units';
import { FUNCTION_WORDS } from './wordLists';

/** Precedes a number that identifies or sets something: "step 2", "gas mark 4". */
const LABEL_PREFIX_PATTERN =
  /\b(?:step|mark|gas|speed|level|number|no\.?|note|page|setting|position|serves?|every|by)\s?$/i;
/** "Place 1 tortilla in the pan" handles one of several. */
const HANDLING_PREFIX_PATTERN =
  /\b(?:take|lay|place|put|dip|roll(?: out)?|unroll|remove|transfer|spread|work(?:ing)?(?: with)?|top with|over|onto|on)\s$/i;
const WORD_PATTERN = new RegExp(`\\s+([${LETTERS}][${LETTERS}'’-]{0,30})`, 'y');
const BRACKET_PATTERN = /\s{1,8}\(\d[^()]{0,30}\)/y;
const MAX_NAME_WORD_COUNT = 5;
const functionWords = createWordSet(FUNCTION_WORDS);

type IngredientsByNoun = Map<string, string>;

interface FoodWord extends TextSpan {
  ingredientText: string;
}

/** The last of the consecutive words that name an ingredient, shortly after `index`. */
function findFoodWord(
  text: string,
  index: number,
  ingredients: IngredientsByNoun,
) {
  let foodWord: FoodWord | null = null;
  let endIndex = skipPattern(BRACKET_PATTERN, text, index);
  for (let wordCount = 0; wordCount < MAX_NAME_WORD_COUNT; wordCount += 1) {
    const match = matchAt(WORD_PATTERN, text, endIndex);
    const word = match?.[1] ?? '';
    if (!match || functionWords.has(word.toLowerCase())) {
      break;
    }
    endIndex += match[0].length;
    const ingredientText = ingredients.get(getWordStems(word).pop() ?? '');
    if (ingredientText) {
      foodWord = {
        ingredientText,
        startIndex: endIndex - word.length,
        endIndex,
      };
    } else if (foodWord) {
      break;
    }
  }
  return foodWord;
}

/** Whether a number with no weight or volume counts an ingredient. */
function isFoodCount(text: string, amount: Amount, foodWord: FoodWord) {
  const { quantity, unitMatch } = amount;
  const prefix = getPrecedingText(text, amount);
  if (
    !quantity ||
    quantity.notation === 'article' ||
    LABEL_PREFIX_PATTERN.test(prefix) ||
    isCutResult(text, amount)
  ) {
    return false;
  }
  if (quantity.value < 1 && !unitMatch) {
    // "Half the butter" is a share, right at any scale; "half a lemon" is an amount.
    return quantity.notation === 'digits'
      ? !/^\s(?:of|the|your)\s/i.test(getFollowingText(text, amount))
      : /\san?$/i.test(text.slice(quantity.startIndex, quantity.endIndex));
  }
  return (
    quantity.value !== 1 ||
    !HANDLING_PREFIX_PATTERN.test(prefix) ||
    (parseIngredient(foodWord.ingredientText).quantity === 1 &&
      unitMatch?.unit.name !== 'piece')
  );
}

function getScalableAmount(
  text: string,
  amount: Amount,
  ingredients: IngredientsByNoun,
): ScalableAmount | null {
  const { quantity, unitMatch, endIndex } = amount;
  if (unitMatch && !isFoodUnit(unitMatch.unit)) {
    return null;
  }
  const foodWord = findFoodWord(text, endIndex, ingredients);
  const isPartitive = /^\.?\sof\s/i.test(getFollowingText(text, amount));
  let isFoodAmount;
  if (amount.size && unitMatch?.unit.kind === 'package') {
    isFoodAmount = foodWord !== null;
  } else if (!isMeasuredUnit(unitMatch?.unit)) {
    isFoodAmount = foodWord !== null && isFoodCount(text, amount, foodWord);
  } else if (quantity?.notation === 'article') {
    // "A cup of water" is an amount, but "with a tablespoon" is not.
    isFoodAmount = isPartitive;
  } else {
    // "Whisk into 1 cup milk" is an amount, but "divide into 50 g lots" is not.
    isFoodAmount =
      isPartitive ||
      foodWord !== null ||
      (quantity !== null && !isCutResult(text, amount));
  }
  return isFoodAmount &&
    !isUtensilOrPortionSize(text, amount) &&
    !isEquipmentSetting(text, amount) &&
    !isPerPieceAmount(text, amount)
    ? { amount, name: isPartitive ? null : foodWord }
    : null;
}

/** The amounts of food in a step. Counts qualify only when they count an ingredient. */
export function findStepAmounts(text: string, ingredientTexts: string[]) {
  const candidates = [...findAmounts(text), ...findImpliedAmounts(text)].sort(
    (a, b) => a.startIndex - b.startIndex,
  );
  if (candidates.length === 0) {
    return [];
  }
  const ingredients: IngredientsByNoun = new Map(
    ingredientTexts.flatMap(ingredientText =>
      getIngredientNouns(ingredientText).map(
        noun => [noun, ingredientText] as const,
      ),
    ),
  );
  const amounts: ScalableAmount[] = [];
  let previous: Amount | undefined;
  for (const amount of candidates) {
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
      const scalableAmount = getScalableAmount(text, amount, ingredients);
      amounts.push(...(scalableAmount ? [scalableAmount] : []));
    }
    previous = amount;
  }
  return amounts;
}
