import {
  advanceClock,
  changeConditions,
  fillField,
  openTab,
  pressControl,
  restartApp,
  scrollBy,
  scrollToControl,
} from '../support/actions';
import { addRecipe } from '../support/cook';
import type { Scene } from './types';

const LONG_TITLE =
  "Grandmother's seventieth birthday dinner with the whole family and the neighbors";

const OVERNIGHT_RECIPE = `Slow Lamb
Ingredients
1 lamb shoulder
Directions
1. Marinate the lamb overnight.
2. Preheat the oven to 300°F.
3. Roast the lamb for 7 hours.`;

export const planningScenes: Scene[] = [
  {
    name: 'first-launch',
    async run(page, capture) {
      await capture('tonight');
      await pressControl(page, 'Add your first recipe');
      await capture('add-recipe');
      await pressControl(page, 'Close');
      await pressControl(page, 'Plan a dinner');
      await capture('planner');
      await pressControl(page, 'Add recipes');
      await capture('no-recipes-to-pick');
      await pressControl(page, 'Close');
      await pressControl(page, 'Back');
      await openTab(page, 'Recipes');
      await capture('recipes');
    },
  },
  {
    name: 'recipes',
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadDinner());
      await openTab(page, 'Recipes');
      await capture('list');
      await fillField(page, 'Search recipes', 'lasagne');
      await capture('no-matches');
      await fillField(page, 'Search recipes', 'crispy');
      await pressControl(page, /^Crispy Potatoes/);
      await capture('detail');
      await pressControl(page, 'Increase servings');
      await pressControl(page, 'Increase servings');
      await capture('scaled');
      await pressControl(page, 'Add to meal');
      await pressControl(page, /^Roast dinner/);
      await capture('already-in-meal');
      await pressControl(page, 'Close');
      await pressControl(page, 'More');
      await pressControl(page, 'Delete');
      await capture('delete');
      await pressControl(page, 'Delete');
      await capture('deleted');
    },
  },
  {
    name: 'planner',
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadHoliday());
      await page.evaluate(() => window.preview.loadDinner());
      await capture('tonight');
      await pressControl(page, /View plan$/);
      await capture('alarm-request');
      await pressControl(page, 'Allow alarms');
      await capture('dinner');
      await pressControl(page, /^Prep ingredients/);
      await capture('prep');
      await pressControl(page, 'Close');
      await pressControl(page, /^Garlic Green Beans, 4 servings/);
      await capture('dish');
      await pressControl(page, 'Done');
      await pressControl(page, /^Your kitchen/);
      await capture('kitchen');
      await pressControl(page, 'Done');
      await pressControl(page, 'Edit dishes');
      await fillField(page, 'Search recipes', 'salmon');
      await pressControl(page, /^Miso Salmon/, 'checkbox');
      await fillField(page, 'Search recipes', '');
      await pressControl(page, /^Apple Crumble/, 'checkbox');
      await capture('limit');
      await pressControl(page, 'Done');
      await advanceClock(page, 45);
      await page
        .getByRole('button', { name: /^Serve later/ })
        .scrollIntoViewIfNeeded();
      await capture('blocked-and-late');
      await pressControl(page, 'More');
      await capture('menu');
      await pressControl(page, 'Rename');
      await fillField(page, 'Meal name', LONG_TITLE);
      await capture('rename');
      await pressControl(page, 'Save');
      await pressControl(page, 'More');
      await pressControl(page, 'Cancel meal');
      await pressControl(page, 'Cancel meal');
      await capture('cancelled-long-title');
    },
  },
  {
    name: 'holiday',
    conditions: { alarmPermission: 'granted' },
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadHoliday());
      await scrollToControl(page, /^Birthday feast/);
      await pressControl(page, /^Birthday feast/);
      await capture('plan');
      await page
        .getByRole('button', { name: 'Fix it' })
        .scrollIntoViewIfNeeded();
      await capture('conflicts');
      await pressControl(page, 'Fix it');
      await capture('fix-it');
      await pressControl(page, 'Apply');
      await scrollBy(page, 700);
      await capture('timeline');
    },
  },
  {
    name: 'do-ahead',
    conditions: { alarmPermission: 'granted' },
    async run(page, capture) {
      await addRecipe(page, OVERNIGHT_RECIPE);
      await openTab(page, 'Tonight');
      await pressControl(page, /^Tue 19/, 'radio');
      await pressControl(page, 'Plan a dinner');
      await pressControl(page, 'Add recipes');
      await pressControl(page, /^Slow Lamb/, 'checkbox');
      await pressControl(page, 'Done');
      await scrollBy(page, 400);
      await capture('planner');
      await pressControl(page, 'Save plan');
      await capture('tonight');
    },
  },
  {
    name: 'stored-data',
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadRecipes());
      await page.evaluate(() =>
        window.preview.storage.setMany({
          'recipe:gravy': '{"title":"Pan Gravy"}',
        }),
      );
      await restartApp(page);
      await page.getByText(/couldn't be read/).waitFor();
      await capture('corrupt-recipe');
      await page.evaluate(() =>
        window.preview.storage.setMany({ version: '999' }),
      );
      await restartApp(page);
      await page.getByText('Update Suppertide').waitFor();
      await capture('newer-version');
    },
  },
  {
    name: 'storage',
    async run(page, capture) {
      await changeConditions(page, { failsWrites: true });
      await page.evaluate(() => window.preview.loadRecipes());
      await capture('save-failed');
      await changeConditions(page, { failsReads: true });
      await restartApp(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('read-failed');
    },
  },
];
