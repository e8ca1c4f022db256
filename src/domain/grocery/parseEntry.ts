import {
  createWordSet,
  DESCRIPTIVE_WORDS,
  getWordStems,
  hasFixedAmount,
  type IngredientLine,
  isMeasuredUnit,
  memoizeByText,
  PREPARATION_WORDS,
  readIngredientLine,
  type Unit,
} from '../amount';
import { type Aisle, findAisle } from './aisles';

export interface EntryQuantity {
  minValue: number;
  maxValue: number;
  unit: Unit | undefined;
  /** The size of one package or piece as written, such as "14 oz"; otherwise empty. */
  sizeText: string;
}

/** What merging needs to know about an item's unscaled text. */
export interface GroceryEntry {
  /** Equal for lines that name one product. Null when the line cannot be summed. */
  mergeKey: string | null;
  /** The name with its adjectives ("large eggs") and without them ("eggs"). */
  fullName: string;
  baseName: string;
  /** The word stems of `fullName`. */
  fullNameKey: string;
  /** Empty when the line has no amount. */
  quantities: EntryQuantity[];
  aisle: Aisle;
}

const preparationWords = createWordSet(`${PREPARATION_WORDS} and`);
const descriptiveWords = createWordSet(DESCRIPTIVE_WORDS);
/** Products that are sold prepared, so the preparation is part of the name. */
const PREPARED_PRODUCT_PATTERN =
  /\b(?:(?:crushed|diced|chopped|peeled) (?:plum )?tomatoes|minced (?:beef|pork|lamb|meat|turkey|chicken)|crushed (?:red|pineapple)|shredded coconut|sliced (?:bread|almonds)|extra[\s-](?:virgin|firm|sharp|lean))/i;
/** A second amount in the notes that the sum would lose: ", plus 2 tbsp for the pan". */
const EXTRA_AMOUNT_PATTERN = /(?:\b(?:plus|and)|\+)\s(?:about\s)?[\d¼-¾⅐-⅞]/i;
const PACKAGE_SIZE_PATTERN = /\(\s*([\d¼-¾⅐-⅞][^()]{0,30})\)/;

function removeLeadingWords(name: string, ...wordSets: Set<string>[]): string {
  const words = name.split(' ');
  const isRemovable = (word: string) =>
    word
      .split('-')
      .every(part => wordSets.some(set => set.has(part.toLowerCase())));
  while (
    words.length > 1 &&
    isRemovable(words[0] ?? '') &&
    words.join(' ').search(PREPARED_PRODUCT_PATTERN) !== 0
  ) {
    words.shift();
  }
  return words.join(' ');
}

function readQuantities(
  text: string,
  { amount, additions, trailingUnit }: IngredientLine,
): EntryQuantity[] {
  if (!amount) {
    return [];
  }
  const { size } = amount;
  let sizeText = '';
  if (size && !isMeasuredUnit(amount.unitMatch?.unit)) {
    sizeText = text.slice(size.startIndex, size.endIndex);
  } else if (amount.unitMatch?.unit.kind === 'package') {
    sizeText =
      PACKAGE_SIZE_PATTERN.exec(text.slice(amount.endIndex))?.[1] ?? '';
  }
  return [amount, ...additions].map(({ quantity, unitMatch }, index) => ({
    minValue: quantity?.value ?? 1,
    maxValue: quantity?.maxValue ?? quantity?.value ?? 1,
    unit: (unitMatch ?? trailingUnit)?.unit,
    sizeText: index === 0 ? sizeText : '',
  }));
}

export const parseEntry = memoizeByText((text): GroceryEntry => {
  const line = readIngredientLine(text);
  const nameEndIndex = line.trailingUnit?.startIndex ?? line.name.endIndex;
  const name = text
    .slice(line.name.startIndex, nameEndIndex)
    .replace(/\([^()]*\)?/g, '')
    .replace(/[\s,]+/g, ' ')
    .trim();
  const fullName = removeLeadingWords(name, preparationWords);
  const baseName = removeLeadingWords(name, preparationWords, descriptiveWords);
  const fullStems = getWordStems(fullName);
  const stems = baseName === fullName ? fullStems : getWordStems(baseName);
  // Stems hold only Latin letters, so any other letter or digit must stay in the key.
  const otherCharacters = baseName
    .normalize('NFD')
    .replace(/[^\d\u0370-\u1fff\u2e80-\uffff]/g, '')
    .toLowerCase();
  const key = stems.join('') + otherCharacters;
  const hasExtraAmount = EXTRA_AMOUNT_PATTERN.test(
    text.slice(line.name.startIndex),
  );
  const hasUnreadAmount = line.amount
    ? hasFixedAmount(text, line)
    : /[\d¼-¾⅐-⅞]/.test(text);
  return {
    mergeKey: key && !hasExtraAmount && !hasUnreadAmount ? key : null,
    fullName,
    baseName,
    fullNameKey: fullStems.join(''),
    quantities: readQuantities(text, line),
    aisle: findAisle(fullStems, line.amount?.unitMatch?.unit),
  };
});
