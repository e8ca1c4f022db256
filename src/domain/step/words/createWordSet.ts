/** `words` is separated by whitespace; an underscore joins the words of a phrase. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
