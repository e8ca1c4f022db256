export interface RecognizedLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** In pixels of the upright image, from its top left corner. */
  frame: { left: number; top: number; width: number; height: number };
}

export interface RecognizedPage {
  width: number;
  height: number;
  lines: RecognizedLine[];
}
