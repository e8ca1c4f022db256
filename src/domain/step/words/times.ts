import { SMALL_NUMBER_WORDS } from '../../text/numberWords';
import { createPhraseSet, createWordSet, splitList } from '../../text/wordSets';

export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;
export const MONTH_SEC = 30 * DAY_SEC;
/** A preheat with no stated time. */
export const PREHEAT_MIN = 15;

/** English, then other European languages, without diacritics. */
const UNIT_WORDS: [number, string][] = [
  [
    1,
    'second seconds sec secs secondes seconden secondi segundos sekunden sekunder sekund секунд',
  ],
  [
    MINUTE_SEC,
    `minute minutes min mins mn minuten minuut minuutjes minuto minutos minuti minut minuty
    minuta minutter minuter minuuttia perc percig dakika λεπτα минут минуты минуту мин хвилин`,
  ],
  [
    HOUR_SEC,
    `hour hours hr hrs h heure heures stunde stunden std uur uren hora horas ora ore timme timmar
    tunti tuntia godzine godziny godzin hodinu hodiny hodin saat ωρα ωρες час часа часов`,
  ],
  [DAY_SEC, 'day days'],
  [7 * DAY_SEC, 'week weeks'],
  [MONTH_SEC, 'month months'],
];

export const UNIT_SECONDS = new Map(
  UNIT_WORDS.flatMap(([unitSec, words]) =>
    [...createWordSet(words)].map(word => [word, unitSec] as const),
  ),
);

/** Units only when they touch their number: "10m", "30s". */
export const SUFFIX_UNIT_SECONDS = new Map([
  ['m', MINUTE_SEC],
  ['s', 1],
]);

export const NUMBER_WORDS = new Map<string, number>([
  ...SMALL_NUMBER_WORDS,
  ...splitList(
    'thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  ).map((word, index) => [word, 13 + index] as const),
  ...splitList('twenty thirty forty fifty sixty seventy eighty ninety').map(
    (word, index) => [word, 20 + 10 * index] as const,
  ),
  ['couple', 2],
]);

export const FRACTION_WORDS = new Map([
  ['half', 1 / 2],
  ['quarter', 1 / 4],
  ['½', 1 / 2],
  ['¼', 1 / 4],
  ['¾', 3 / 4],
  ['⅓', 1 / 3],
  ['⅔', 2 / 3],
]);

/** Mean 1 directly before a unit: "an hour", "an additional minute". */
export const IMPLICIT_ONE_WORDS = createWordSet('a an another');
/** May stand between a number and its unit. */
export const UNIT_MODIFIERS = createWordSet(
  '- + a an of more additional further extra full good whole ish or so',
);
export const RANGE_WORDS = createWordSet('- to or ~ a bis tot til till ou');
export const APPROXIMATION_WORDS = createWordSet(
  'about around approximately approx roughly just only another ~ .',
);

/** Before a time that is an interval or an offset into another time. */
export const OFFSET_PREFIXES = createWordSet(
  'every each after at within than the_last the_final when_the once_the',
);
/** After a time that is not spent on the step. */
export const OFFSET_SUFFIXES =
  createWordSet(`less fewer shy short ahead earlier early old later apart left remaining
  interval intervals burst bursts increment increments mark in_advance at_a before_the before_end
  from_the after_each into_the of_cooking of_baking to_go are_up is_up`);
/** Mark a second time for the same verb as a continuation. */
export const SEQUENCE_WORDS = createWordSet(
  'then and plus more another additional further other second again followed',
);
/** "Or" before one of these qualifies a time; it opens no alternative. */
export const OR_QUALIFIERS = createWordSet(
  'until till til so more longer less just as when',
);
export const WEIGHT_UNITS = createWordSet(
  'pound pounds lb lbs kg kilo kilos kilogram kilograms g gram grams oz ounce ounces',
);
export const RATE_WORDS = createWordSet('per / each every a');
export const PER_SIDE_PHRASES = createPhraseSet(
  'per_side each_side a_side /_side either_side',
);
export const STORAGE_WORDS = createWordSet(
  'store stored stores storing storage keeps kept lasts leftover leftovers',
);
/** Indicate storage or an option only beside a time of a day or more, or "overnight". */
export const LONG_STORAGE_WORDS = createWordSet(
  'keep last airtight can could may stay stays best fresh good if',
);
export const VAGUE_COUNTS = createWordSet('few several');
/** A period after one of these does not end the sentence. */
export const ABBREVIATIONS = createWordSet(
  'approx appr ca tbsp tbs tsp oz lb lbs deg pkg qt',
);
/** A period after one of these may or may not end the sentence. */
export const UNIT_ABBREVIATIONS = createWordSet('min mins hr hrs sec secs');
/** Introduce a time that has already passed: "once it has rested for 10 minutes". */
export const ELAPSED_WORDS = createWordSet('once after when while');
export const PERFECT_PHRASES = createPhraseSet(
  `has_been have_been s_been ve_been has_roasted have_roasted has_baked have_baked has_cooked have_cooked
  has_rested have_rested has_simmered has_chilled`,
);
export const STORAGE_PHRASES = createPhraseSet(
  'to_reheat to_store make_ahead do_ahead to_freeze from_frozen keep_warm in_advance',
);
/** Mark a sentence with no known verb as further work. */
export const CONTINUATION_WORDS = createWordSet(
  'then more another additional further longer for',
);
/** Before a time that limits an earlier one: "1 hour and up to 4 hours". */
export const UPPER_LIMIT_PHRASES = createPhraseSet('up_to maximum_of max_of');
export const OVERNIGHT_PHRASES = createPhraseSet(
  'over_night until_tomorrow until_morning',
);
export const OVERNIGHT_HEADS = createWordSet('overnight over until');
/** Before a time that the food needs: "it needs 10 minutes of cooking". */
export const NEED_VERBS = createWordSet('need needs takes');
/** Every stated time includes one of these. */
export const TIME_WORDS = new Set([
  ...UNIT_SECONDS.keys(),
  ...SUFFIX_UNIT_SECONDS.keys(),
  ...createWordSet('overnight night morning tomorrow'),
]);
