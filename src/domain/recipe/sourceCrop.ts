import type { SourceImage, SourceRegion } from './types';

/** As fractions of the image's width. */
const MARGIN = 0.015;
const MIN_WIDTH = 0.5;

/** `region` with a margin, widened so that a short line is not magnified, and kept within `image`. */
export function getCropRegion(
  region: SourceRegion,
  image: SourceImage,
): SourceRegion {
  const verticalMargin = (MARGIN * image.width) / image.height;
  const width = Math.min(1, Math.max(MIN_WIDTH, region.width + 2 * MARGIN));
  const height = Math.min(1, region.height + 2 * verticalMargin);
  return {
    imageIndex: region.imageIndex,
    left: Math.max(0, Math.min(1 - width, region.left - MARGIN)),
    top: Math.max(0, Math.min(1 - height, region.top - verticalMargin)),
    width,
    height,
  };
}
