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
import { containsElement, type HtmlElement } from './htmlTree';
import { getTextLines, type TextLine } from './textLines';
import { END_HEADINGS, LIST_CONTROLS } from './words';

/** `ingredients`, `steps` and `end` are the headings of those blocks. */
export type LineRole =
  | 'ingredients'
  | 'steps'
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
  ['end', createHeadingPattern(NOTE_HEADINGS)],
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

const BARE_AMOUNT = /^\p{N}[\p{N} ,./–-]{0,8}(?<![.)])(?: ?\p{L}{1,4})?$/u;

/** Style sheets often lay out an amount and its ingredient, which are separate blocks, as one row. */
function joinAmountLines(lines: TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const row = previous?.block.parent;
    const isSameRow =
      row &&
      previous.block.name !== 'li' &&
      previous.block !== line.block &&
      containsElement(row, line.block);
    if (
      isSameRow &&
      BARE_AMOUNT.test(previous.text) &&
      !/^\p{N}/u.test(line.text)
    ) {
      joinedLines[joinedLines.length - 1] = {
        ...line,
        text: `${previous.text} ${line.text}`,
        isBold: false,
      };
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

export function readPageLines(root: HtmlElement): PageLine[] {
  return joinAmountLines(getTextLines(root)).map(line => ({
    ...line,
    role: getLineRole(line),
  }));
}
