import { createAlternation, createWordSet } from '../text/wordSets';
import { isAdjective } from './foodName';
import { endsWithCountableNoun, inflectNoun } from './nouns';
import { LETTERS } from './patterns';
import type { TextEdit, TextSpan } from './types';
import { ALTERNATIVE_NOUNS, PREPARATION_WORDS } from './wordLists';

/** The last word of a name or of an alternative in it, or the word before "of" or "chopped". */
const HEAD_WORD_PATTERN = new RegExp(
  `(?<![${LETTERS}'’])[${LETTERS}]{3,}(?=(\\s+(?:or|and)\\s)|\\s+${createAlternation(
    `of de ${PREPARATION_WORDS}`,
  )}\\b|$)`,
  'gi',
);
const alternativeNouns = createWordSet(ALTERNATIVE_NOUNS);

const isModifierWord = (word: string) =>
  /(?:[^e]ed|[^lr]ly)$/i.test(word) ||
  (isAdjective(word) && !endsWithCountableNoun(word));

/** The edits that make the food in `name` singular or plural. */
export function inflectName(
  text: string,
  name: TextSpan,
  isPlural: boolean,
): TextEdit[] {
  const nameText = text.slice(name.startIndex, name.endIndex);
  const edits: TextEdit[] = [];
  for (const match of nameText.matchAll(HEAD_WORD_PATTERN)) {
    const [word, conjunction] = match;
    const isModifier = conjunction
      ? isPlural && !alternativeNouns.has(word.toLowerCase())
      : isModifierWord(word);
    if (isModifier) {
      continue;
    }
    const startIndex = name.startIndex + match.index;
    const endIndex = startIndex + word.length;
    const form =
      isPlural && !endsWithCountableNoun(word)
        ? word
        : inflectNoun(word, isPlural);
    edits.push({ text: form, kind: 'plain', startIndex, endIndex });
    // What follows has its own number: "1 egg or 2 yolks", "1 leg of lamb".
    const remainder = nameText.slice(match.index + word.length);
    if (!conjunction || /^\s+\w+\s+(?:\d|an?\s|[¼-¾])/i.test(remainder)) {
      break;
    }
  }
  return edits;
}
