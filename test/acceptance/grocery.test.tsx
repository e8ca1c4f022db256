import { screen } from '@testing-library/react-native';

import { buildGroceryItems } from '../builders/groceryItems';
import { buildIngredient, buildRecipe, buildStep } from '../builders/recipe';
import { openTab, pressControl, renderApp } from '../renderApp';

async function scaleCakeToSixServings() {
  const recipe = buildRecipe({
    title: 'Cake',
    listedServings: 4,
    ingredients: [buildIngredient('2 cups flour')],
    steps: [
      buildStep({ text: 'Sift in 2 cups flour.', durationMin: 5 }),
      buildStep({ text: 'Bake for 30 minutes.', durationMin: 30 }),
    ],
  });
  await renderApp({ recipes: [recipe] });
  await openTab('Recipes');
  await pressControl(/^Cake/);
  await pressControl('Increase servings');
  await pressControl('Increase servings');
}

test('check 2: 2 cups for 4 servings is 3 cups for 6 in the ingredients and steps', async () => {
  await scaleCakeToSixServings();

  expect(screen.getByText('6 servings')).toBeOnTheScreen();
  expect(screen.getByText('3 cups flour')).toBeOnTheScreen();
  expect(screen.getByText('Sift in 3 cups flour.')).toBeOnTheScreen();
  expect(screen.queryByText(/2 cups/)).not.toBeOnTheScreen();
});

test('check 2: scaling leaves the step times unchanged', async () => {
  await scaleCakeToSixServings();

  expect(screen.getByText('Bake for 30 minutes.')).toBeOnTheScreen();
  expect(screen.getByText('35 min')).toBeOnTheScreen();
});

test('check 2: the grocery list shows the scaled amount', async () => {
  await scaleCakeToSixServings();

  await pressControl('Add to grocery list');
  await pressControl('View');

  expect(
    screen.getByRole('checkbox', { name: '3 cups flour, for Cake' }),
  ).toBeOnTheScreen();
});

test('check 10: Share sends plain text with a check mark on the first item', async () => {
  const { services } = await renderApp({
    groceryItems: buildGroceryItems('1 leek', '2 carrots', '3 potatoes'),
  });
  await openTab('Grocery');

  await pressControl(/^1 leek/, 'checkbox');
  await pressControl('Share');

  expect(services.device.shareText.mock.calls).toEqual([
    ['Produce\n✓ 1 leek\n• 2 carrots\n• 3 potatoes'],
  ]);
});
