import type { TextEdit, TextSpan } from './types';
import { ALTERNATIVE_NOUNS } from './wordLists';
import { createWordSet, inflectNoun, LETTERS } from './words';

/** The last word of a name, of each alternative in it, or before "of". */
const HEAD_WORD_PATTERN = new RegExp(
  `(?<![${LETTERS}'’])[${LETTERS}]{3,}(?=(\\s(?:or|and)\\s)|\\s(?:of|de|\\w+ly|\\w{3,}ed$)\\b|$)`,
  'gi',
);
const alternativeNouns = createWordSet(ALTERNATIVE_NOUNS);
const isParticipleOrAdverb = (word: string) =>
  /(?:[^e]ed|[^lr]ly)$/i.test(word);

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
    const isAdjective = conjunction
      ? isPlural && !alternativeNouns.has(word.toLowerCase())
      : isParticipleOrAdverb(word) ||
        (match.index === 0 && /\s\w+ed\s/.test(nameText));
    if (isAdjective) {
      continue;
    }
    const startIndex = name.startIndex + match.index;
    const endIndex = startIndex + word.length;
    const form = inflectNoun(word, isPlural);
    edits.push({ text: form, kind: 'plain', startIndex, endIndex });
    // What follows has its own number: "1 egg or 2 yolks", "1 leg of lamb".
    const remainder = nameText.slice(match.index + word.length);
    if (!conjunction || /^\s\w+\s(?:\d|an?\s|[¼-¾])/.test(remainder)) {
      break;
    }
  }
  return edits;
}
