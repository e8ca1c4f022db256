import { fireEvent, screen } from '@testing-library/react-native';

import * as highlightedText from '../../src/components/ui/HighlightedText';
import { joinSegments } from '../../src/domain/amount';
import { buildGroceryItems } from '../builders/groceryItems';
import { buildMeal } from '../builders/meal';
import { buildIngredient, buildRecipe } from '../builders/recipe';
import { createFakeServices } from '../fakes/services';
import { openTab, pressControl, renderApp, restartApp } from '../renderApp';

const SALAD = { recipeId: 'salad', recipeTitle: 'Salad' };

const buildSoup = () =>
  buildRecipe({
    title: 'Soup',
    ingredients: [buildIngredient('300 g carrots')],
  });

async function openGrocery(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Grocery');
  return app;
}

const openList = (...entries: Parameters<typeof buildGroceryItems>) =>
  openGrocery({ groceryItems: buildGroceryItems(...entries) });

/** Sorted, because the virtualized list recycles its cells in any order. */
function getRowLabels(options?: { checked: boolean }): string[] {
  return screen
    .queryAllByRole('checkbox', options)
    .map(row => row.props.accessibilityLabel)
    .sort();
}

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function addSoup() {
  await pressControl('Add a recipe or meal');
  await pressControl(/^Soup, 1 ingredient/);
  await pressControl('Add to list');
}

afterEach(() => jest.restoreAllMocks());

test('an empty list says what to do and offers no Share', async () => {
  await openGrocery();

  expect(screen.getByText('Add recipes to build a list.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a typed item is added and the field is cleared', async () => {
  await openGrocery();

  typeText('Type an item', '  2 lemons ');
  await pressControl('Add item');

  expect(getRowLabels()).toEqual(['2 lemons']);
  expect(screen.getByLabelText('Type an item')).toHaveDisplayValue('');
});

test('an item past the length limit stays in the field with an error', async () => {
  await openGrocery();
  const text = 'a'.repeat(501);

  typeText('Type an item', text);
  await pressControl('Add item');

  expect(screen.getByText('Keep an item to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Type an item')).toHaveDisplayValue(text);
  expect(getRowLabels()).toEqual([]);
});

test('a recipe is added at the chosen servings', async () => {
  await openGrocery({ recipes: [buildSoup()] });

  await pressControl('Add a recipe or meal');
  await pressControl(/^Soup, 1 ingredient/);
  await pressControl('Decrease servings');
  await pressControl('Add to list');

  expect(getRowLabels()).toEqual(['225 g carrots, for Soup']);
});

test('a planned meal is added with equal ingredients merged', async () => {
  const salad = buildRecipe({
    title: 'Salad',
    ingredients: [buildIngredient('100 g carrots')],
  });
  const recipes = [buildSoup(), salad];
  await openGrocery({
    recipes,
    meals: [buildMeal(recipes, { title: 'Supper' })],
  });

  await pressControl('Add a recipe or meal');
  await pressControl(/^Supper, /);

  expect(getRowLabels()).toEqual(['400 g carrots, for Soup and Salad']);
});

test.each([
  ['Replace', '300 g carrots, for Soup'],
  ['Add again', '600 g carrots, for Soup'],
])('adding a listed recipe with "%s" gives %s', async (choice, expected) => {
  await openGrocery({ recipes: [buildSoup()] });
  await addSoup();

  await addSoup();
  await pressControl(new RegExp(`^${choice}`));

  expect(getRowLabels()).toEqual([expected]);
});

test('a check in one recipe is subtracted from the merged row', async () => {
  await openList('300 g carrots', { ...SALAD, text: '100 g carrots' });

  await pressControl('By recipe', 'radio');
  await pressControl('300 g carrots', 'checkbox');
  await pressControl('By aisle', 'radio');

  expect(getRowLabels({ checked: false })).toEqual([
    '100 g carrots, already have 300 g carrots, for Soup and Salad',
  ]);
  expect(screen.getByText('already have 300 g carrots')).toBeOnTheScreen();
});

test('checks and the grouping survive a restart', async () => {
  const { services } = await openList('1 leek', '2 carrots');
  await pressControl('By recipe', 'radio');
  await pressControl('1 leek', 'checkbox');

  await restartApp(services);
  await openTab('Grocery');

  expect(screen.getByRole('radio', { name: 'By recipe' })).toBeChecked();
  expect(getRowLabels({ checked: true })).toEqual(['1 leek']);
  expect(screen.getByText('1 of 2 left to buy')).toBeOnTheScreen();
});

test('an amount that could not be scaled is marked', async () => {
  await openList({ text: 'a few sprigs of thyme', factor: 2 });

  expect(screen.getByText('not scaled')).toBeOnTheScreen();
});

test.each<[string, () => Promise<void>, string[]]>([
  [
    'editing a merged row',
    async () => {
      await pressControl('Edit 400 g carrots');
      typeText('Item', '1 bag carrots');
      await pressControl('Save');
    },
    ['1 bag carrots', '1 leek, for Soup'],
  ],
  [
    'deleting a merged row',
    async () => {
      await pressControl('Edit 400 g carrots');
      await pressControl('Delete');
    },
    ['1 leek, for Soup'],
  ],
  [
    'removing a recipe',
    async () => {
      await pressControl('By recipe', 'radio');
      await pressControl('Remove Soup from the list');
      await pressControl('By aisle', 'radio');
    },
    ['100 g carrots, for Salad'],
  ],
  [
    'Clear checked',
    () => pressControl('Clear checked'),
    ['400 g carrots, for Soup and Salad'],
  ],
  ['clearing the list', () => pressControl('Clear the whole list'), []],
])('%s can be undone', async (_name, changeList, expectedLabels) => {
  await openList(
    '300 g carrots',
    { text: '1 leek', checked: true },
    { ...SALAD, text: '100 g carrots' },
  );
  const initialLabels = getRowLabels();

  await changeList();
  expect(getRowLabels()).toEqual(expectedLabels);
  await pressControl('Undo');

  expect(getRowLabels()).toEqual(initialLabels);
  expect(getRowLabels({ checked: true })).toEqual(['1 leek, for Soup']);
});

test('closing the edit sheet with unsaved text asks first', async () => {
  await openList('1 leek');
  await pressControl('Edit 1 leek');
  typeText('Item', '2 leeks');

  await pressControl('Close');
  expect(screen.getByText('Save your change?')).toBeOnTheScreen();
  await pressControl('Discard');

  expect(getRowLabels()).toEqual(['1 leek, for Soup']);
});

test('a check re-renders only its own row', async () => {
  const renderSpy = jest.spyOn(highlightedText, 'HighlightedText');
  await openList('1 leek', '2 carrots', '1 cup milk');
  renderSpy.mockClear();

  await pressControl(/^1 cup milk/, 'checkbox');

  expect(
    renderSpy.mock.calls.map(([{ segments }]) => joinSegments([...segments])),
  ).toEqual(['1 cup milk']);
});

test('an open foldable lists the recipes beside the merged list', async () => {
  const services = createFakeServices();
  services.device.subscribeToFold.mockImplementation(listener => {
    listener({ left: 375, width: 0 });
    return () => {};
  });
  await openGrocery({
    services,
    groceryItems: buildGroceryItems('300 g carrots', {
      ...SALAD,
      text: '100 g carrots',
    }),
  });

  await pressControl('Remove Soup from the list');

  expect(screen.getByLabelText('Salad, 1 of 1 left to buy')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['100 g carrots, for Salad']);
});
