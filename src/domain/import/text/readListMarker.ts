import { isInstructionText } from '../../step';
import { EMOJI_PATTERN } from './cleanText';
import type { ListMarker } from './types';
import { STEP_LABELS } from './vocabulary';

const MARKDOWN_HEADING = /^#{1,6}(?: |$)/;
const BULLET = new RegExp(
  `^(?:(?:[-–—*+>•·‣⁃∙・\\u2190-\\u21FF\\u25A0-\\u25FF]|\\[[ xX]?\\]|${EMOJI_PATTERN}) ?){1,12}`,
  'u',
);
const NUMBER = new RegExp(
  `^(?:(?:${STEP_LABELS}) ?#?\\d{1,3}(?!\\d)(?: of \\d{1,2}\\b|\\/\\d{1,2}\\b)? ?[.:)–—-]?|` +
    '\\(?\\d{1,3} ?(?:\\.?\\)|\\.-|\\.(?!\\d))|\\d\\uFE0F?\\u20E3|[①-⑳❶-❿]|' +
    '\\(?[a-h]\\)(?= )|(?:i{1,3}|iv|vi{0,3}|ix)[.)](?= )) ?',
  'i',
);
/** "1 Heat the oil" and "2 - Add the rice" are numbered; "2 - eggs" is an amount. */
const AMBIGUOUS_NUMBER =
  /^\d{1,2}(?!-\p{Ll})(?: ?[-–—:/] ?(?=\p{L})| (?=\p{Lu}\p{Ll}))/u;
const MIN_BARE_NUMBERED_WORD_COUNT = 4;

function findNumberPrefix(text: string): string | undefined {
  const prefix = AMBIGUOUS_NUMBER.exec(text)?.[0];
  const rest = text.slice(prefix?.length);
  const isStepNumber =
    prefix !== undefined &&
    (/[^\d ]/.test(prefix) ||
      rest.split(' ').length >= MIN_BARE_NUMBERED_WORD_COUNT) &&
    isInstructionText(rest);
  return isStepNumber ? prefix : NUMBER.exec(text)?.[0];
}

/** Separates the bullet, number or Markdown heading mark of `markedText` from its text. */
export function readListMarker(markedText: string): {
  marker: ListMarker | null;
  text: string;
} {
  const heading = MARKDOWN_HEADING.exec(markedText)?.[0] ?? '';
  const bullet = BULLET.exec(markedText.slice(heading.length))?.[0] ?? '';
  const text = markedText.slice(heading.length + bullet.length);
  const prefix = findNumberPrefix(text);
  if (prefix) {
    const digits = /\d+/.exec(prefix)?.[0];
    const style = digits ? prefix.trim().replace(/\d+/g, '0') : 'symbol';
    return {
      marker: {
        type: 'number',
        style: style.toLowerCase(),
        number: digits ? Number(digits) : undefined,
      },
      text: text.slice(prefix.length),
    };
  }
  if (heading) {
    return { marker: { type: 'heading', style: heading.trim() }, text };
  }
  return {
    marker: bullet ? { type: 'bullet', style: bullet.trim() } : null,
    text,
  };
}
