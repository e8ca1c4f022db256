/** `list` is separated by whitespace; an underscore joins the words of a phrase. */
export const splitList = (list: string) => list.trim().split(/\s+/);

export function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list));
}

/** The source of a regular expression that matches any entry of `list`. */
export const createAlternation = (list: string) =>
  `(?:${splitList(list).join('|')})`;

/** Maps each first word to its second words, so that a lookup builds no string. */
export type PhraseSet = ReadonlyMap<string, ReadonlySet<string>>;

/** `phrases` is separated by whitespace; each is two words joined by an underscore. */
export function createPhraseSet(phrases: string): PhraseSet {
  const phraseSet = new Map<string, Set<string>>();
  for (const phrase of splitList(phrases)) {
    const [first = '', second = ''] = phrase.split('_');
    phraseSet.set(first, (phraseSet.get(first) ?? new Set()).add(second));
  }
  return phraseSet;
}
