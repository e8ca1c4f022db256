import { findDurations } from '../../step';
import { countWords, endsSentence, foldText, isUpperCase } from './cleanText';
import type { RecipePart } from './types';
import {
  FOR_WORDS,
  HEADING_PREFIXES,
  INGREDIENT_HEADINGS,
  NOTE_HEADINGS,
  SECTION_PREFIXES,
  STEP_HEADINGS,
} from './vocabulary';

const MAX_HEADING_LENGTH = 70;
const MAX_SECTION_WORD_COUNT = 7;

export interface PartHeading {
  part: RecipePart;
  /** The rest of the heading, such as "for 4 people" or "for the glaze". */
  qualifier: string;
}

const createHeadingPattern = (words: string) =>
  new RegExp(
    `^(?:(?:${HEADING_PREFIXES}) )?(?:${words})(?=$|[ :]*(?:\\(.*\\)$|[\\d./½]+ ?x)| (?:${FOR_WORDS}) )`,
  );
const HEADING_PATTERNS: [RecipePart, RegExp][] = [
  ['ingredients', createHeadingPattern(INGREDIENT_HEADINGS)],
  ['steps', createHeadingPattern(STEP_HEADINGS)],
  ['notes', createHeadingPattern(NOTE_HEADINGS)],
];
const SECTION_PREFIX = new RegExp(`^(?:${SECTION_PREFIXES})(?: |$)`);

/** Removes the punctuation and emoji around a heading: "== Sauce: ==" gives "Sauce". */
export function trimHeading(text: string): string {
  return /[\p{L}\p{N}(](?:.*[\p{L}\p{M}\p{N})])?/u.exec(text)?.[0] ?? text;
}

/** Reads a line such as "INGREDIENTS:" or "Zubereitung". */
export function readPartHeading(text: string): PartHeading | null {
  if (text === '' || text.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const heading = trimHeading(text);
  const foldedHeading = foldText(heading);
  for (const [part, pattern] of HEADING_PATTERNS) {
    const match = pattern.exec(foldedHeading);
    if (!match) {
      continue;
    }
    const qualifier = heading.slice(match[0].length).replace(/^[ :]+/, '');
    // "Process for 30 seconds" is an instruction.
    if (
      !(qualifier && (endsSentence(text) || findDurations(qualifier).length))
    ) {
      return { part, qualifier };
    }
  }
  return null;
}

/** True when `text` is short enough, and has the form, to name a section. */
export function canNameSection(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    countWords(text) <= MAX_SECTION_WORD_COUNT &&
    !endsSentence(text) &&
    !/^[\p{N}~]/u.test(text)
  );
}

/** True when `text` names a section by its wording alone: "Glaze:" or "For the glaze". */
export function isSectionHeading(text: string): boolean {
  return (
    canNameSection(text) &&
    (/:$|^[-=~[].*[-=~\]]$/.test(text) ||
      (SECTION_PREFIX.test(foldText(text)) && !/[,:\d]/.test(text)))
  );
}

/** True for a line such as "GLAZE" above a line that is not in capitals. */
export function isCapitalizedHeading(text: string, nextText: string): boolean {
  return (
    canNameSection(text) &&
    /\p{L}{4}/u.test(text) &&
    !/\d/.test(text) &&
    isUpperCase(text) &&
    /\p{Ll}/u.test(nextText)
  );
}
