import { screen } from '@testing-library/react-native';

import { buildRecipe, buildStep } from '../builders/recipe';
import { buildMeal } from '../builders/meal';
import { pressControl, renderApp } from '../renderApp';

const buildRecipes = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildRecipe({ title: `Dish ${index + 1}` }),
  );

async function pickRecipes(numbers: number[]) {
  for (const number of numbers) {
    await pressControl(new RegExp(`^Dish ${number},`), 'checkbox');
  }
}

test('check 3: a dinner rejects a fifth recipe with the limit message', async () => {
  await renderApp({ recipes: buildRecipes(5) });
  await pressControl('Plan a dinner');
  await pressControl('Add recipes');

  await pickRecipes([1, 2, 3, 4, 5]);

  expect(screen.getByText(/A dinner holds up to 4 recipes/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

test('check 3: a holiday meal holds eight recipes and rejects a ninth', async () => {
  await renderApp({ recipes: buildRecipes(9) });
  await pressControl('Plan a dinner');
  await pressControl(/^Holiday/, 'radio');
  await pressControl('Add recipes');

  await pickRecipes([1, 2, 3, 4, 5, 6, 7, 8, 9]);

  expect(
    screen.getByText('A holiday meal holds up to 8 recipes.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(8);
});

test('check 4: recipes of 60 and 20 minutes start at 17:00 and 17:40 and end at 18:00', async () => {
  const recipes = [
    buildRecipe({ title: 'Stew', steps: [buildStep({ durationMin: 60 })] }),
    buildRecipe({ title: 'Rice', steps: [buildStep({ durationMin: 20 })] }),
  ];
  await renderApp({ recipes, meals: [buildMeal(recipes)] });

  await pressControl(/View plan/);

  expect(screen.getByLabelText(/^Stew, .*17:00 to 18:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rice, .*17:40 to 18:00/)).toBeOnTheScreen();
  expect(screen.getByText('17:40')).toBeOnTheScreen();
});
