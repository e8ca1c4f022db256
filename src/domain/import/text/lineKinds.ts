import { countWords, foldText } from './cleanText';
import {
  COOKING_STEMS,
  FIGURE_LABELS,
  GREETINGS,
  INTERFACE_PHRASES,
  PROMOTION_PHRASES,
  SIGN_OFFS,
  TEXT_LABELS,
} from './vocabulary';

/** Labels and greetings open a line, so the rest of a long line is not examined. */
const MAX_EXAMINED_LENGTH = 200;
const MAX_LINK_LINE_WORD_COUNT = 9;
const FIGURE_LABEL = new RegExp(`^(?:${FIGURE_LABELS})[ :]*$`, 'u');
const NOTE = new RegExp(
  [
    `^(?:${FIGURE_LABELS})(?<!cook)[ :=-]*(?:~|about |ca\\.? )?\\d`,
    '^cook ?: ?\\d',
    `^(?:${TEXT_LABELS}) ?:`,
    `^(?:${INTERFACE_PHRASES}|${FIGURE_LABELS})[ :]*$`,
    `^(?:${SIGN_OFFS})[ .!]*$`,
    '^[#@]\\p{L}',
    '^\\(?\\d{1,2}:\\d\\d\\b',
    '^\\d+ ?k?cal(?:ories)?\\b',
  ].join('|'),
  'u',
);
const PROMOTION = new RegExp(`\\b(?:${PROMOTION_PHRASES})\\b`, 'i');
const GREETING = new RegExp(`^(?:${GREETINGS})\\b`);
const COOKING_WORD = new RegExp(`\\b(?:${COOKING_STEMS})`, 'i');

const foldStart = (text: string) =>
  foldText(text.slice(0, MAX_EXAMINED_LENGTH));

export function startsWithAmount(text: string): boolean {
  return /^[~(]?\.?\p{N}/u.test(text);
}

/** True for "Prep time" without its value. */
export function isFigureLabel(text: string): boolean {
  return FIGURE_LABEL.test(foldStart(text));
}

/** True for metadata, nutrition, tips, page controls, chapters, hashtags, links and promotion. */
export function isNoteText(text: string): boolean {
  const isLink =
    /https?:\/\/|\bwww\./i.test(text) &&
    !startsWithAmount(text) &&
    !/\(https?:/i.test(text) &&
    countWords(text) <= MAX_LINK_LINE_WORD_COUNT;
  const isPromotion =
    PROMOTION.test(text) && !startsWithAmount(text) && !hasCookingWord(text);
  return isLink || isPromotion || NOTE.test(foldStart(text));
}

/** True when `text` opens the way a message to a person does. */
export function isChatText(text: string): boolean {
  return GREETING.test(foldStart(text));
}

export function hasCookingWord(text: string): boolean {
  return COOKING_WORD.test(text);
}
