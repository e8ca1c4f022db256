import type { Clause } from './splitSentences';
import { getText, type Token } from './tokenizeText';
import {
  DETERMINERS,
  GENERIC_NOUNS,
  MAIN_FOODS,
  OBJECT_TERMINATORS,
  OTHER_FOODS,
  STAPLE_FOODS,
} from './words/foods';

export interface Food {
  name: string;
  /** `staple` also covers nouns that no list has. */
  role: 'main' | 'other' | 'staple';
}

const MAX_OBJECT_LENGTH = 9;

function isListed(words: ReadonlySet<string>, text: string): boolean {
  return (
    words.has(text) ||
    (text.endsWith('s') &&
      (words.has(text.slice(0, -1)) ||
        (text.endsWith('es') && words.has(text.slice(0, -2)))))
  );
}

function getRole(text: string): Food['role'] | null {
  if (isListed(MAIN_FOODS, text)) return 'main';
  if (isListed(OTHER_FOODS, text)) return 'other';
  return isListed(STAPLE_FOODS, text) ? 'staple' : null;
}

/** Cuts that say less than the word before them: "chicken thighs" is "chicken". */
function isCut(text: string): boolean {
  return /^(thigh|fillet|filet|drumstick|loin|tenderloin|cutlet|meat|chop)s?$/.test(
    text,
  );
}

/** The head noun of the verb's direct object. */
export function findFood(
  tokens: readonly Token[],
  { objectStart, end }: Clause,
): Food | null {
  const limit = Math.min(end, objectStart + MAX_OBJECT_LENGTH);
  let food: Food | null = null;
  let index = objectStart;
  for (; index < limit; index += 1) {
    const text = getText(tokens, index);
    const isParticle =
      index === objectStart &&
      text === 'in' &&
      /^(stir|mix|whisk|fold|beat|add|pour|tip|toss)$/.test(
        getText(tokens, index - 1),
      ) &&
      getText(tokens, index + 1) !== 'a';
    if (
      (!isParticle && OBJECT_TERMINATORS.has(text)) ||
      text === ',' ||
      text === '.' ||
      text === 'and'
    )
      break;
    const role = getRole(text);
    if (role && !(food && isCut(text))) food = { name: text, role };
    else if (food) break;
  }
  if (food) return food;
  // An unlisted noun is trusted only as the single word after an article: "toast the farro".
  const noun = tokens[objectStart + 1];
  const isSingleNoun =
    DETERMINERS.has(getText(tokens, objectStart)) &&
    getText(tokens, objectStart).length > 2 &&
    index === objectStart + 2;
  return isSingleNoun &&
    noun?.type === 'word' &&
    !GENERIC_NOUNS.has(noun.text) &&
    !/(ed|ly)$/.test(noun.text)
    ? { name: noun.text, role: 'staple' }
    : null;
}
