/** For use inside a character class: Latin letters and combining accents. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ž\\u0300-\\u036f';

export const splitList = (list: string) => list.split(/\s+/);

export const createWordSet = (list: string) => new Set(splitList(list));

export const createAlternation = (list: string) =>
  `(?:${splitList(list).join('|')})`;

/** Runs a sticky `pattern` at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** The index after a sticky `pattern`, or `index` when it does not match there. */
export function skipPattern(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}
