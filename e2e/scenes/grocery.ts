import { fillField, openTab, pressControl, scrollBy } from '../support/actions';
import type { Scene } from './types';

const LONG_ITEM =
  '2 large jars of the slow-roasted tomato and basil sauce from the shop by the station, or the plain one if they have run out';

export const groceryScenes: Scene[] = [
  {
    name: 'grocery-empty',
    async run(page, capture) {
      await openTab(page, 'Grocery');
      await capture('list');
      await pressControl(page, 'Add a recipe or meal');
      await capture('no-recipes');
    },
  },
  {
    name: 'grocery',
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadDinner());
      await openTab(page, 'Grocery');
      await pressControl(page, 'Add a recipe or meal');
      await capture('sources');
      await pressControl(page, /^Roast dinner, /);
      await capture('by-aisle');

      await pressControl(page, 'By recipe', 'radio');
      await page.getByRole('checkbox').first().click();
      await capture('by-recipe');
      await pressControl(page, 'By aisle', 'radio');

      await pressControl(page, 'Add a recipe or meal');
      await fillField(page, 'Search recipes', 'Crispy Potatoes');
      await pressControl(page, /^Crispy Potatoes, \d+ ingredients/);
      await pressControl(page, 'Increase servings');
      await capture('servings');
      await pressControl(page, 'Add to list');
      await capture('already-listed');
      await pressControl(page, /^Add again/);
      await scrollBy(page, 400);
      await capture('merged');
    },
  },
  {
    name: 'grocery-item',
    async run(page, capture) {
      await openTab(page, 'Grocery');
      await fillField(page, 'Type an item', LONG_ITEM.repeat(5));
      await pressControl(page, 'Add item');
      await capture('too-long');
      await fillField(page, 'Type an item', LONG_ITEM);
      await pressControl(page, 'Add item');
      await capture('long-text');

      await pressControl(page, /^Edit 2 large jars/);
      await capture('edit');
      await fillField(page, 'Item', '1 jar tomato sauce');
      await pressControl(page, 'Close');
      await capture('unsaved-edit');
      await pressControl(page, 'Save');
      await pressControl(page, '1 jar tomato sauce', 'checkbox');
      await capture('all-checked');
    },
  },
];
