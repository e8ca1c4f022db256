import { createWordSet } from '../text/wordSets';
import { memoizeByText } from './memoizeByText';
import {
  type Mention,
  type MentionSections,
  resolveMentions,
} from './mentionsBySection';
import { getWordStems, isUncountableNoun } from './nouns';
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
/** Compound names that are a kind of their last word, as "peanut butter" is not. */
const VARIETY_NAMES = createWordSet('brown_sugar olive_oil');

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
    rank:
      Number(index > 0) +
      Number(
        endsCompoundName(stems, index) &&
          !VARIETY_NAMES.has(`${stems[index - 1]}_${stems[index]}`),
      ),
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

/** The highest rank at which an alias names the same food as the whole name. */
const MAX_SAME_FOOD_RANK = 1;

/** One mention for each word or phrase of `stepText` that names an ingredient. The longest name wins. */
function findMentions(stepText: string, ingredientTexts: string[]): Mention[] {
  const candidatesByStem = indexAliases(ingredientTexts);
  const mentions = new Map<string, Mention>();
  const words = new Set(stepText.toLowerCase().split(/[^a-z]+/));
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
      if (!isOtherFood) {
        const name = best.stems.join(' ');
        const maxRank = Math.max(best.rank, MAX_SAME_FOOD_RANK);
        // "The sugars" means every kind, also beside a line that is only "sugar".
        const isCollective = isUncountableNoun(name) && words.has(`${name}s`);
        mentions.set(
          name,
          matches
            .filter(
              match => match.stems.length === length && match.rank <= maxRank,
            )
            .map(({ ingredientIndex, rank }) => ({
              ingredientIndex,
              isWholeName: rank === 0 || isCollective,
            })),
        );
      }
      position += length - 1;
    }
  }
  return [...mentions.values()];
}

/** The ascending indexes of the ingredients that `stepText` mentions. */
export function findMentionedIngredients(
  stepText: string,
  ingredientTexts: string[],
  sections: MentionSections = { ingredientSections: [], stepSection: null },
): number[] {
  const mentions = findMentions(stepText, ingredientTexts);
  return [...new Set(resolveMentions(mentions, stepText, sections))].sort(
    (a, b) => a - b,
  );
}
