import { splitList } from '../text/wordSets';
import { LETTERS, matchAt } from './patterns';
import type { Unit, UnitKind, UnitMatch } from './types';
import * as data from './unitData';

const ABBREVIATION_MAX_LENGTH = 3;
const MIN_CELSIUS_TEMPERATURE = 30;
const UNIT_PATTERN = new RegExp(
  `(\\s{0,8}(?:[-‐‑–]\\s{0,8})?)(?:(fl(?:uid)?\\.?[\\s-]{0,2}o(?:z|unce)s?\\b)|([${LETTERS}]{1,16}|["”″%°º˚℉℃]|''))`,
  'iy',
);
const INCH_SUFFIX_PATTERN = /\.|\s+(?:\(|piece|thick|long|wide)/iy;
/** Foods whose names start with a unit. */
const UNIT_FOOD_PATTERN =
  /(?:rib|strip|cube)\s{0,8}(?:eye|steak|roast|chop)|stem\s+ginger|leaf\s+lettuce/iy;

function addPluralSuffix(word: string): string {
  if (word === 'dozen') {
    return word;
  }
  if (word.endsWith('af')) {
    return `${word.slice(0, -1)}ves`;
  }
  return /(?:ch|sh|ss|x)$/.test(word) ? `${word}es` : `${word}s`;
}

const unitsByAlias = new Map<string, Unit>();

function registerUnit(unit: Unit, aliases: string[]) {
  for (const alias of [unit.name, ...aliases]) {
    unitsByAlias.set(alias, unit);
    if (alias.length > 1) {
      unitsByAlias.set(addPluralSuffix(alias), unit);
    }
  }
}

const isAbbreviation = (word: string) =>
  /^(?:tbsp?|tblsp|teasp|fl.*oz)s?$/.test(word) ||
  (word.length <= ABBREVIATION_MAX_LENGTH && word !== 'cup');

for (const [rows, kind, isMetric] of [
  [data.METRIC_MASS_UNITS, 'mass', true],
  [data.CUSTOMARY_MASS_UNITS, 'mass', false],
  [data.METRIC_VOLUME_UNITS, 'volume', true],
  [data.CUSTOMARY_VOLUME_UNITS, 'volume', false],
] as const) {
  for (const [name, aliases, baseValue] of rows) {
    const pluralName = isAbbreviation(name) ? name : addPluralSuffix(name);
    const unit = { name, pluralName, kind, baseValue, isMetric };
    registerUnit(unit, splitList(aliases));
  }
}

for (const [list, kind] of [
  [data.PACKAGE_UNITS, 'package'],
  [data.PIECE_UNITS, 'piece'],
  [data.INFORMAL_UNITS, 'informal'],
  [data.LENGTH_UNITS, 'length'],
  [data.INVARIANT_UNITS, 'invariant'],
] satisfies [string, UnitKind][]) {
  for (const entry of splitList(list)) {
    const [name = '', ...aliases] = entry.split('/');
    const pluralName = addPluralSuffix(name);
    const unit = { name, pluralName, kind, baseValue: 1, isMetric: false };
    registerUnit(unit, aliases);
  }
}

/** Case matters only for the tablespoon's "T". */
export const findUnit = (word: string): Unit | undefined =>
  unitsByAlias.get(word === 'T' ? 'tbsp' : word.toLowerCase());

export const isMeasuredUnit = (unit: Unit | undefined) =>
  unit?.kind === 'mass' || unit?.kind === 'volume';

export const isFoodUnit = (unit: Unit) =>
  unit.kind !== 'length' && unit.kind !== 'invariant';

/** Whether `word`, the unit as written, has a singular and a plural form. */
export function isInflectedUnit(word: string, unit: Unit): boolean {
  const lowerCaseWord = word.toLowerCase();
  return isMeasuredUnit(unit)
    ? !isAbbreviation(lowerCaseWord)
    : !/^(?:pkg|pkt|pc|dozen)$/.test(lowerCaseWord);
}

function resolveUnit(word: string, value: number) {
  // "180 C" is not cups.
  const isCelsius =
    value >= MIN_CELSIUS_TEMPERATURE && word.toLowerCase() === 'c';
  return findUnit(isCelsius ? 'celsius' : word);
}

/** Whether a word that is spelled like `unit` means something else here. */
function isOrdinaryWord(
  text: string,
  { unit, startIndex, endIndex }: UnitMatch,
  isSpaced: boolean,
): boolean {
  if (unit.kind === 'length') {
    // "in" is a preposition unless it is attached to the number or describes a piece.
    const isBareIn =
      isSpaced && text.slice(startIndex, endIndex).toLowerCase() === 'in';
    return isBareIn && !matchAt(INCH_SUFFIX_PATTERN, text, endIndex);
  }
  // "T-bone", "pound-cake" and "rib eye" are foods.
  return (
    (isSpaced &&
      text[endIndex] === '-' &&
      /[a-z]/i.test(text.charAt(endIndex + 1))) ||
    (unit.kind === 'piece' &&
      matchAt(UNIT_FOOD_PATTERN, text, startIndex) !== null)
  );
}

/** Reads the unit at `index`, where a quantity of `value` ends. */
export function readUnit(
  text: string,
  index: number,
  value: number,
): UnitMatch | null {
  const match = matchAt(UNIT_PATTERN, text, index);
  const unit = match && resolveUnit(match[3] ?? 'fl oz', value);
  if (!match || !unit) {
    return null;
  }
  const gap = match[1] ?? '';
  const unitMatch = {
    unit,
    startIndex: index + gap.length,
    endIndex: index + match[0].length,
  };
  const isSpaced = gap !== '' && gap.trim() === '';
  return isOrdinaryWord(text, unitMatch, isSpaced) ? null : unitMatch;
}
