import { isLowConfidence } from './getCheckReason';
import type { OrderedLine } from './types';

/** One repeated line proves an overlap only when it is too long to recur by chance. */
const MIN_SINGLE_MATCH_LENGTH = 20;
const MIN_DISTINCTIVE_MATCH_COUNT = 2;

const getKey = (line: OrderedLine) =>
  line.text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** The index in `earlierLines` at which `pageLines` begins, or null when they do not overlap. */
function findOverlapIndex(
  earlierLines: readonly OrderedLine[],
  pageLines: readonly OrderedLine[],
): number | null {
  const earlierIndexes = new Map(
    earlierLines.map((line, index) => [getKey(line), index]),
  );
  const matchesByOffset = new Map<number, { count: number; length: number }>();
  pageLines.map(getKey).forEach((key, index) => {
    const offset = (earlierIndexes.get(key) ?? NaN) - index;
    const { count = 0, length = 0 } = matchesByOffset.get(offset) ?? {};
    matchesByOffset.set(offset, {
      count: count + 1,
      length: length + key.length,
    });
  });
  const [best] = [...matchesByOffset]
    .filter(([offset, { count, length }]) => {
      const overlapCount = Math.min(
        earlierLines.length - offset,
        pageLines.length,
      );
      const isDistinctive =
        count >= MIN_DISTINCTIVE_MATCH_COUNT ||
        length >= MIN_SINGLE_MATCH_LENGTH;
      return isDistinctive && count * 2 >= overlapCount - 1;
    })
    .sort(([, first], [, second]) => second.count - first.count);
  return best?.[0] ?? null;
}

/** Keeps the better reading of a line, and both when they are different, confident lines. */
function selectReadings(
  earlier: OrderedLine,
  later: OrderedLine,
): OrderedLine[] {
  const isSameLine =
    getKey(earlier) === getKey(later) ||
    isLowConfidence(earlier) ||
    isLowConfidence(later);
  if (!isSameLine) {
    return [earlier, later];
  }
  const line = later.confidence > earlier.confidence ? later : earlier;
  // The first and last lines of a page lack the neighbor that each of these depends on.
  return [
    {
      ...line,
      startsParagraph: earlier.startsParagraph,
      isFullWidth: later.isFullWidth,
    },
  ];
}

/** Concatenates `pages` without the lines that overlapping screenshots repeat. */
export function mergePages(pages: readonly OrderedLine[][]): OrderedLine[] {
  return pages.reduce<OrderedLine[]>((earlierLines, pageLines) => {
    const offset =
      findOverlapIndex(earlierLines, pageLines) ?? earlierLines.length;
    return [
      ...pageLines.slice(0, Math.max(0, -offset)),
      ...earlierLines.flatMap((line, index) => {
        const repeatedLine = pageLines[index - offset];
        return repeatedLine ? selectReadings(line, repeatedLine) : line;
      }),
      ...pageLines.slice(earlierLines.length - offset),
    ];
  }, []);
}
