import type { CheckReason } from '../../recipe/types';
import type { OrderedLine } from './types';

const MIN_CONFIDENCE = 0.7;
const UNIT =
  '(?:[cCtT]|cups?|[tT]b?sp?|\\w{3,5}spoons?|lbs?|pounds?|oz|kg|g|ml)\\b';

/** The ways in which recognizers misread a number. */
const SUSPECT_AMOUNTS = [
  // A letter in a fraction: "l/2", "1/Z", "V2 cup".
  /(?:^|[ \d])[lIi|!]\/\d|\d\/[lIZzS](?!\w)/,
  new RegExp(`(?:^|[ \\d])[VYy][234] ?${UNIT}`),
  // A mixed number without its space: "21/2".
  /(?:^|[^\d/.])\d[1-3]\/[2348](?![\d/])/,
  // A letter in a number: "35O", "l0 minutes", "2S0 g".
  /\d[Oo]{1,2}(?:[ °]|$)|\d[OolIS]\d|(?:^| )[lI]\d/,
  // A stroke for 1, or a percent sign for a fraction: "l cup", "/ T.", "1% cups".
  new RegExp(`(?:^[lI|/!] |% ?)${UNIT}`),
  // Digits in a unit: "8 0z", "8 02", "2 1bs".
  /\d[ .]?0z\b|\d[ .]02\b|\d 1bs?\b/,
];
/** Symbols that recipes do not use, or a word with no vowel. */
const GARBLED_TEXT = /[\\^{}¬§¢£¥\uFFFD]|\?{2}|\b[b-df-hj-np-tv-xz]{6}\b/i;

export function isLowConfidence(line: OrderedLine): boolean {
  return line.confidence < MIN_CONFIDENCE;
}

export function getCheckReason(line: OrderedLine): CheckReason | undefined {
  if (SUSPECT_AMOUNTS.some(pattern => pattern.test(line.text))) {
    return 'suspectAmount';
  }
  if (isLowConfidence(line)) {
    return 'lowConfidence';
  }
  return GARBLED_TEXT.test(line.text) ? 'unrecognizedLine' : undefined;
}
