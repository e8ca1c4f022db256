import { parseIngredient } from '../../amount';
import { findDurations, isInstructionText } from '../../step';
import { countWords, endsSentence } from './cleanText';
import {
  isSectionHeading,
  readPartHeading,
  type PartHeading,
} from './headings';
import { isChatText, isNoteText, startsWithAmount } from './lineKinds';
import { isMessageClosing } from './messageText';
import { isYieldStatement } from './parseServings';
import type { TextLine } from './types';

const MAX_INGREDIENT_LENGTH = 200;
const MAX_YIELD_WORD_COUNT = 20;

export interface DescribedLine extends TextLine {
  kind: 'content' | 'yield' | 'note';
  heading: PartHeading | null;
  /** Words in parentheses are not counted. */
  wordCount: number;
  hasAmount: boolean;
  /** The amount has a unit, as in "2 cups" and unlike "2 eggs". */
  hasUnit: boolean;
  isInstruction: boolean;
  hasDuration: boolean;
  isSentence: boolean;
  /** The line opens the way a message to a person does. */
  isChat: boolean;
  /** The line names a section by its markup or wording. */
  isSection: boolean;
  /** The line before is a note or the yield, which often ends the directions. */
  followsNote: boolean;
}

function getKind({ text, marker }: TextLine): DescribedLine['kind'] {
  if (marker?.type === 'number') {
    return 'content';
  }
  if (countWords(text) <= MAX_YIELD_WORD_COUNT && isYieldStatement(text)) {
    return 'yield';
  }
  return isNoteText(text) ? 'note' : 'content';
}

/** A signature, which is never the first line, is read like a block of notes. */
const readHeading = (text: string, isFirstLine: boolean): PartHeading | null =>
  !isFirstLine && isMessageClosing(text)
    ? { part: 'notes', qualifier: '' }
    : readPartHeading(text);

function describeLine(
  line: TextLine,
  previousLine?: DescribedLine,
): DescribedLine {
  const { text, marker } = line;
  const isInstruction = !startsWithAmount(text) && isInstructionText(text);
  const amount =
    isInstruction || text.length > MAX_INGREDIENT_LENGTH
      ? null
      : parseIngredient(text);
  const hasUnit = Boolean(amount?.unit);
  return {
    ...line,
    kind: getKind(line),
    heading:
      marker?.type === 'number' ? null : readHeading(text, !previousLine),
    wordCount: countWords(text.replace(/ \([^()]*\)/g, '')),
    // The "A" of "A family favorite" is not an amount.
    hasAmount:
      hasUnit ||
      startsWithAmount(text) ||
      (Boolean(amount?.quantity) && !/^an? /i.test(text)),
    hasUnit,
    isInstruction,
    hasDuration: findDurations(text.slice(0, MAX_INGREDIENT_LENGTH)).length > 0,
    isSentence: endsSentence(text),
    isChat: marker?.type !== 'number' && isChatText(text),
    isSection:
      marker?.type === 'heading' ||
      (marker?.type !== 'number' && isSectionHeading(text)),
    followsNote: previousLine !== undefined && previousLine.kind !== 'content',
  };
}

export function describeLines(lines: readonly TextLine[]): DescribedLine[] {
  const describedLines: DescribedLine[] = [];
  for (const line of lines) {
    describedLines.push(describeLine(line, describedLines.at(-1)));
  }
  return describedLines;
}
