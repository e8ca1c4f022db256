import type { SourceRegion } from '../../recipe/types';
import { collapseSpaces } from '../../text/plainText';
import type { RecognizedLine, RecognizedPage } from '../recognition';
import { getMedian } from './getMedian';
import type { PageLine } from './types';

const MIN_SLOPE = 0.02;
const MAX_SLOPE = 0.25;
const MIN_SLANT_LINE_COUNT = 4;

const clampFraction = (value: number) => Math.min(1, Math.max(0, value || 0));

function createRegion(
  { frame }: RecognizedLine,
  page: RecognizedPage,
  imageIndex: number,
): SourceRegion {
  const left = clampFraction(frame.left / page.width);
  const top = clampFraction(frame.top / page.height);
  return {
    imageIndex,
    left,
    top,
    width: Math.min(1 - left, clampFraction(frame.width / page.width)),
    height: Math.min(1 - top, clampFraction(frame.height / page.height)),
  };
}

/** Frames are upright, so on a skewed page a frame's height grows with its width. */
function estimateSlopeMagnitude(lines: readonly RecognizedLine[]): number {
  const frames = lines
    .map(line => line.frame)
    .sort((first, second) => first.width - second.width);
  const narrowFrames = frames.slice(0, Math.floor(frames.length / 2));
  const wideFrames = frames.slice(narrowFrames.length);
  const getDifference = (key: 'width' | 'height') =>
    getMedian(wideFrames.map(frame => frame[key])) -
    getMedian(narrowFrames.map(frame => frame[key]));
  const slope = getDifference('height') / getDifference('width');
  return frames.length >= MIN_SLANT_LINE_COUNT &&
    slope >= MIN_SLOPE &&
    slope <= MAX_SLOPE
    ? slope
    : 0;
}

/** Lines overlap least when the skew was removed in the right direction. */
function measureOverlap(lines: readonly PageLine[]): number {
  return lines.reduce((total, line, index) => {
    const distance = line.centerY - (lines[index - 1]?.centerY ?? -Infinity);
    return total + Math.max(0, 2 * line.height - distance) ** 2;
  }, 0);
}

/** The lines of `page` from top to bottom. */
export function createPageLines(
  page: RecognizedPage,
  imageIndex: number,
): PageLine[] {
  const lines = page.lines.filter(line => /[\p{L}\p{N}]/u.test(line.text));
  const removeSkew = (slope: number) =>
    lines
      .map(line => {
        const { left, top, width, height } = line.frame;
        return {
          text: collapseSpaces(line.text),
          confidence: line.confidence,
          sourceRegion: createRegion(line, page, imageIndex),
          left,
          right: left + width,
          centerY: top + height / 2 - slope * (left + width / 2),
          height: Math.max(height / 4, height - Math.abs(slope) * width),
        };
      })
      .sort((first, second) => first.centerY - second.centerY);
  const magnitude = estimateSlopeMagnitude(lines);
  const descendingLines = removeSkew(magnitude);
  const ascendingLines = removeSkew(-magnitude);
  return measureOverlap(ascendingLines) < measureOverlap(descendingLines)
    ? ascendingLines
    : descendingLines;
}
