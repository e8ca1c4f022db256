import { getMedian } from './getMedian';
import type { PageLine } from './types';

// Positions are fractions of the image.
const STATUS_BAR_BOTTOM = 0.06;
const HEADER_BOTTOM = 0.04;
const BAR_HEIGHT = 0.12;
const EDGE_WIDTH = 0.01;
const POSITION_TOLERANCE = 0.005;
const MIN_HEADER_GAP_IN_LINES = 3;
const MAX_STATUS_ITEM_LENGTH = 40;
const CLOCK = /^\W{0,2}\d{1,2}[:.]\d\d(?!\d| ?(?:lb|kg|g|oz|cup))/;
/** A battery level or a network type, among short words that are misread icons. */
const SIGNAL =
  /^(?:\S{0,4} ){0,3}(?:\d{1,3} ?%|[345]G|LTE|Wi-?Fi)(?: \S{1,4}){0,3}$/i;

const getCenter = ({ sourceRegion }: PageLine) =>
  sourceRegion.top + sourceRegion.height / 2;
const isInBar = (line: PageLine) =>
  Math.abs(getCenter(line) - 0.5) > 0.5 - BAR_HEIGHT;

/** Removes the row of a screenshot that holds the clock, the signal and the battery. */
export function removeStatusBar(lines: readonly PageLine[]): PageLine[] {
  const anchor = lines.find(
    line =>
      getCenter(line) < STATUS_BAR_BOTTOM &&
      line.text.length <= MAX_STATUS_ITEM_LENGTH &&
      (CLOCK.test(line.text) || SIGNAL.test(line.text)),
  );
  return lines.filter(
    line => !anchor || Math.abs(line.centerY - anchor.centerY) > anchor.height,
  );
}

const getPositionKey = (line: PageLine) =>
  `${Math.round(getCenter(line) / POSITION_TOLERANCE)} ${line.text}`;

/** The lines of toolbars, which have the same text and position on several pages. */
function findToolbarLines(pages: readonly PageLine[][]): PageLine[] {
  const barLines = pages
    .flat()
    .filter(line => isInBar(line) && !/^\p{N}/u.test(line.text));
  const counts = new Map<string, number>();
  for (const key of barLines.map(getPositionKey)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return barLines.filter(line => counts.get(getPositionKey(line)) !== 1);
}

/** Page numbers, a running header, and words of the facing page that the image's edge cuts off. */
function findPrintMarginLines(lines: readonly PageLine[]): PageLine[] {
  const isPageNumber = (line: PageLine) =>
    isInBar(line) &&
    /^\d{1,3}$/.test(line.text) &&
    !lines.some(
      other =>
        other !== line &&
        Math.abs(other.centerY - line.centerY) < line.height * 2,
    );
  const pageNumbers = [...lines.slice(0, 2), ...lines.slice(-1)].filter(
    isPageNumber,
  );
  const [first, second] = lines.filter(line => !pageNumbers.includes(line));
  const isHeader =
    first &&
    second &&
    getCenter(first) < HEADER_BOTTOM &&
    second.height >= first.height &&
    second.centerY - first.centerY > first.height * MIN_HEADER_GAP_IN_LINES &&
    !/^\p{N}/u.test(second.text);
  const textLeft = getMedian(lines.map(line => line.left));
  const fragments = lines.filter(
    line =>
      line.sourceRegion.left < EDGE_WIDTH &&
      line.right < textLeft &&
      !/^\p{N}/u.test(line.text) &&
      !line.text.includes(' '),
  );
  return [...(isHeader ? [first] : []), ...pageNumbers, ...fragments];
}

/** The lines that stand outside the flow of the text. */
export function findMarginLines(pages: readonly PageLine[][]): Set<PageLine> {
  return new Set([
    ...findToolbarLines(pages),
    ...pages.flatMap(findPrintMarginLines),
  ]);
}
