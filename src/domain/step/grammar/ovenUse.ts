import {
  APPLIANCE_NAMES,
  NON_OVEN_PHRASES,
  OUTDOOR_APPLIANCES,
  OVEN_FITTINGS,
  OVEN_WORDS,
  REMOVAL_WORDS,
} from '../words/oven';
import type { Clause } from './splitSentences';
import { getPair, getText, hasWord, type Token } from './tokenizeText';

function mentionsOven(
  tokens: readonly Token[],
  { start, end }: Clause,
): boolean {
  for (let index = start; index < end; index += 1) {
    if (!OVEN_WORDS.has(tokens[index]?.text ?? '')) {
      continue;
    }
    const prefix = getText(
      tokens,
      index - (getText(tokens, index - 1) === 'the' ? 2 : 1),
    );
    const isOtherObject =
      NON_OVEN_PHRASES.has(getPair(tokens, index - 1)) ||
      NON_OVEN_PHRASES.has(getPair(tokens, index));
    if (
      !isOtherObject &&
      !REMOVAL_WORDS.has(prefix) &&
      getText(tokens, index + 1) !== 'off'
    ) {
      return true;
    }
  }
  return false;
}

/** False for "place a rack in the oven". */
export function putsFoodInOven(
  tokens: readonly Token[],
  clause: Clause,
): boolean {
  const { action, start } = clause;
  return (
    action !== null &&
    mentionsOven(tokens, clause) &&
    !(
      action.category === 'minor' &&
      hasWord(tokens, { start, end: start + 5 }, OVEN_FITTINGS)
    )
  );
}

/** What the preheat in the clause heats. */
export function findAppliance(
  tokens: readonly Token[],
  { start, objectStart, end }: Clause,
): string {
  for (let index = objectStart; index < end; index += 1) {
    const text = getText(tokens, index);
    if (OVEN_WORDS.has(text)) {
      return getText(tokens, index - 1) === 'dutch' ? 'pot' : 'oven';
    }
    const name = APPLIANCE_NAMES.get(text);
    if (name) {
      return name;
    }
  }
  return hasWord(tokens, { start: start - 6, end: start }, OUTDOOR_APPLIANCES)
    ? 'grill'
    : 'oven';
}
