import { memoizeByText } from './memoizeByText';
import { readIngredientLine } from './readIngredientLine';
import {
  DESCRIPTIVE_WORDS,
  DISTINGUISHING_WORDS,
  GENERIC_NOUNS,
  NON_FOOD_WORDS,
  PREPARATION_WORDS,
} from './wordLists';
import { createWordSet, getWordStems } from './words';

const ignoredWords = createWordSet(`${DESCRIPTIVE_WORDS} ${PREPARATION_WORDS}`);
const genericNouns = createWordSet(GENERIC_NOUNS);
const nonFoodWords = createWordSet(NON_FOOD_WORDS);
const distinguishingWords = createWordSet(DISTINGUISHING_WORDS);

/** A run of word stems by which a step can refer to an ingredient. */
interface Alias {
  stems: string[];
  /** Among aliases of one length, the lowest rank wins: a whole name, then its end, then another part. */
  rank: number;
}

function createAliases(stems: string[]): Alias[] {
  const aliases = stems.map((_, index) => ({
    stems: stems.slice(index),
    rank: index === 0 ? 0 : 1,
  }));
  // "The chicken" refers to "chicken thighs", and "the feta" to "feta cheese".
  if (stems.length > 1 && genericNouns.has(stems[stems.length - 1] ?? '')) {
    const shortAliases = createAliases(stems.slice(0, -1));
    aliases.push(
      ...shortAliases.map(alias => ({ ...alias, rank: alias.rank + 2 })),
    );
  }
  return aliases;
}

const MAX_NAME_WORD_COUNT = 6;

export const getIngredientAliases = memoizeByText(text => {
  const { name } = readIngredientLine(text);
  return text
    .slice(name.startIndex, name.endIndex)
    .split(/\s(?:and|or|&|of)\s|\//i)
    .map(part => getWordStems(part).filter(stem => !ignoredWords.has(stem)))
    .flatMap(stems => createAliases(stems.slice(-MAX_NAME_WORD_COUNT)))
    .filter(
      ({ stems }) => stems.length > 1 || !nonFoodWords.has(stems[0] ?? ''),
    );
});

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
      // "Brown sugar" and "sugar syrup" are other foods than "sugar".
      const isOtherFood =
        (distinguishingWords.has(stems[position - 1] ?? '') && position > 1) ||
        /^(?:stock|broth|powder|paste|sauce)$/.test(
          stems[position + length] ?? '',
        );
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
