import { createWordSet } from '../text/wordSets';
import { memoizeByText } from './memoizeByText';
import { getWordStems } from './nouns';
import { getIngredientLine } from './readIngredientLine';
import {
  COMPOUND_NAMES,
  DESCRIPTIVE_WORDS,
  GENERIC_NOUNS,
  NON_FOOD_WORDS,
  PREPARATION_WORDS,
  PRODUCT_NOUNS,
} from './wordLists';

const ignoredWords = createWordSet(`${DESCRIPTIVE_WORDS} ${PREPARATION_WORDS}`);
const genericNouns = createWordSet(GENERIC_NOUNS);
const nonFoodWords = createWordSet(NON_FOOD_WORDS);
const compoundNames = createWordSet(COMPOUND_NAMES);
const productNouns = createWordSet(PRODUCT_NOUNS);

/** Whether the stem at `index` forms a compound name with the one before it. */
const endsCompoundName = (stems: string[], index: number) =>
  compoundNames.has(`${stems[index - 1]}_${stems[index]}`);

/** A run of word stems by which a step can refer to an ingredient. */
interface Alias {
  stems: string[];
  /** Among aliases of one length, the lowest rank wins: a whole name, then its end, then another part. */
  rank: number;
}

function createAliases(stems: string[]): Alias[] {
  const aliases = stems.map((_, index) => ({
    stems: stems.slice(index),
    rank: Number(index > 0) + Number(endsCompoundName(stems, index)),
  }));
  // "The chicken" refers to "chicken thighs", and "the feta" to "feta cheese".
  if (stems.length > 1 && genericNouns.has(stems[stems.length - 1] ?? '')) {
    const shortAliases = createAliases(stems.slice(0, -1));
    aliases.push(
      ...shortAliases.map(alias => ({ ...alias, rank: alias.rank + 3 })),
    );
  }
  return aliases;
}

const MAX_NAME_WORD_COUNT = 6;

const getIngredientAliases = memoizeByText(text => {
  const { name } = getIngredientLine(text);
  return text
    .slice(name.startIndex, name.endIndex)
    .split(/\s(?:and|or|&|of)\s|\//i)
    .map(part => getWordStems(part).filter(stem => !ignoredWords.has(stem)))
    .flatMap(stems => createAliases(stems.slice(-MAX_NAME_WORD_COUNT)))
    .filter(
      ({ stems }) => stems.length > 1 || !nonFoodWords.has(stems[0] ?? ''),
    );
});

/** The nouns by which a step can count the ingredient: "egg" for "3 large eggs". */
export const getIngredientNouns = (text: string) =>
  getIngredientAliases(text).flatMap(({ stems }) => stems.slice(-1));

interface Candidate extends Alias {
  ingredientIndex: number;
}

function indexAliases(ingredientTexts: string[]) {
  const candidatesByStem = new Map<string | undefined, Candidate[]>();
  ingredientTexts.forEach((text, ingredientIndex) => {
    for (const alias of getIngredientAliases(text)) {
      const candidates = candidatesByStem.get(alias.stems[0]) ?? [];
      candidates.push({ ...alias, ingredientIndex });
      candidatesByStem.set(alias.stems[0], candidates);
    }
  });
  return candidatesByStem;
}

/** The ascending indexes of the ingredients that `stepText` mentions. The longest name wins. */
export function findMentionedIngredients(
  stepText: string,
  ingredientTexts: string[],
): number[] {
  const candidatesByStem = indexAliases(ingredientTexts);
  const indexes = new Set<number>();
  for (const phrase of stepText.split(/[.,;:()]/)) {
    const stems = getWordStems(phrase);
    for (let position = 0; position < stems.length; position += 1) {
      const matches = (candidatesByStem.get(stems[position]) ?? [])
        .filter(alias =>
          alias.stems.every(
            (stem, offset) => stem === stems[position + offset],
          ),
        )
        .sort((a, b) => b.stems.length - a.stems.length || a.rank - b.rank);
      const best = matches[0];
      if (!best) {
        continue;
      }
      const length = best.stems.length;
      // "Brown sugar" is not "sugar", and "chicken stock" is not "chicken".
      const isOtherFood =
        endsCompoundName(stems, position) ||
        endsCompoundName(stems, position + length) ||
        productNouns.has(stems[position + length] ?? '');
      for (const match of isOtherFood ? [] : matches) {
        if (match.stems.length === length && match.rank === best.rank) {
          indexes.add(match.ingredientIndex);
        }
      }
      position += length - 1;
    }
  }
  return [...indexes].sort((a, b) => a - b);
}
