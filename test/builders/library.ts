import { RECIPE_COLORS } from '../../src/domain/recipe/colors';
import type { Ingredient, Recipe, Step } from '../../src/domain/recipe/types';
import { buildStep } from './recipe';

const STYLES =
  'Roast Braised Grilled Crispy Smoky Creamy Spiced Sautéed Herby Sticky'.split(
    ' ',
  );
const FOODS =
  'Chicken Salmon Lentils Leeks Tofu Lamb Potatoes Mushrooms Beans Squash Rice Fennel'.split(
    ' ',
  );
const FLAVORS =
  'Lemon Garlic Miso Jalapeño Thyme Ginger Crème Sesame Paprika Walnuts Honey Capers'.split(
    ' ',
  );
const AMOUNTS = ['2 cups', '1 tbsp', '½ tsp', '400 g', '3', '1½ lb', '250 ml'];
const STEP_VERBS = ['Chop', 'Stir', 'Simmer', 'Rest', 'Whisk', 'Bake'];

/** A Lehmer generator; the returned function yields integers from `min` to `max` inclusive. */
function createRandom(seed: number) {
  let state = seed;
  return (min: number, max: number) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
}

/** Deterministic recipes with 6 to 16 ingredients and 4 to 12 confirmed steps, about 6 KB each as JSON. */
export function generateRecipes(count: number, seed = 1): Recipe[] {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: readonly Item[]) =>
    items[getRandom(0, items.length - 1)] as Item;
  const pickWord = (words: string[]) => pickItem(words).toLowerCase();
  // The length of a UUID.
  const generateId = () =>
    Array.from({ length: 4 }, () => getRandom(1e8, 1e9 - 1)).join('');

  const generateIngredient = (): Ingredient => ({
    id: generateId(),
    text: `${pickItem(AMOUNTS)} ${pickWord([
      ...FOODS,
      ...FLAVORS,
    ])}, finely chopped`,
    checkFlag: false,
  });

  function generateStep(): Step {
    const verb = pickItem(STEP_VERBS);
    const food = pickWord(FOODS);
    const durationMin = getRandom(2, 20);
    return buildStep({
      id: generateId(),
      label: `${verb} ${food}`,
      text: `${verb} the ${food} with ${pickItem(AMOUNTS)} ${pickWord(
        FLAVORS,
      )} for ${durationMin} minutes, until the edges take on some color and the kitchen smells good. Taste, then season with salt and pepper.`,
      durationMin,
      kind: ['Chop', 'Stir', 'Whisk'].includes(verb) ? 'active' : 'handsOff',
      usesHeat: ['Stir', 'Simmer', 'Bake'].includes(verb),
      usesOven: verb === 'Bake',
      ovenTemperatureF: verb === 'Bake' ? 400 : null,
    });
  }

  return Array.from({ length: count }, (_, index) => ({
    id: generateId(),
    title: `${pickItem(STYLES)} ${pickItem(FOODS)} with ${pickItem(FLAVORS)}`,
    color: pickItem(RECIPE_COLORS),
    sourceType: 'paste',
    sourceUrl: null,
    isVideoSource: false,
    listedServings: getRandom(2, 8),
    notes: index % 3 === 0 ? 'Keeps for three days in the fridge.' : '',
    ingredients: Array.from({ length: getRandom(6, 16) }, generateIngredient),
    steps: Array.from({ length: getRandom(4, 12) }, generateStep),
    photoName: null,
    sourceImages: [],
    createdAt: index,
    updatedAt: index,
  }));
}
