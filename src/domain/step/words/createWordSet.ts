/** `words` is separated by whitespace; an underscore joins the words of a phrase. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Maps each first word to its second words, so that a lookup builds no string. */
export type PhraseSet = ReadonlyMap<string, ReadonlySet<string>>;

/** `phrases` is separated by whitespace; each is two words joined by an underscore. */
export function createPhraseSet(phrases: string): PhraseSet {
  const phraseSet = new Map<string, Set<string>>();
  for (const phrase of createWordSet(phrases)) {
    const [first = '', second = ''] = phrase.split('_');
    phraseSet.set(first, (phraseSet.get(first) ?? new Set()).add(second));
  }
  return phraseSet;
}
