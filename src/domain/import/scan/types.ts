import type { SourceRegion } from '../../recipe/types';

/** A recognized line, in pixels, with the skew of its page removed. */
export interface PageLine {
  text: string;
  confidence: number;
  sourceRegion: SourceRegion;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** A line in reading order. */
export interface OrderedLine
  extends Pick<PageLine, 'text' | 'confidence' | 'sourceRegion'> {
  startsParagraph: boolean;
  isFullWidth: boolean;
}
