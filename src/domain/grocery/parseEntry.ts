import {
  DESCRIPTIVE_WORDS,
  getWordStems,
  hasFixedAmount,
  type IngredientLine,
  memoizeByText,
  PREPARATION_WORDS,
  getIngredientLine,
} from '../amount';
import { createAlternation, createWordSet } from '../text/wordSets';
import { type Aisle, findAisle } from './aisles';
import { type EntryQuantity, readQuantities } from './readQuantities';
import { PRODUCT_QUALIFIERS, SYNONYM_KEYS } from './wordLists';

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
/** A second amount in the notes that the sum would lose or leave unscaled: "plus 2 tbsp", "or 1 tsp dried". */
const EXTRA_AMOUNT_PATTERN =
  /(?:\b(?:plus|and|with)|\+|^[^,(]{0,80}\bor)\s{1,8}(?:about\s{1,8})?[\d¼-¾⅐-⅞]/i;
const QUALIFIER_PATTERN = new RegExp(
  `(?<=[,(]\\s{0,8})${createAlternation(
    PRODUCT_QUALIFIERS,
  )}(?=\\s{0,8}(?:[,)]|$))`,
  'gi',
);

function removeLeadingWords(
  name: string,
  ...wordSets: ReadonlySet<string>[]
): string {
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

/** The food's name, after any product qualifiers from its notes. */
function readName(text: string, { name, trailingUnit }: IngredientLine) {
  const notes = text.slice(name.startIndex);
  const qualifiers = notes.match(QUALIFIER_PATTERN) ?? [];
  const food = text
    .slice(name.startIndex, trailingUnit?.startIndex ?? name.endIndex)
    .replace(/\([^()]*\)?/g, '');
  return [...qualifiers, food]
    .join(' ')
    .replace(/[\s,]+/g, ' ')
    .trim();
}

export const parseEntry = memoizeByText((text): GroceryEntry => {
  const line = getIngredientLine(text);
  const name = readName(text, line);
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
  const quantities = readQuantities(text, line);
  const hasTotalSize = /\btotal\b/i.test(quantities[0]?.sizeText ?? '');
  const canMerge = key && !hasExtraAmount && !hasUnreadAmount && !hasTotalSize;
  return {
    mergeKey: canMerge ? SYNONYM_KEYS.get(key) ?? key : null,
    fullName,
    baseName,
    fullNameKey: fullStems.join(''),
    quantities,
    aisle: findAisle(fullStems, line.amount?.unitMatch?.unit),
  };
});
