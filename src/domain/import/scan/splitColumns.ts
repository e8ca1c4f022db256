import type { PageLine } from './types';

const GUTTER_CANDIDATE_COUNT = 100;
const MAX_SPLIT_DEPTH = 2;
const MIN_COLUMN_LINE_COUNT = 2;
/** An amount or a step number, which a table puts in a column of its own. */
export const ROW_LABEL =
  /^\p{N}[\p{N} /.,)–-]{0,8}(?:\p{L}{1,2}|cups?|tb?sps?|lbs|\p{L}+spoons?)?\.?$/iu;

/** The columns of a band of lines that do not cross `gutterX`, or null when it reads by row. */
function splitBand(
  band: readonly PageLine[],
  gutterX: number,
): PageLine[][] | null {
  const leftLines = band.filter(line => line.right <= gutterX);
  const [firstLeft] = leftLines;
  const lastLeft = leftLines.at(-1);
  if (!firstLeft || !lastLeft) {
    return null;
  }
  // A centered title may lie wholly right of the gutter, above both columns.
  const isAbove = (line: PageLine) =>
    line.centerY < firstLeft.centerY - firstLeft.height;
  const aboveLines = band.filter(isAbove);
  const rightLines = band.filter(
    line => line.right > gutterX && !isAbove(line),
  );
  const isSideBySide =
    Math.min(leftLines.length, rightLines.length) >= MIN_COLUMN_LINE_COUNT &&
    rightLines.some(line => line.centerY < lastLeft.centerY);
  const isTable = [leftLines, rightLines].some(
    lines =>
      lines.filter(line => ROW_LABEL.test(line.text)).length * 2 >=
      lines.length,
  );
  if (!isSideBySide || isTable) {
    return null;
  }
  return aboveLines.length > 1
    ? [leftLines, [...aboveLines, ...rightLines]]
    : [aboveLines, leftLines, rightLines];
}

function splitAtGutter(lines: readonly PageLine[], gutterX: number) {
  const blocks: PageLine[][] = [[]];
  let columnLineCount = 0;
  let band: PageLine[] = [];
  const closeBand = () => {
    const columns = splitBand(band, gutterX);
    if (columns) {
      blocks.push(...columns, []);
      columnLineCount += band.length;
    } else {
      band.forEach(line => blocks.at(-1)?.push(line));
    }
    band = [];
  };
  for (const line of lines) {
    if (line.left < gutterX && line.right > gutterX) {
      closeBand();
      blocks.at(-1)?.push(line);
    } else {
      band.push(line);
    }
  }
  closeBand();
  return { blocks, columnLineCount };
}

/** Divides `lines`, sorted from top to bottom, into single-column blocks in reading order. */
export function splitColumns(lines: PageLine[], depth = 0): PageLine[][] {
  if (depth === MAX_SPLIT_DEPTH) {
    return [lines];
  }
  const left = lines.reduce((x, line) => Math.min(x, line.left), Infinity);
  const right = lines.reduce((x, line) => Math.max(x, line.right), -Infinity);
  let bestSplit = { blocks: [lines], columnLineCount: 0 };
  for (let index = 1; index < GUTTER_CANDIDATE_COUNT; index += 1) {
    const split = splitAtGutter(
      lines,
      left + ((right - left) * index) / GUTTER_CANDIDATE_COUNT,
    );
    if (split.columnLineCount > bestSplit.columnLineCount) {
      bestSplit = split;
    }
  }
  return bestSplit.columnLineCount === 0
    ? [lines]
    : bestSplit.blocks
        .filter(block => block.length)
        .flatMap(block => splitColumns(block, depth + 1));
}
