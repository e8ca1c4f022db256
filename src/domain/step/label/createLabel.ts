import type { Token } from '../grammar/tokenizeText';
import { TRAILING_WORDS } from '../words/foods';
import type { VerbObject } from './resolveObjects';

const MAX_LABEL_LENGTH = 24;
const DEFAULT_LABEL = 'Next step';
const VERB_NAMES = new Map([
  ['bring_to_boil', 'bring to a boil'],
  ['saute', 'sauté'],
  ['sautee', 'sauté'],
  ['salt', 'season'],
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
  ['dump', 'add'],
  ['throw', 'add'],
  ['enjoy', 'serve'],
  ['eat', 'serve'],
]);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Read as nouns when they stand alone. */
const BARE_VERB_NAMES = new Map([
  ['cool', 'let cool'],
  ['rest', 'let rest'],
  ['place', 'arrange'],
  ['put', 'arrange'],
]);

function joinPhrase(verb: string, name: string, object: string): string {
  if (verb === 'rise') {
    return `let ${object} rise`;
  }
  if (verb === 'bring_to_boil') {
    return `bring ${object} to a boil`;
  }
  return verb === 'set_aside' ? `set ${object} aside` : `${name} ${object}`;
}

/** "Roast chicken". The particle is dropped when the label would not fit, and then the object. */
export function createLabel(verb: string, object?: VerbObject): string {
  const name = VERB_NAMES.get(verb) ?? verb.replace('_', ' ');
  if (object && verb !== 'wait') {
    const labels = [
      object.particle ? `${name} ${object.particle} ${object.name}` : '',
      joinPhrase(verb, name, object.name),
      verb === 'bring_to_boil' ? `boil ${object.name}` : '',
    ];
    const label = labels.find(text => text && text.length <= MAX_LABEL_LENGTH);
    if (label) {
      return capitalizeText(label);
    }
  }
  return capitalizeText(BARE_VERB_NAMES.get(name) ?? name);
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
      if (completeCount > 0) {
        break;
      }
      continue;
    }
    const word = source
      .slice(startIndex, endIndex)
      .normalize('NFC')
      .toLowerCase();
    length += word.length + 1;
    if (length > MAX_LABEL_LENGTH) {
      break;
    }
    words.push(word);
    if (text.length > 2 && !TRAILING_WORDS.has(text)) {
      completeCount = words.length;
    }
  }
  return (
    capitalizeText(words.slice(0, completeCount).join(' ')).slice(
      0,
      MAX_LABEL_LENGTH,
    ) || DEFAULT_LABEL
  );
}
