import type { RecipeLine } from '../../recipe/types';

/** What recognition knows about a line. Pasted text has neither field. */
type LineOrigin = Pick<RecipeLine, 'checkReason' | 'sourceRegion'>;

export interface SourceLine extends LineOrigin {
  /** As written, with its list marker. Empty for a blank line. */
  text: string;
  /** True when the next line's first word would not have fitted on this line. */
  isFullWidth?: boolean;
}

export interface ListMarker {
  type: 'bullet' | 'number' | 'heading';
  /** Equal for the items of one list, such as "•" or "0)". */
  style: string;
  number?: number;
}

export interface TextLine extends SourceLine {
  /** Without list marker and markup. */
  text: string;
  /** `text` with its list marker. */
  markedText: string;
  marker: ListMarker | null;
  indentWidth: number;
  followsBlankLine: boolean;
}

export type RecipePart = 'ingredients' | 'steps' | 'notes';

/** Where a line stands in a recipe's text. */
export type Zone = 'introduction' | 'ingredients' | 'steps' | 'closing';

export interface DraftEntry extends LineOrigin {
  text: string;
  section?: string;
  /** The author numbered this entry, so it is neither a heading nor split by sentence. */
  isNumbered?: boolean;
}

export interface DraftSource {
  title?: string;
  yieldText?: string;
  ingredients: readonly DraftEntry[];
  steps: readonly DraftEntry[];
  notes?: string;
}
