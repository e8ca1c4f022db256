import { collapseSpaces, removeAccents } from '../../text/plainText';

const EMOJI_CHARACTERS =
  '\\u{1F000}-\\u{1FAFF}\\u2300-\\u23FF\\u2600-\\u27BF\\u2B00-\\u2BFF\\uFE0F\\u200D';
export const EMOJI_PATTERN = `[${EMOJI_CHARACTERS}]`;
const EMOJI_RUN = new RegExp(`${EMOJI_PATTERN}+`, 'gu');

/** True for most lines, which can then skip the Unicode patterns. */
const isPrintableAscii = (text: string) => !/[^ -~]/.test(text);

/** Splits `text` at every kind of line end, with plain spaces and composed accents. */
export function splitLines(text: string): string[] {
  if (isPrintableAscii(text)) {
    return [text.trimEnd()];
  }
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map(line => line.replace(/[^\S ]|\p{Cc}/gu, ' ').trimEnd());
}

export function removeEmoji(text: string): string {
  return collapseSpaces(text.replace(EMOJI_RUN, ' '));
}

/** Removes Markdown emphasis. A link keeps its address in parentheses when that is a web address. */
export function removeMarkup(text: string): string {
  if (!['[', '*', '_'].some(mark => text.includes(mark))) {
    return text;
  }
  return text
    .replace(
      /!?\[([^[\]]{0,200})\]\(([^()\s]{1,500})\)/g,
      (_match, label: string, address: string) =>
        /^https?:/i.test(address) ? `${label} (${address})` : label,
    )
    .replace(/\*\*|__/g, '')
    .replace(/(^|[ (])([*_])([^ *_][^*_]{0,300})\2(?![^ .,:;!?)])/g, '$1$3');
}

/** The form that vocabulary.ts is matched against: lower case, no accents, no emoji. */
export function foldText(text: string): string {
  if (isPrintableAscii(text)) {
    return collapseSpaces(text).toLowerCase();
  }
  return removeAccents(removeEmoji(text)).replace(/[‘’]/g, "'").toLowerCase();
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

export function endsSentence(text: string): boolean {
  return /[.!?。]["”')]?$/.test(text.slice(-2));
}
