import { SMALL_NUMBER_WORDS } from '../text/numberWords';

export const NUMBER_WORDS: Record<string, number> = {
  ...Object.fromEntries(SMALL_NUMBER_WORDS),
  fifteen: 15,
  sixteen: 16,
  eighteen: 18,
  twenty: 20,
  thirty: 30,
};

export const FRACTION_WORDS: Record<string, number> = {
  half: 1 / 2,
  third: 1 / 3,
  quarter: 1 / 4,
  fourth: 1 / 4,
};

/** Words that can stand between a quantity and its unit: "2 heaped tbsp". */
export const UNIT_MODIFIERS = `a of big bushy crushed cut dried extra fat few finely firmly fresh full generous good heaped heaping
  inner large leafy level lg lightly little long loosely md med medium minced more nice packed paper peeled plump rounded
  scant several size sized slightly sm small thick thin tightly tiny unpeeled us very well whole wide additional`;

/** Words, as patterns, that can precede the first amount of a line. */
export const APPROXIMATION_WORDS = `about between a\\s+couple\\s+of a\\s+couple a\\s+few approximately approx around roughly scant generous heaping heaped rounded slightly
  optional plus another additional up to at least just under over`;

/** After "a" or "an", these show that the article is not the number one. */
export const VAGUE_WORDS = `bit couple few good grating grind grinding little lot mix mixture selection spot sprinkling touch variety`;

/** A food's name ends before any of these. */
export const NAME_TERMINATORS = `about as at cut divided for from if in into like on optional per plus preferably such that
  to weighing which with without`;

export const PREPARATION_WORDS = `beaten chilled chopped coarsely cored crumbled crushed cubed deseeded deveined diced
  drained finely firmly freshly grated halved juiced lightly loosely melted minced packed peeled quartered rinsed roughly
  seeded shredded sifted sliced softened thickly thinly torn trimmed very washed well zested`;

/** Adjectives that leave the product the same. */
export const DESCRIPTIVE_WORDS = `big cold extra fresh good jumbo large lg md medium organic quality ripe size sized sm small
  warm lukewarm`;

/** A comma after one of these separates adjectives, so it does not end the name. */
export const LISTED_ADJECTIVES = `bone-in boneless shell-on skin-on cooked dry fine firm green hot lean raw red skinless soft sweet thick thin unsalted
  white whole yellow`;

export const UNCOUNTABLE_NOUNS = `anise asparagus bacon basil bass beef bread broccoli butter celery cheese chard choy cilantro
  cinnamon cod coriander corn couscous cream dill each fish flour garlic ginger haddock halibut honey hummus juice kale
  lemongrass mackerel milk mint molasses oil parsley pasta pork rice rosemary sage salmon salt sauce shrimp spinach squash
  squid sugar thyme tofu trout vinegar water wine zest`;

/** Nouns, not adjectives, before "or": "1 lemon or lime", but "1 red or green pepper". */
export const ALTERNATIVE_NOUNS = `apple baguette banana breast carrot chile chili chilli cucumber egg fillet leaf leek lemon lime
  onion peach pear pepper potato shallot steak thigh tomato tortilla`;

/** Singular and plural forms that the general English rules get wrong. */
export const IRREGULAR_NOUNS = `chili/chilies chilli/chillies 
  mango/mangoes octopus/octopuses quiche/quiches veggie/veggies smoothie/smoothies`;

/** After a measure, these make it the size of a utensil or a portion: "2 quart saucepan". */
export const SIZED_NOUNS = `ball basin bowl capacity casserole cooker dish increment jug ladle loaf measure measuring mold mould oven pan
  patty patties portion pot ramekin saucepan scoop serving skillet springform stockpot tin`;

export const UTENSIL_MODIFIERS = `baking bundt cake ceramic cookie deep dutch glass gratin heavy instant large liquid measuring
  mixing muffin nonstick oval ovenproof pie pressure pudding round sauce shallow size sized slow small souffl[eé] soup square stock`;

/** Foods that are sold and weighed by the portion. */
export const PORTION_NOUNS = `breast chop cutlet filet fillet steak`;

/** Singular nouns that a step can leave out: "the chicken" for "chicken thighs". */
export const GENERIC_NOUNS = `bean breast bulb cheese chile chilli chip chop chunk clove cube cutlet drumstick extract fillet flake
  floret half head juice leaf leg lettuce loin meat mince mushroom noodle nut pasta peel pepper piece pod powder rasher rib
  roast root seed shoulder slice sprig stalk steak stick strip tenderloin thigh wedge white wing yolk zest`;

/** Parts of names that never refer to an ingredient on their own. */
export const NON_FOOD_WORDS = `a all baking black brown dark dried dry green ground half hot light mix mixed mixture more of piece
  plain red side slice spring sweet taste the top white whole yellow`;

/** Word pairs in which neither word refers to the ingredient of that name alone. */
export const COMPOUND_NAMES = `almond_flour almond_milk baking_soda bell_pepper brown_sugar cayenne_pepper coconut_cream coconut_milk
  coconut_oil condensed_milk confectioner_sugar cream_cheese cream_the cream_together egg_noodle green_onion ice_cream
  icing_sugar olive_oil peanut_butter powdered_sugar rice_vinegar sesame_oil sour_cream spring_onion sweet_potato wine_vinegar`;

/** After a food, these name a product made from it: "chicken stock". */
export const PRODUCT_NOUNS = `broth paste powder sauce stock`;

/** Words that cannot stand between a count and its food. */
export const FUNCTION_WORDS = `a an and at before by for from if in into is it on onto or over so then to until when with x`;
