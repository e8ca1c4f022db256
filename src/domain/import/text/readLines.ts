import { collapseSpaces } from '../../text/plainText';
import { hasContent, removeMarkup, splitLines } from './cleanText';
import { removeMessagePrefixes } from './messageText';
import { readListMarker } from './readListMarker';
import type { ListMarker, SourceLine, TextLine } from './types';
import { readPartHeading } from './headings';

const MIN_WRAP_WIDTH = 28;
const MAX_WRAP_WIDTH = 132;
/** A line that holds a word this long, such as a link, may overrun the wrap width. */
const LONG_WORD = /\S{28}/;
const MIN_WRAPPED_LINE_COUNT = 2;

/** Marks the lines of hard-wrapped text that reach the wrap width. */
export function createSourceLines(text: string): SourceLine[] {
  const texts = removeMessagePrefixes(splitLines(text)).filter(
    (line, index, allLines) => line !== '' || allLines[index - 1] !== '',
  );
  const wrapWidth = texts.reduce(
    (width, line) =>
      LONG_WORD.test(line) ? width : Math.max(width, line.length),
    0,
  );
  const lines = texts.map((line, index) => {
    const [nextWord = ''] = (texts[index + 1] ?? '').trim().split(' ', 1);
    const isFullWidth =
      nextWord !== '' && line.length + 1 + nextWord.length > wrapWidth;
    return { text: line, isFullWidth };
  });
  const wrappedLineCount = lines.filter(
    (line, index) =>
      line.isFullWidth &&
      !/[.!]$/.test(line.text) &&
      /^ *\p{Ll}/u.test(texts[index + 1] ?? ''),
  ).length;
  return wrapWidth >= MIN_WRAP_WIDTH &&
    wrapWidth <= MAX_WRAP_WIDTH &&
    wrappedLineCount >= MIN_WRAPPED_LINE_COUNT
    ? lines
    : texts.map(line => ({ text: line }));
}

/** Drops blank and decorative lines. A marker alone on its line ("Step 1") moves to the next line. */
export function readLines(sourceLines: readonly SourceLine[]): TextLine[] {
  const lines: TextLine[] = [];
  let followsBlankLine = true;
  let pendingMarker: ListMarker | null = null;
  for (const sourceLine of sourceLines) {
    const markedText = collapseSpaces(removeMarkup(sourceLine.text));
    const { marker, text } = readListMarker(markedText);
    const previousLine = lines.at(-1);
    if (hasContent(text)) {
      const isBold = /^\*\*[^*]{1,70}\*\*:?$/.test(sourceLine.text.trim());
      lines.push({
        ...sourceLine,
        text,
        markedText,
        marker:
          (pendingMarker && !readPartHeading(text) ? pendingMarker : marker) ??
          (isBold ? { type: 'heading', style: '**' } : null),
        indentWidth: sourceLine.text.search(/\S/),
        followsBlankLine,
      });
      followsBlankLine = false;
      pendingMarker = null;
    } else if (previousLine?.isFullWidth && /^\d+[.)]$/.test(markedText)) {
      // The wrapped end of a sentence, such as "350."
      previousLine.text += ` ${markedText}`;
      previousLine.isFullWidth = false;
    } else if (
      marker &&
      (marker.type === 'number' || marker.style.length === 1)
    ) {
      pendingMarker = marker;
    } else {
      followsBlankLine = true;
    }
  }
  return lines;
}
