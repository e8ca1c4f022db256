import {
  buildBakeStep,
  buildMeal,
  buildPreheatStep,
  buildPrepStep,
  buildRestStep,
} from '../../../test/builders/meal';
import { buildIngredient, buildRecipe } from '../../../test/builders/recipe';
import { formatTimelineText, setDishServings } from '.';

test('lists advance preparation, then each step with scaled amounts', () => {
  const recipe = buildRecipe({
    title: 'Pie',
    ingredients: [buildIngredient('2 cups flour')],
    steps: [
      buildRestStep(null, {
        text: 'Chill overnight.',
        requiresAdvancePrep: true,
      }),
      buildPreheatStep(15, {
        text: 'Preheat the oven and sift 2 cups flour.',
        additionalTask: buildPrepStep(5),
      }),
      buildBakeStep(30),
    ],
  });
  const meal = setDishServings(buildMeal([recipe]), recipe.id, 6);
  const formatTime = (time: number) =>
    new Date(time).toTimeString().slice(0, 5);
  expect(formatTimelineText(meal, formatTime).split('\n')).toEqual([
    'Dinner',
    'Serve at 18:00',
    '',
    'Do ahead',
    'Pie, step 1: Chill overnight.',
    '',
    '17:15 · Pie, step 2: Preheat oven to 350°F.',
    '17:25 · Pie, step 2: Preheat the oven and sift 3 cups flour.',
    '17:30 · Pie, step 3: Bake pie.',
  ]);
});
