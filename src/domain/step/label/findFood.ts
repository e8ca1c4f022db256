import {
  getText,
  isPairAt,
  type Token,
  type TokenRange,
} from '../grammar/tokenizeText';
import {
  COMPOUND_FOODS,
  COMPOUND_HEADS,
  CUT_NAMES,
  GENERIC_NOUNS,
  INGREDIENT_GROUPS,
  MAIN_FOODS,
  OBJECT_TERMINATORS,
  OTHER_FOODS,
  PAN_CONTENTS,
  SEASONINGS,
  STAPLE_FOODS,
  TOOL_WORDS,
  VESSELS,
} from '../words/foods';

export interface Food {
  name: string;
  role: 'main' | 'other' | 'staple' | 'unlisted' | 'vessel';
  /** What a vessel is made for. */
  content?: string;
}

const MAX_OBJECT_LENGTH = 12;
/** A longer phrase with no listed food may not be a noun phrase at all. */
const MAX_UNLISTED_LENGTH = 3;

const ROLES = new Map<string, Food['role']>();
for (const [role, names] of [
  ['vessel', VESSELS],
  ['staple', STAPLE_FOODS],
  ['other', OTHER_FOODS],
  ['main', MAIN_FOODS],
] as const) {
  for (const name of names) {
    ROLES.set(name, role).set(`${name}s`, role);
    if (name.endsWith('o') || name.endsWith('h')) {
      ROLES.set(`${name}es`, role);
    }
  }
}

/** The food that ends at `index`, with the word that a cook would keep beside it. */
function createFood(
  tokens: readonly Token[],
  index: number,
  role: Food['role'],
): Food | null {
  const text = getText(tokens, index);
  const previous = getText(tokens, index - 1);
  const next = getText(tokens, index + 1);
  if (TOOL_WORDS.has(next)) {
    return null;
  }
  if (COMPOUND_HEADS.has(next)) {
    return { name: `${text} ${next}`, role: 'staple' };
  }
  if (role === 'vessel' && PAN_CONTENTS.has(previous)) {
    return {
      name: `${previous} ${text}`,
      role,
      content: PAN_CONTENTS.get(previous),
    };
  }
  if (text === 'ingredients') {
    return {
      name: INGREDIENT_GROUPS.has(previous) ? `${previous} ${text}` : text,
      role: 'staple',
    };
  }
  return { name: text, role };
}

function readUnlistedNoun(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): Food | null {
  const noun = tokens[end - 1];
  if (
    end <= start ||
    end - start > MAX_UNLISTED_LENGTH ||
    noun?.type !== 'word'
  ) {
    return null;
  }
  const isNoun =
    noun.text.length > 2 &&
    !GENERIC_NOUNS.has(noun.text) &&
    !TOOL_WORDS.has(noun.text) &&
    !/(ed|ly|ing)$/.test(noun.text);
  // A single word is more often an adverb or an adjective: "bake uncovered", "keep warm".
  return isNoun && (end - start > 1 || noun.text.endsWith('s'))
    ? { name: noun.text, role: 'unlisted' }
    : null;
}

/** The head noun of the phrase that starts `range`. */
export function readFood(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): Food | null {
  const limit = Math.min(end, start + MAX_OBJECT_LENGTH);
  let foodIndex = -1;
  let foodRole: Food['role'] | undefined;
  let index = start;
  for (; index < limit; index += 1) {
    const text = tokens[index]?.text ?? '';
    // The "by" of "8-by-8-inch" ends nothing.
    if (OBJECT_TERMINATORS.has(text) && getText(tokens, index - 1) !== '-') {
      break;
    }
    if (isPairAt(tokens, index, COMPOUND_FOODS)) {
      return { name: `${text} ${getText(tokens, index + 1)}`, role: 'staple' };
    }
    const role = ROLES.get(text);
    if (role && !(foodRole && CUT_NAMES.has(text))) {
      foodIndex = index;
      foodRole = role;
    } else if (foodRole) {
      break;
    }
  }
  return foodRole
    ? createFood(tokens, foodIndex, foodRole)
    : readUnlistedNoun(tokens, { start, end: index });
}

/** The main food of a doneness test in `range`: "until the cake springs back". */
export function findTestedFood(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): Food | null {
  for (let index = start; index < end; index += 1) {
    if (tokens[index]?.text !== 'until') {
      continue;
    }
    const food = readFood(tokens, {
      start: index + 1,
      end: Math.min(end, index + 4),
    });
    return food?.role === 'main' && food.name !== 'filling' ? food : null;
  }
  return null;
}

/** The first main or other food that `range` names, in any position. */
export function findNamedFood(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): Food | null {
  for (let index = start; index < end; index += 1) {
    const role = ROLES.get(getText(tokens, index));
    // "Sauce pan" and "soy sauce" name no sauce.
    const isCompound =
      VESSELS.has(getText(tokens, index + 1)) ||
      isPairAt(tokens, index - 1, COMPOUND_FOODS);
    const food =
      (role === 'main' || role === 'other') && !isCompound
        ? readFood(tokens, { start: index, end })
        : null;
    if (food && food.role !== 'staple' && !isSeasoning(food)) {
      return food;
    }
  }
  return null;
}

/** Judges a name of two words by its last: "curry powder". */
export function isSeasoning({ name }: Food): boolean {
  return SEASONINGS.has(name.slice(name.indexOf(' ') + 1));
}

/** The first food after the head of the list in `range` that is no seasoning: the onion of "oil, salt and onion". */
export function findListedFood(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): Food | null {
  for (
    let index = start;
    index < Math.min(end, start + MAX_OBJECT_LENGTH);
    index += 1
  ) {
    const text = tokens[index]?.text;
    const food =
      text === ',' || text === 'and'
        ? readFood(tokens, { start: index + 1, end })
        : null;
    if (
      food &&
      (food.role === 'main' || food.role === 'other') &&
      !isSeasoning(food)
    ) {
      return food;
    }
  }
  return null;
}
