/** For use inside a character class: Latin letters and combining accents. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ž\\u0300-\\u036f';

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
