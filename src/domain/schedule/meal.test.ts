import {
  buildCookingMeal,
  buildFryStep,
  buildMeal,
  buildMealFromSteps,
  getStartOffsets,
  getTimeAt,
  SERVE_AT,
} from '../../../test/builders/meal';
import { buildRecipe, buildStep } from '../../../test/builders/recipe';
import {
  addDish,
  cancelMeal,
  copyMeal,
  createMeal,
  refreshDish,
  removeDish,
  resolveConflicts,
  setDishServeOffset,
  setDishServings,
  setKitchen,
  setMealMode,
  setServeAt,
} from '.';

const buildRecipes = (length: number) =>
  Array.from({ length }, () => buildRecipe());
const recipe = buildRecipe();
const unconfirmedRecipe = {
  ...recipe,
  steps: [buildStep(), buildStep({ timeConfirmed: false })],
};

describe('dishes', () => {
  test.each([
    ['dinner', 4],
    ['holiday', 8],
  ] as const)('%s mode holds %d dishes', (mode, limit) => {
    const meal = buildMeal(buildRecipes(limit), { mode });
    expect(addDish(meal, recipe)).toBe('limitReached');
  });

  test('a recipe cannot be added twice', () => {
    expect(addDish(buildMeal([recipe]), recipe)).toBe('duplicate');
  });

  test('dinner mode is refused for five dishes', () => {
    expect(setMealMode(buildMeal(buildRecipes(5)), 'dinner')).toBe(
      'limitReached',
    );
  });

  test.each([
    [undefined, 'Holiday meal'],
    ['Sunday roast', 'Sunday roast'],
  ])('the title %s becomes %s in holiday mode', (title, expectedTitle) => {
    expect(
      setMealMode(buildMeal([recipe], { title }), 'holiday'),
    ).toMatchObject({ mode: 'holiday', title: expectedTitle });
  });

  test('each dish has its own color', () => {
    const { dishes } = buildMeal(buildRecipes(8));
    expect(new Set(dishes.map(dish => dish.color)).size).toBe(8);
  });

  test('a serve offset moves only its dish', () => {
    const meal = buildMeal([recipe, buildRecipe()]);
    expect(getStartOffsets(setDishServeOffset(meal, recipe.id, 30))).toEqual([
      20, -10,
    ]);
  });

  test('a recipe without listed servings has no servings', () => {
    const meal = buildMeal([{ ...recipe, listedServings: null }]);
    expect(setDishServings(meal, recipe.id, 6)).toBe(meal);
  });

  test.each([
    [4, 8],
    [6, 6],
  ])(
    '%d servings become %d when the recipe changes from 4 to 8',
    (servings, expected) => {
      const meal = setDishServings(buildMeal([recipe]), recipe.id, servings);
      const { dishes } = refreshDish(meal, { ...recipe, listedServings: 8 });
      expect(dishes[0]?.servings).toBe(expected);
    },
  );

  test('a recipe edit does not reach a meal that is cooking', () => {
    const meal = buildCookingMeal([recipe]);
    expect(refreshDish(meal, unconfirmedRecipe)).toBe(meal);
  });
});

test.each([
  ['a new meal', createMeal({ id: 'meal', serveAt: SERVE_AT }), 'draft'],
  ['confirmed times', buildMeal([recipe]), 'scheduled'],
  ['an unconfirmed time', buildMeal([unconfirmedRecipe]), 'draft'],
  [
    'an edit that unconfirms a time',
    refreshDish(buildMeal([recipe]), unconfirmedRecipe),
    'draft',
  ],
  [
    'an edit that confirms the last time',
    refreshDish(buildMeal([unconfirmedRecipe]), recipe),
    'scheduled',
  ],
  [
    'the removal of the last dish',
    removeDish(buildMeal([recipe]), recipe.id),
    'draft',
  ],
  ['a cancellation', cancelMeal(buildCookingMeal()), 'cancelled'],
])('the state after %s', (_, meal, expectedState) => {
  expect(meal.state).toBe(expectedState);
});

describe('a plan with resolved conflicts', () => {
  const originalMeal = buildMealFromSteps(
    [buildFryStep(10)],
    [buildFryStep(5)],
  );
  const meal = resolveConflicts(originalMeal, 0);
  const id = meal.dishes[0]!.recipeId;

  test.each([
    ['setServeAt keeps it', setServeAt(meal, getTimeAt(60)), [45, 55]],
    ['setDishServings keeps it', setDishServings(meal, id, 8), [-15, -5]],
    [
      'setKitchen discards it',
      setKitchen(meal, { cookCount: 2, ovenCount: 1 }),
      [-10, -5],
    ],
    [
      'refreshDish discards it',
      refreshDish(meal, buildRecipe({ id })),
      [-10, -5],
    ],
    [
      'removeDish discards it',
      removeDish(meal, meal.dishes[1]!.recipeId),
      [-10],
    ],
  ])('%s', (_, result, expectedOffsets) => {
    expect(getStartOffsets(result)).toEqual(expectedOffsets);
  });
});

test('copyMeal keeps the choices of the cook and omits deleted recipes', () => {
  const cookingMeal = buildCookingMeal([buildRecipe(), recipe], {
    title: 'Sunday roast',
  });
  const meal = setDishServeOffset(
    setDishServings(cookingMeal, recipe.id, 6),
    recipe.id,
    -5,
  );
  const copy = copyMeal(
    { ...meal, state: 'finished', delayMin: 10 },
    { id: 'copy', serveAt: getTimeAt(100) },
    [recipe, buildRecipe()],
  );
  expect(copy).toMatchObject({
    id: 'copy',
    title: 'Sunday roast',
    state: 'scheduled',
    delayMin: 0,
    dishes: [{ recipeId: recipe.id, servings: 6 }],
    steps: [{ state: 'pending', plannedStart: getTimeAt(85) }],
  });
});
