import { MAX_SERVINGS } from '../../limits';
import {
  SMALL_NUMBER_ALTERNATION,
  SMALL_NUMBER_WORDS,
} from '../../text/numberWords';
import { foldText } from './cleanText';
import {
  FOR_WORDS,
  SERVING_NOUNS,
  SERVING_PREFIXES,
  YIELD_MEASURES,
} from './vocabulary';

const MAX_YIELD_LENGTH = 200;
const DOZEN = 12;
const COUNT_WORD = new RegExp(`\\b(?:${SMALL_NUMBER_ALTERNATION})\\b`, 'g');
const RANGE_END = '(?: ?(?:[-–—/]|to|or|bis|a) ?\\d+)?';
const COUNT = `(\\d+(?:[.,]\\d+)?)${RANGE_END}`;
const APPROXIMATION =
  '(?:(?:about|around|approx\\S*|roughly|up to|ca\\.?|~) ?)?';
const PEOPLE_COUNT = new RegExp(
  `\\b(?:serves|feeds)[: ]*${APPROXIMATION}${COUNT}|${COUNT} ?(?:${SERVING_NOUNS})\\b`,
);
const FIRST_COUNT = new RegExp(
  `${COUNT}( ?dozen)?([ -]?(?:${YIELD_MEASURES})\\b| ?["”])?`,
);
const YIELD_STATEMENT = new RegExp(
  `^\\(?(?:(?:this |the )?recipe |this |it )?(?:(?:${SERVING_PREFIXES})[ :=–-]*(?:(?:${FOR_WORDS}) )?${APPROXIMATION}\\d|` +
    `(?:(?:${FOR_WORDS}) )?${APPROXIMATION}${COUNT} ?(?:${SERVING_NOUNS})(?:$| ?[.,:()|]))`,
);
const PLAIN_YIELD = new RegExp(
  `^\\(?(?:(?:${SERVING_PREFIXES}|${FOR_WORDS})[ :]*)?\\d+ ?(?:${SERVING_NOUNS})?[.)]?$`,
);

function foldYield(text: string): string {
  return foldText(text.trim().slice(0, MAX_YIELD_LENGTH))
    .replace(COUNT_WORD, word => String(SMALL_NUMBER_WORDS.get(word)))
    .replace(/(\d) ?(?:½|1\/2)/g, '$1.5')
    .replace(/doz\b\.?/, 'dozen')
    .replace(/\b(?:a )?half(?: a)? dozen/, '6')
    .replace(/\ba dozen/, '12');
}

/** The stated count, which may exceed `MAX_SERVINGS`. A range gives its lower bound. */
function findCount(yieldText: string): number | null {
  const people = PEOPLE_COUNT.exec(yieldText);
  const [, count = '', dozen, measure] = FIRST_COUNT.exec(yieldText) ?? [];
  const peopleCount = people?.[1] ?? people?.[2];
  if (peopleCount) {
    return Number(peopleCount.replace(',', '.'));
  }
  if (!count || measure || /(?:^|\D)1\/\d(?!\d)/.test(yieldText)) {
    return null;
  }
  return Number(count.replace(',', '.')) * (dozen ? DOZEN : 1);
}

/** Null when `text` states a size ("2 cups"), no count, or a count outside 1 to `MAX_SERVINGS`. */
export function parseServings(text: string): number | null {
  const count = Math.floor(findCount(foldYield(text)) ?? 0);
  return count >= 1 && count <= MAX_SERVINGS ? count : null;
}

/** True when `text` begins by stating a yield, such as "Makes 2 dozen". */
export function isYieldStatement(text: string): boolean {
  return YIELD_STATEMENT.test(foldYield(text));
}

/** True when `parseServings(text)` holds everything that `text` says. */
export function isPlainYield(text: string): boolean {
  return parseServings(text) !== null && PLAIN_YIELD.test(foldYield(text));
}
