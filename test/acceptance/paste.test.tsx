import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../renderApp';

const RECIPE_TEXT = `Lemon Cake
Serves 4

Ingredients
2 cups flour
1 lemon

Directions
1. Mix the flour and the lemon.
2. Bake for 30 minutes.`;

test('check 1: a pasted "Bake for 30 minutes" is an unconfirmed 30 min step, and the recipe saves as "Needs review"', async () => {
  await renderApp();
  await openTab('Recipes');
  await pressControl(/^Paste text/);
  fireEvent.changeText(screen.getByLabelText('Recipe text'), RECIPE_TEXT);

  await pressControl('Continue');

  expect(
    screen.getByRole('button', { name: '30 min, change the time of step 2' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: /^Time confirmed, step 2/ }),
  ).not.toBeChecked();

  await pressControl('Save');
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /^Lemon Cake.*Needs review/ }),
  ).toBeOnTheScreen();
});
