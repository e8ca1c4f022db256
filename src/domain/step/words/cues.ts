// Words beside a verb that show its length, its heat or its need for attention.
import { createPhraseSet, createWordSet } from '../../text/wordSets';

export const UNATTENDED_WORDS = createWordSet(
  'cover covered lid simmer slow pressure crockpot package packet',
);
export const CONSTANT_WORDS = createWordSet(
  'constantly continuously continually',
);
export const COLD_STORAGE_WORDS = createWordSet('fridge refrigerator freezer');
/** "Over medium heat", "on the stove". */
export const HEAT_PHRASES =
  createPhraseSet(`low_heat medium_heat high_heat moderate_heat gentle_heat med_heat
  over_medium over_high over_low over_heat reduce_heat lower_heat the_stove the_hob the_grill hot_oil
  hot_pan hot_skillet boiling_water simmering_water low_flame medium_flame high_flame
  until_fragrant until_browned until_wilted until_translucent cooked_through`);
export const OVERLAP_WORDS = createWordSet('meanwhile meantime');
export const OVERLAP_PHRASES = createPhraseSet(
  'mean_time mean_while during_this during_that',
);
/** "While" before one of these describes how to work, not what else is cooking. */
export const MANNER_WORDS = createWordSet(
  'still hot warm stirring whisking mixing beating blending running holding mixer motor',
);
export const PROGRESS_VERBS = createWordSet(
  'cook cooks cooking bake bakes baking roast roasts roasting simmers simmering boils rests chills cools heats',
);
/** A verb after one of these is a choice, not part of the step. */
export const OPTION_WORDS = createWordSet('also or');
export const OPEN_ENDED_PHRASES =
  createPhraseSet(`until_ready until_needed until_serving until_you until_required
  until_use cool_slightly while_you while_the for_later up_to while_preparing while_making`);
export const ENGLISH_WORDS = createWordSet(
  'the and you it this with be are will should your',
);
/** With "cook", these mean boiling pasta or rice. */
export const PACKAGE_WORDS = createWordSet('package packet dente');
export const UNTIL_WORDS = createWordSet('until till');
/** With "cool", these mean down to room temperature. */
export const COMPLETE_WORDS = createWordSet('completely fully');
/** The verb that a quick action's clause goes on to imply: "add the eggs, beating well", "leave until doubled". */
export const VERB_CUES = new Map([
  ['beating', 'beat'],
  ['whisking', 'whisk'],
  ['mixing', 'mix'],
  ['kneading', 'knead'],
  ['speed', 'mix'],
  ['doubled', 'rise'],
]);
