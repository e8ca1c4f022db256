import { foldText } from '../text/cleanText';
import { isYieldStatement } from '../text/parseServings';
import {
  HEADING_PREFIXES,
  INGREDIENT_HEADINGS,
  INTERFACE_PHRASES,
  NOTE_HEADINGS,
  STEP_HEADINGS,
} from '../text/vocabulary';
import { isHeading } from './sections';
import type { TextLine } from './textLines';
import { END_HEADINGS, LIST_CONTROLS } from './words';

/** `ingredients`, `steps`, `notes` and `end` are the headings of those blocks. */
export type LineRole =
  | 'ingredients'
  | 'steps'
  | 'notes'
  | 'end'
  | 'yield'
  | 'control'
  | 'section'
  | 'content';

export interface PageLine extends TextLine {
  role: LineRole;
}

const MAX_LABEL_LENGTH = 80;
const MAX_PLAIN_HEADING_WORD_COUNT = 3;

// A page's heading often continues with the dish: "How to make plum jam".
const createHeadingPattern = (words: string) =>
  new RegExp(
    `^[^a-z\\d]{0,3}?(?:(?:${HEADING_PREFIXES}|\\d+) )?(?:${words})(?![a-z])`,
  );

const HEADING_PATTERNS: [LineRole, RegExp][] = [
  ['ingredients', createHeadingPattern(INGREDIENT_HEADINGS)],
  ['steps', createHeadingPattern(STEP_HEADINGS)],
  ['notes', createHeadingPattern(NOTE_HEADINGS)],
  ['end', createHeadingPattern(END_HEADINGS)],
];
const CONTROL = new RegExp(`^(?:${INTERFACE_PHRASES}|${LIST_CONTROLS})$`);

function getLineRole(line: TextLine): LineRole {
  if (line.text.length > MAX_LABEL_LENGTH) {
    return 'content';
  }
  const text = foldText(line.text);
  if (CONTROL.test(text)) {
    return 'control';
  }
  const isSection = isHeading(line);
  const isLabel =
    isSection ||
    (text.split(' ').length <= MAX_PLAIN_HEADING_WORD_COUNT &&
      !text.endsWith('.'));
  const heading =
    isLabel && HEADING_PATTERNS.find(([, pattern]) => pattern.test(text));
  if (heading) {
    return heading[0];
  }
  if (/\d/.test(text) && isYieldStatement(line.text)) {
    return 'yield';
  }
  return isSection ? 'section' : 'content';
}

export const addLineRoles = (lines: TextLine[]): PageLine[] =>
  lines.map(line => ({ ...line, role: getLineRole(line) }));
