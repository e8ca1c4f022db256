import { isInstructionText } from '../../step';
import { mergeRegions } from '../text';
import { getMedian } from './getMedian';
import { ROW_LABEL, splitColumns } from './splitColumns';
import type { OrderedLine, PageLine } from './types';

const PARAGRAPH_PITCH_RATIO = 1.45;
const MAX_WORD_GAP_IN_LINE_HEIGHTS = 2;
/** Handwriting has no straight right margin. */
const RAGGED_MARGIN_RATIO = 0.85;
const MIN_WRAPPED_LINE_LENGTH = 18;

function groupRows(lines: readonly PageLine[]): PageLine[][] {
  const rows: PageLine[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    const first = row?.[0];
    const isBeside =
      first &&
      line.centerY - first.centerY < Math.min(line.height, first.height) / 2 &&
      Math.min(line.right, first.right) - Math.max(line.left, first.left) <
        line.height;
    if (row && isBeside) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows;
}

/** Joins the pieces that a recognizer makes of one written line. */
function joinRow(row: PageLine[]): PageLine[] {
  const lines: PageLine[] = [];
  for (const line of row.sort((first, second) => first.left - second.left)) {
    const previous = lines.at(-1);
    if (
      previous &&
      (line.left - previous.right <
        line.height * MAX_WORD_GAP_IN_LINE_HEIGHTS ||
        [previous, line].some(({ text }) => ROW_LABEL.test(text)))
    ) {
      lines[lines.length - 1] = {
        ...previous,
        text: `${previous.text} ${line.text}`,
        confidence: Math.min(previous.confidence, line.confidence),
        sourceRegion: mergeRegions(previous.sourceRegion, line.sourceRegion),
        right: line.right,
      };
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function orderBlock(block: readonly PageLine[]): OrderedLine[] {
  const lines = groupRows(block).flatMap(joinRow);
  const pitches = lines.map(
    (line, index) => line.centerY - (lines[index - 1]?.centerY ?? -Infinity),
  );
  const paragraphPitch = getMedian(pitches.slice(1)) * PARAGRAPH_PITCH_RATIO;
  const blockRight = lines.reduce((x, line) => Math.max(x, line.right), 0);
  const isNumbered = lines.some(line => /^\d{1,2}[.)] /.test(line.text));
  const isFullWidth = ({ text, left, right }: PageLine, nextText = '') => {
    const [nextWord = ''] = nextText.split(' ', 1);
    const width =
      ((right - left) * (text.length + 1 + nextWord.length)) / text.length;
    const marginRatio = /^\p{N}/u.test(text) ? 1 : RAGGED_MARGIN_RATIO;
    // Unnumbered cards start each instruction on a new line, often without a period.
    const startsInstruction =
      !isNumbered &&
      /^\p{Lu}\p{Ll}/u.test(nextText) &&
      isInstructionText(nextText);
    return (
      text.length >= MIN_WRAPPED_LINE_LENGTH &&
      width > (blockRight - left) * marginRatio &&
      !startsInstruction
    );
  };
  return lines.map((line, index) => ({
    text: line.text,
    confidence: line.confidence,
    sourceRegion: line.sourceRegion,
    // A sentence may run on from the previous column or page.
    startsParagraph:
      index === 0
        ? !/^\p{Ll}/u.test(line.text)
        : (pitches[index] ?? 0) > paragraphPitch,
    isFullWidth: isFullWidth(line, lines[index + 1]?.text),
  }));
}

/** Restores the reading order of one page. */
export function orderLines(lines: PageLine[]): OrderedLine[] {
  return splitColumns(lines).flatMap(orderBlock);
}
