import { createPhraseSet, createWordSet } from '../../text/wordSets';

/** Open a sentence that describes instead of instructing: "It will help the dough to rise". */
export const DESCRIPTION_OPENERS = createWordSet(
  'it this the these they that there we',
);
/** "The next day, …" opens an instruction although it starts with an article. */
export const DAY_WORDS = createWordSet('day night morning');
/** Open a variant, a warning or the author's own habit. */
export const VARIANT_OPENERS = createWordSet(
  'if otherwise note notes i mine don never',
);
export const VARIANT_PHRASES = createPhraseSet(
  'you_can you_could you_may do_not',
);
/** Near the start, these make any sentence the next instruction: "You can now bake it". */
export const NEXT_WORDS = createWordSet('then now');
export const OPTION_OPENERS = createWordSet('optional optionally');
/** After "if", these mark a remedy or a preference that most cooks skip. */
export const OPTION_CONDITIONS = createWordSet(
  'needed necessary desired too seems still',
);
export const ADVICE_OPENERS = createWordSet(
  'alternatively alternately or tip tips',
);
/** Open advice for another day, which runs to the end of the step. */
export const ADVICE_HEADINGS = createPhraseSet(
  `to_reheat to_store to_freeze storage_: reheating_: freezing_:
  reheat_leftovers heat_from leftovers_can leftovers_will leftovers_keep store_leftovers`,
);
/** Open either advice for another day or work that the recipe needs early. */
export const AHEAD_HEADINGS = createPhraseSet('make_ahead do_ahead get_ahead');
/** Show that a sentence only says what is possible. */
export const REMARK_WORDS = createWordSet('can could may keeps lasts will');
/** Show that a sentence concerns keeping food or using food that was kept. */
export const KEEPING_WORDS =
  createWordSet(`if up within day days week weeks month months overnight store stored keep leftover leftovers
  extra extras remaining airtight container bag reheat rewarm warm thaw defrost frozen cold ready`);
export const CHILLING_VERBS = createWordSet('refrigerate freeze');
/** Open a sentence that names its appliance: "In a pressure cooker, …". */
export const APPLIANCE_OPENERS = createWordSet('in using with for');
/** These appliances replace the stove or the oven; an air fryer replaces only the oven. */
export const COOKER_WORDS = createWordSet(
  'instant instantpot cooker crockpot crock microwave',
);
export const AIR_FRYER_WORDS = createWordSet('fryer airfryer');
/** After a verb, these show that it names no new food. */
export const NON_OBJECT_WORDS = createWordSet(
  'for on at it them until about , covered',
);
export const PRESSURE_WORDS = createWordSet('pressure release');
export const SERVING_VERBS = createWordSet('serve enjoy eat store');
/** After serving, these concern the leftovers. */
export const LEFTOVER_VERBS = createWordSet(
  'reheat freeze refrigerate thaw defrost',
);
/** Name one way to cook in a label such as "Air fryer:". */
export const METHOD_WORDS = createWordSet(
  'oven fryer airfryer stove stovetop hob cooker crockpot instant microwave',
);
/** Open a sentence about a variant when it repeats the verb: "For mini muffins, bake 12 minutes". */
export const PURPOSE_OPENERS = createWordSet('for to');
