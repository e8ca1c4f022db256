import { isInstructionText } from '../../step';
import { countWords, endsSentence, startsInLowerCase } from './cleanText';
import { canNameSection, isSectionHeading, readPartHeading } from './headings';
import { isNoteText, startsWithAmount } from './lineKinds';
import { mergeLines } from './mergeLines';
import { isYieldStatement } from './parseServings';
import type { TextLine } from './types';
import { CONNECTING_WORDS } from './vocabulary';

/** An item this long has probably wrapped, even where the wrap width is unknown. */
const MIN_WRAPPED_ITEM_LENGTH = 40;
const MIN_WRAPPED_SENTENCE_LENGTH = 28;
const MIN_PROSE_WORD_COUNT = 4;
const OPEN_ENDING = new RegExp(`(?: (?:${CONNECTING_WORDS})|[,&(])$`, 'i');

interface JoinContext {
  /** The line that began the current item. */
  firstLine: TextLine;
  previousLine: TextLine;
  line: TextLine;
  nextLine?: TextLine;
}

const isIndented = (line: TextLine, firstLine: TextLine) =>
  line.indentWidth > firstLine.indentWidth;
const isListItem = (line?: TextLine) =>
  line?.marker?.type === 'bullet' || line?.marker?.type === 'number';

/** True when a wrap left something like "350." or "- or less" at the start of `line`. */
function hasFalseMarker({
  firstLine,
  previousLine,
  line,
}: JoinContext): boolean {
  const { marker } = line;
  if (!previousLine.isFullWidth || !marker || marker.type === 'heading') {
    return false;
  }
  if (marker.style === firstLine.marker?.style) {
    const expectedNumber = (firstLine.marker.number ?? 0) + 1;
    return (marker.number ?? 0) > expectedNumber + 2;
  }
  return (
    isListItem(firstLine) &&
    !isIndented(line, firstLine) &&
    marker.number !== 1 &&
    !/[.!:]$/.test(previousLine.text) &&
    (marker.type === 'number' || /^[-–—+*>]$/.test(marker.style))
  );
}

function isStandalone({ previousLine, line }: JoinContext): boolean {
  const isMidSentence =
    previousLine.isFullWidth &&
    (startsInLowerCase(line.text) || startsWithAmount(line.text)) &&
    !endsSentence(previousLine.text);
  const isHeading =
    readPartHeading(line.text) !== null && !line.text.endsWith('.');
  return (
    !isMidSentence &&
    (isHeading ||
      isYieldStatement(line.text) ||
      (!previousLine.isFullWidth && isNoteText(line.text)))
  );
}

function continuesListItem(context: JoinContext): boolean {
  const { firstLine, previousLine, line, nextLine } = context;
  if (previousLine.isFullWidth || isIndented(line, firstLine)) {
    return true;
  }
  const isHeading =
    isSectionHeading(line.text) ||
    (canNameSection(line.text) && isListItem(nextLine));
  return (
    startsInLowerCase(line.text) &&
    (!isHeading || firstLine.text.length > MIN_WRAPPED_ITEM_LENGTH) &&
    !line.text.endsWith(':') &&
    !endsSentence(previousLine.text)
  );
}

function continuesPlainLine({
  firstLine,
  previousLine,
  line,
}: JoinContext): boolean {
  if (!previousLine.isFullWidth) {
    // Too few lines wrap to show the width, but this line ends the sentence above it.
    return (
      previousLine.text.length >= MIN_WRAPPED_SENTENCE_LENGTH &&
      !endsSentence(previousLine.text) &&
      !startsInLowerCase(firstLine.text) &&
      startsInLowerCase(line.text) &&
      endsSentence(line.text) &&
      isInstructionText(firstLine.text)
    );
  }
  if (!startsWithAmount(firstLine.text)) {
    return (
      !startsWithAmount(line.text) ||
      (countWords(firstLine.text) >= MIN_PROSE_WORD_COUNT &&
        (firstLine !== previousLine || isInstructionText(firstLine.text)))
    );
  }
  return (
    (startsInLowerCase(line.text) || line.text.startsWith('(')) &&
    !(
      countWords(line.text) >= MIN_PROSE_WORD_COUNT &&
      isInstructionText(line.text)
    )
  );
}

function isContinuation(context: JoinContext): boolean {
  const { firstLine, previousLine, line } = context;
  if (
    line.followsBlankLine ||
    firstLine.marker?.type === 'heading' ||
    (readPartHeading(firstLine.text)?.qualifier === '' &&
      !isListItem(firstLine))
  ) {
    return false;
  }
  if (line.marker) {
    return hasFalseMarker(context);
  }
  if (isStandalone(context)) {
    return false;
  }
  if (OPEN_ENDING.test(previousLine.text)) {
    const isCommaList =
      previousLine.text.endsWith(',') && !previousLine.isFullWidth;
    if (!isCommaList) {
      return true;
    }
  }
  return isListItem(firstLine)
    ? continuesListItem(context)
    : continuesPlainLine(context);
}

/** Joins the lines of hard-wrapped text, so that each item or paragraph is one line. */
export function joinWrappedLines(lines: readonly TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  let firstLine: TextLine | undefined;
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const joinedLine = joinedLines.at(-1);
    const nextLine = lines[index + 1];
    if (
      firstLine &&
      previousLine &&
      joinedLine &&
      isContinuation({ firstLine, previousLine, line, nextLine })
    ) {
      const separator = /\p{L}-$/u.test(previousLine.text.slice(-2)) ? '' : ' ';
      joinedLines[joinedLines.length - 1] = mergeLines(
        joinedLine,
        { ...line, text: line.markedText },
        separator,
      );
    } else {
      firstLine = line;
      joinedLines.push(line);
    }
  });
  return joinedLines;
}
