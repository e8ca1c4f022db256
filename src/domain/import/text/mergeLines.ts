import type { SourceRegion } from '../../recipe/types';
import type { SourceLine } from './types';

/** The rectangle around both regions, or `first` when they are on different images. */
export function mergeRegions(
  first: SourceRegion,
  second?: SourceRegion,
): SourceRegion {
  if (first.imageIndex !== second?.imageIndex) {
    return first;
  }
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { ...first, left, top, width: right - left, height: bottom - top };
}

/** Appends `second` to `first`. The result covers both regions and keeps either one's Check. */
export function mergeLines<Line extends SourceLine>(
  first: Line,
  second: SourceLine,
  separator = ' ',
): Line {
  return {
    ...first,
    text: first.text + separator + second.text,
    isFullWidth: second.isFullWidth,
    checkReason: first.checkReason ?? second.checkReason,
    sourceRegion:
      first.sourceRegion &&
      mergeRegions(first.sourceRegion, second.sourceRegion),
  };
}
