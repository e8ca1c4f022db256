import type { Token } from './tokenizeText';
import { TRAILING_WORDS } from './words/foods';

const MAX_LABEL_LENGTH = 24;
const DEFAULT_LABEL = 'Next step';
const VERB_NAMES = new Map([
  ['bring_to_boil', 'bring to a boil'],
  ['saute', 'sauté'],
  ['puree', 'purée'],
  ['stir_fry', 'stir-fry'],
  ['deep_fry', 'deep-fry'],
  ['pan_fry', 'pan-fry'],
  ['air_fry', 'air-fry'],
  ['sit', 'rest'],
  ['stand', 'rest'],
  ['leave', 'rest'],
  ['let', 'rest'],
  ['allow', 'rest'],
  ['refrigerate', 'chill'],
  ['rise', 'let rise'],
  ['sizzle', 'fry'],
  ['enjoy', 'serve'],
  ['eat', 'serve'],
]);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Roast chicken"; the verb alone when `food` is null or does not fit. */
export function createLabel(verb: string, food: string | null): string {
  const name = VERB_NAMES.get(verb) ?? verb.replace('_', ' ');
  let label = `${name} ${food}`;
  if (verb === 'wait') label = name;
  else if (verb === 'rise') label = `let ${food} rise`;
  else if (verb === 'bring_to_boil') label = `bring ${food} to a boil`;
  else if (verb === 'set_aside') label = `set ${food} aside`;
  return capitalizeText(
    food && label.length <= MAX_LABEL_LENGTH ? label : name,
  );
}

/** The opening words of `source`, for a heading, a remark or another language. */
export function createFallbackLabel(
  source: string,
  tokens: readonly Token[],
): string {
  const words: string[] = [];
  let length = -1;
  let completeCount = 0;
  for (const { type, text, startIndex, endIndex } of tokens) {
    if (type !== 'word') {
      if (completeCount > 0) break;
      continue;
    }
    const word = source
      .slice(startIndex, endIndex)
      .normalize('NFC')
      .toLowerCase();
    length += word.length + 1;
    if (length > MAX_LABEL_LENGTH) break;
    words.push(word);
    if (text.length > 2 && !TRAILING_WORDS.has(text))
      completeCount = words.length;
  }
  return (
    capitalizeText(words.slice(0, completeCount).join(' ')).slice(
      0,
      MAX_LABEL_LENGTH,
    ) || DEFAULT_LABEL
  );
}
