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
  until_fragrant until_wilted until_translucent`);
/** Show that food is on some heat, in the oven or on the stove. */
export const DONENESS_PHRASES = createPhraseSet('until_browned cooked_through');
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
/** After "5 minutes before", these refer to the end of the preceding step, not to serving. */
export const COMPLETION_WORDS = createWordSet(
  'end ends done ready finished finishes finishing cooked removing remove draining taking timer up',
);
/** After a time, these measure it to the end of the preceding step. */
export const REMAINDER_WORDS = createWordSet('left remaining remain remains');
export const REMAINDER_PHRASES = createPhraseSet('to_go from_the');
export const FINAL_WORDS = createWordSet('last final');
/** In a step's introduction, these place it shortly before the end of the preceding step. */
export const NEAR_END_PHRASES =
  createPhraseSet(`almost_done almost_ready almost_cooked almost_finished almost_tender nearly_done
  nearly_ready nearly_cooked nearly_finished nearly_tender`);
export const HALFWAY_PHRASES = createPhraseSet(
  'halfway_through halfway_into half_way',
);
/** "When the rice is done" opens with one of these and ends with a `DONE_WORDS` entry. */
export const RESUMPTION_OPENERS = createWordSet('when once after');
export const DONE_WORDS = createWordSet(
  'done ready cooked tender soft finished baked roasted boiled',
);
/** With one of these, "before" is measured from the meal or from later work: "before you are ready to fry". */
export const LATER_EVENT_WORDS = createWordSet(
  'serve serving eat eating dinner to',
);
/** Before "the end". */
export const NEAR_WORDS = createWordSet('near toward towards');
