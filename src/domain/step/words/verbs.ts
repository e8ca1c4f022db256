// How verbs are recognized, and the groups that behave alike.
import { createPhraseSet, createWordSet } from '../../text/wordSets';

/** First words of the two-word verbs in `ACTIONS`. */
export const COMPOUND_VERB_HEADS = createWordSet(
  'blind slow air pressure deep stir pan set',
);
/** Usually nouns or adjectives; verbs only at the start of a sentence or before `OBJECT_OPENERS`. */
export const AMBIGUOUS_VERBS =
  createWordSet(`butter oil flour salt cream juice zest ice brown warm toast dry
  smooth clean mince stew smoke brine glaze plate form core cube quarter pound pinch dollop level tip spray taste
  heat skewer portion split open close lower mash puree griddle barbecue crumble ladle spoon pack`);
export const OBJECT_OPENERS =
  createWordSet(`the a an your it them each all both for on in into over until
  through together with and some up`);
/** Follow only a verb. */
export const OBJECT_MARKERS = createWordSet('the it them together');
/** A verb before one of these is part of a name: "roast beef", "cool water", "grill pan". */
export const NAME_PHRASES =
  createPhraseSet(`brown_sugar brown_rice cream_cheese cool_water cool_whip cool_place
  warm_water ice_cream ice_water roast_beef grill_pan cook_time prep_time bake_time microwave_safe
  dry_ingredients stir_fry_sauce rest_of stand_mixer roll_pan cut_side cut_sides make_sure pour_spout smoke_point`);
/** A verb after one of these is an instruction. Adverbs in -ly also qualify. */
export const VERB_OPENERS =
  createWordSet(`and then or to now next first just also again meanwhile well
  please let but so lets you ll can should will & re`);
/** A gerund after one of these is an instruction: "continue baking". */
export const GERUND_OPENERS = createWordSet(
  'continue keep by on finish start begin',
);
/** These take a food and then a verb: "let the dough rise". */
export const CAUSATIVE_VERBS = createWordSet('let leave allow');
/** "To" after one of these introduces no instruction: "ready to bake". */
export const NON_INSTRUCTION_HEADS = createWordSet(
  'ready not easy easier enough how long time going about begin begins start starts started starting',
);
/** Open a direction before its verb: "In a large bowl, whisk". */
export const INTRODUCTORY_WORDS =
  createWordSet(`in into on to with using when once after before while whilst
  meanwhile over working if as at for from then now next first finally lastly just`);
/** After one of these a verb needs no comma: "In a large bowl whisk the eggs". */
export const INTRODUCTION_ENDINGS =
  createWordSet(`bowl pan skillet pot saucepan wok dish heat mixer processor
  blender attachment method spatula knife spoon fork hands fingers surface board counter hot done cooked ready boiling melted cooled`);
export const PLACEMENT_VERBS = createWordSet(
  'place put pop return transfer slide set leave let keep',
);
/** Take no time themselves, so a time beside one measures cooking or waiting. */
export const MOMENTARY_VERBS =
  createWordSet(`add pour place put transfer season sprinkle top remove take return
  cover uncover turn flip lay set bring reduce lower increase raise adjust check reserve drop seal close open
  repeat use get keep continue start begin move finish serve make prepare arrange spread`);
/** The verbs that take each particle before their object: "stir in the cream", "top with cheese". */
export const VERB_PARTICLES = new Map([
  [
    'in',
    createWordSet(
      'stir mix whisk fold beat add pour tip toss sift blend sprinkle crack grate squeeze drop put',
    ),
  ],
  ['over', createWordSet('pour sprinkle scatter drizzle spoon grate squeeze')],
  [
    'with',
    createWordSet(
      'top garnish sprinkle drizzle brush dust toss coat fill spread rub serve frost',
    ),
  ],
]);
/** Name a pan as their object; any other verb acts on the food in it. */
export const VESSEL_VERBS = createWordSet(
  'heat warm prepare prep grease line butter oil flour spray coat fill wipe deglaze',
);
/** Say too little to name a step that has another verb. */
export const WEAK_VERBS = createWordSet(
  'use get grab take remove keep continue start begin repeat finish set set_aside let leave allow move bring work check reduce lower increase adjust',
);
export const RISING_VERBS = createWordSet('rise proof prove');
export const HEADING_VERBS = createWordSet('make prepare prep');
/** Put something new on the food, so with no object they refer to nothing earlier. */
export const ADDITION_VERBS = createWordSet(
  'add make prepare prep taste use get pour',
);
/** In the fridge, these mean chilling. */
export const RESTING_VERBS = createWordSet('sit rest stand');
export const MIXING_VERBS = createWordSet('mix whisk fold beat blend');
/** "Get started on the sauce" announces the work of the next step. */
export const STARTING_VERBS = createWordSet('start begin get');
/** Their food may follow a preposition or a vessel: "start on the sauce", "dump the pan of beans". */
export const INDIRECT_VERBS = createWordSet('start begin dump throw');
/** Never done to a liquid or a seasoning. */
export const SOLID_FOOD_VERBS = createWordSet(
  'mash knead shape form roll toss',
);
/** Name nothing without the words after them. */
export const VAGUE_VERBS = createWordSet(
  'use get grab take keep work start begin move',
);
