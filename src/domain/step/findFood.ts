import type { Clause } from './splitSentences';
import { getText, type Token } from './tokenizeText';
import { MIXING_VERBS } from './words/actions';
import {
  CUT_NAMES,
  GENERIC_NOUNS,
  MAIN_FOODS,
  OBJECT_TERMINATORS,
  OTHER_FOODS,
  STAPLE_FOODS,
  VESSELS,
} from './words/foods';

export interface Food {
  name: string;
  /** `staple` also covers nouns that no list has. */
  role: 'main' | 'other' | 'staple' | 'vessel';
}

const MAX_OBJECT_LENGTH = 12;

const ROLES = new Map<string, Food['role']>();
for (const [role, names] of [
  ['vessel', VESSELS],
  ['staple', STAPLE_FOODS],
  ['other', OTHER_FOODS],
  ['main', MAIN_FOODS],
] as const) {
  names.forEach(name => ROLES.set(name, role));
}

function getRole(text: string): Food['role'] | undefined {
  const role = ROLES.get(text);
  if (role || !text.endsWith('s')) return role;
  return (
    ROLES.get(text.slice(0, -1)) ??
    (text.endsWith('oes') || text.endsWith('hes')
      ? ROLES.get(text.slice(0, -2))
      : undefined)
  );
}

/** The head noun of the verb's first direct object. */
export function findFood(
  tokens: readonly Token[],
  { action, objectStart, end }: Clause,
): Food | null {
  const hasParticle =
    MIXING_VERBS.has(action?.verb ?? '') &&
    ['in', 'over'].includes(getText(tokens, objectStart)) &&
    getText(tokens, objectStart + 1) !== 'a';
  const start =
    objectStart +
    (hasParticle ||
    (action?.category === 'minor' && getText(tokens, objectStart) === 'with')
      ? 1
      : 0);
  const limit = Math.min(end, start + MAX_OBJECT_LENGTH);
  let food: Food | null = null;
  let index = start;
  for (; index < limit; index += 1) {
    const text = getText(tokens, index);
    if (OBJECT_TERMINATORS.has(text)) break;
    const role = getRole(text);
    if (role && !(food && CUT_NAMES.has(text))) food = { name: text, role };
    else if (food) break;
  }
  if (food) return hasParticle && food.role === 'vessel' ? null : food;
  // An unlisted noun is trusted only as the single word after "the": "toast the farro".
  const noun = tokens[start + 1];
  const isSingleNoun =
    getText(tokens, start) === 'the' &&
    index === start + 2 &&
    noun?.type === 'word';
  return isSingleNoun &&
    !GENERIC_NOUNS.has(noun.text) &&
    !noun.text.endsWith('ed')
    ? { name: noun.text, role: 'staple' }
    : null;
}
