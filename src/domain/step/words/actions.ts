import { createWordSet } from './createWordSet';

/**
 * `oven` and `stove` put food on the heat, `wait` leaves it alone, `work` is handwork that can be
 * timed, and `minor` is a moment's work.
 */
export type ActionCategory =
  | 'preheat'
  | 'oven'
  | 'stove'
  | 'wait'
  | 'work'
  | 'minor';

export interface Action {
  /** Words are joined by underscores. */
  verb: string;
  category: ActionCategory;
  isHandsOff: boolean;
  /** The usual length when the recipe states none. */
  estimateMin: number;
}

type ActionRow = [
  category: ActionCategory,
  isHandsOff: boolean,
  estimateMin: number,
  verbs: string,
];

const ACTION_ROWS: ActionRow[] = [
  ['preheat', true, 0, 'preheat'],
  ['oven', true, 15, 'bake roast blind_bake'],
  ['oven', false, 4, 'broil'],
  ['stove', true, 240, 'slow_cook'],
  ['stove', true, 45, 'braise stew smoke'],
  ['stove', true, 10, 'simmer steam poach air_fry pressure_cook'],
  ['stove', true, 10, 'boil parboil'],
  ['stove', true, 8, 'bring_to_boil'],
  ['stove', false, 10, 'grill barbecue deep_fry caramelize caramelise'],
  [
    'stove',
    false,
    5,
    'cook fry saute sear brown sweat soften stir_fry pan_fry griddle char render',
  ],
  [
    'stove',
    false,
    3,
    'heat reheat warm melt toast microwave blanch blanche scramble deglaze scald wilt thicken sizzle',
  ],
  ['wait', true, 60, 'rise proof prove ferment brine cure thaw defrost freeze'],
  ['wait', true, 20, 'chill refrigerate marinate soak macerate'],
  ['wait', true, 3, 'cool rest stand sit steep infuse'],
  ['wait', true, 0, 'set_aside leave let allow wait'],
  [
    'work',
    false,
    8,
    'knead shape form roll stuff assemble decorate frost pipe thread dredge churn',
  ],
  [
    'work',
    false,
    3,
    `chop dice slice mince peel grate cut shred trim julienne core cube halve quarter carve
    pound debone devein hull prepare prep make`,
  ],
  [
    'work',
    false,
    3,
    'beat whip cream blend puree process pulse blitz grind mash crush',
  ],
  ['work', false, 2, 'mix combine whisk sift fold toss rub massage dissolve'],
  [
    'minor',
    false,
    2,
    `arrange layer spread divide fill scoop spoon coat dip brush line grease wash rinse clean
    drain strain sieve press flatten stretch squeeze zest juice crumble tear score separate split wrap
    measure weigh gather scrub pat dry glaze baste ice crack break smash punch portion skewer stack`,
  ],
  [
    'minor',
    false,
    1,
    `add stir pour place put transfer season sprinkle top drizzle garnish remove take
    return cover uncover turn flip lay set bring reduce lower increase raise adjust taste check discard
    reserve scatter dust spray scrape shake swirl tip pop drop ladle slide lift invert unmold seal close open
    prick pierce poke tuck nestle dot dollop smooth pinch crimp tie skim wipe insert pack plate finish
    repeat use get grab keep continue start begin throw dump work push pull move tap level pile introduce butter oil flour salt`,
  ],
  ['minor', false, 0, 'serve enjoy eat store'],
];

export const ACTIONS = new Map<string, Action>(
  ACTION_ROWS.flatMap(([category, isHandsOff, estimateMin, verbs]) =>
    [...createWordSet(verbs)].map(
      verb => [verb, { verb, category, isHandsOff, estimateMin }] as const,
    ),
  ),
);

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
/** A verb before one of these is part of a name: "roast beef", "cool water", "grill pan". */
export const NAME_PHRASES =
  createWordSet(`brown_sugar brown_rice cream_cheese cool_water cool_whip cool_place
  warm_water ice_cream ice_water roast_beef grill_pan cook_time prep_time bake_time microwave_safe
  dry_ingredients stir_fry_sauce rest_of pour_spout smoke_point`);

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
  'ready not easy easier enough how time going about begin begins start starts started starting',
);
/** Open a direction before its verb: "In a large bowl, whisk". */
export const INTRODUCTORY_WORDS =
  createWordSet(`in into on to with using when once after before while whilst
  meanwhile over working if as at for from then now next first finally lastly just`);
export const UNATTENDED_WORDS = createWordSet(
  'cover covered lid simmer slow pressure crockpot package packet',
);
export const CONSTANT_WORDS = createWordSet(
  'constantly continuously continually',
);
export const COLD_STORAGE_WORDS = createWordSet('fridge refrigerator freezer');
/** "Over medium heat", "on the stove". */
export const HEAT_PHRASES =
  createWordSet(`low_heat medium_heat high_heat moderate_heat gentle_heat med_heat
  over_medium over_high over_low over_heat reduce_heat lower_heat the_stove the_hob the_grill hot_oil
  hot_pan hot_skillet boiling_water simmering_water low_flame medium_flame high_flame`);
export const OVERLAP_PHRASES = createWordSet(
  'meanwhile meantime mean_time mean_while',
);
/** "While" before one of these describes how to work, not what else is cooking. */
export const MANNER_WORDS = createWordSet(
  'still hot warm stirring whisking mixing beating blending running holding mixer motor',
);
export const PROGRESS_VERBS = createWordSet(
  'cook cooks cooking bake bakes baking roast roasts roasting simmers simmering boils rests chills cools heats',
);
/** After one of these a verb needs no comma: "In a large bowl whisk the eggs". */
export const INTRODUCTION_ENDINGS =
  createWordSet(`bowl pan skillet pot saucepan wok dish heat mixer processor
  blender attachment method spatula knife spoon fork hands fingers hot done cooked ready boiling melted cooled`);
/** A verb after one of these is a choice, not part of the step. */
export const OPTION_WORDS = createWordSet('also or');
export const OPEN_ENDED_PHRASES =
  createWordSet(`until_ready until_needed until_serving until_you until_required
  until_use cool_slightly while_you while_the for_later up_to while_preparing while_making`);
export const PLACEMENT_VERBS = createWordSet(
  'place put pop return transfer slide set leave let keep',
);
/** Take no time themselves, so a time beside one measures cooking or waiting. */
export const MOMENTARY_VERBS =
  createWordSet(`add pour place put transfer season sprinkle top remove take return
  cover uncover turn flip lay set bring reduce lower increase raise adjust check reserve drop seal close open
  repeat use get keep continue start begin move finish serve make prepare arrange spread`);
/** Take "in" or "over" before their object: "stir in the cream". */
export const MIXING_VERBS = createWordSet(
  'stir mix whisk fold beat add pour tip toss sift sprinkle scatter drizzle crack',
);
export const RISING_VERBS = createWordSet('rise proof prove');
export const ENGLISH_WORDS = createWordSet(
  'the and you it this with be are will should your',
);
/** Open a sentence that describes instead of instructing: "It will help the dough to rise". */
export const REMARK_OPENERS = createWordSet(
  'it this the these they that there i we',
);
export const HEADING_VERBS = createWordSet('make prepare prep');
