import { createWordSet } from '../../text/wordSets';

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
  /** The shortest estimate that a cook would believe. */
  minimumMin: number;
}

type ActionRow = [
  category: ActionCategory,
  isHandsOff: boolean,
  estimateMin: number,
  minimumMin: number,
  verbs: string,
];

const ACTION_ROWS: ActionRow[] = [
  ['preheat', true, 0, 0, 'preheat'],
  ['oven', true, 15, 15, 'bake roast blind_bake'],
  ['oven', false, 4, 4, 'broil'],
  ['stove', true, 240, 240, 'slow_cook'],
  ['stove', true, 45, 45, 'braise stew smoke'],
  [
    'stove',
    true,
    10,
    5,
    'simmer steam poach air_fry pressure_cook boil parboil',
  ],
  ['stove', true, 8, 4, 'bring_to_boil'],
  ['stove', false, 10, 5, 'grill barbecue deep_fry caramelize caramelise'],
  [
    'stove',
    false,
    5,
    3,
    'cook fry saute sautee sear brown sweat soften stir_fry pan_fry griddle char render',
  ],
  [
    'stove',
    false,
    3,
    2,
    'heat reheat warm melt toast microwave blanch blanche scramble deglaze scald wilt thicken sizzle',
  ],
  [
    'wait',
    true,
    60,
    60,
    'rise proof prove ferment brine cure thaw defrost freeze',
  ],
  ['wait', true, 20, 20, 'chill refrigerate marinate soak macerate'],
  ['wait', true, 5, 5, 'cool rest stand sit steep infuse'],
  ['wait', true, 0, 0, 'set_aside leave let allow wait'],
  [
    'work',
    false,
    8,
    3,
    'knead shape form roll stuff assemble decorate frost pipe thread dredge churn',
  ],
  [
    'work',
    false,
    3,
    3,
    `chop dice slice mince peel grate cut shred trim julienne core cube halve quarter carve
    pound debone devein hull`,
  ],
  [
    'work',
    false,
    3,
    2,
    'beat whip cream blend puree process pulse blitz grind mash crush prepare prep make',
  ],
  [
    'work',
    false,
    2,
    2,
    'mix combine whisk sift fold toss rub massage dissolve',
  ],
  [
    'minor',
    false,
    2,
    2,
    `arrange layer spread divide distribute fill scoop coat dip line grease wash clean
    flatten stretch zest juice crumble tear score separate split measure weigh scrub glaze ice smash portion skewer stack stir top spoon wrap press`,
  ],

  [
    'minor',
    false,
    1,
    1,
    `add pour place put transfer season sprinkle drizzle garnish remove take
    brush rinse drain strain sieve squeeze gather pat dry baste crack break punch unfold unwrap rotate
    return cover uncover turn flip lay set bring reduce lower increase raise adjust taste check discard
    reserve scatter dust spray scrape shake swirl tip pop drop ladle slide lift invert unmold seal close open
    prick pierce poke tuck nestle dot dollop smooth pinch crimp tie skim wipe insert pack plate finish
    repeat use get grab keep continue start begin throw dump work push pull move tap level pile introduce butter oil flour salt`,
  ],
  ['minor', false, 0, 0, 'serve enjoy eat store'],
];

export const ACTIONS = new Map<string, Action>(
  ACTION_ROWS.flatMap(
    ([category, isHandsOff, estimateMin, minimumMin, verbs]) =>
      [...createWordSet(verbs)].map(
        verb =>
          [
            verb,
            { verb, category, isHandsOff, estimateMin, minimumMin },
          ] as const,
      ),
  ),
);

export function isHandwork({ category }: Action): boolean {
  return category === 'work' || category === 'minor';
}
