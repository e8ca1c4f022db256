import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Page } from 'playwright-core';

import { SAMPLE_RECIPES } from '../dev/samples/recipes';
import {
  advanceClock,
  openTab,
  pressControl,
  restartApp,
  scrollToControl,
} from './support/actions';
import { START_TIME } from './support/browser';
import { addRecipe, followPlan, readProgress } from './support/cook';
import { startSession, type Session } from './support/session';

const DAY_MIN = 24 * 60;

/** Keeps the results independent of how long the test takes. */
const FIXED_CLOCK = { fixedTime: START_TIME, clockOffsetMs: 0 };

let session: Session;
before(async () => {
  session = await startSession();
});
after(() => session.close());

const readHeader = (page: Page) => page.getByText(/^Dinner at /).innerText();

test('a three-recipe dinner is cooked from paste to the last Done, across a restart', () =>
  session.withPhone(FIXED_CLOCK, async page => {
    const { chicken, potatoes, beans } = SAMPLE_RECIPES;
    for (const text of [chicken, potatoes, beans]) {
      await addRecipe(page, text);
    }
    await openTab(page, 'Tonight');
    await pressControl(page, 'Plan a dinner');
    await pressControl(page, 'Add recipes');
    for (const name of [/^Lemon Roast/, /^Crispy/, /^Garlic/]) {
      await pressControl(page, name, 'checkbox');
    }
    await pressControl(page, 'Done');
    await pressControl(page, 'Allow alarms');
    await pressControl(page, 'Start cooking');

    await followPlan(page, 150);
    const progress = await readProgress(page);
    await restartApp(page);
    await pressControl(page, /^Open Cooking/);
    assert.equal(await readProgress(page), progress);
    assert.notEqual(progress, '0 of 11 done');

    await followPlan(page, 120);
    assert.equal(await readProgress(page), '11 of 11 done');
    assert.equal(await readHeader(page), 'Dinner at 6:30 PM');
    assert.deepEqual(
      await page.evaluate(() => window.preview.listAlarms()),
      [],
    );
  }));

test('an eight-dish holiday meal with one oven falls behind, runs late and finishes', () =>
  session.withPhone(
    { ...FIXED_CLOCK, alarmPermission: 'granted' },
    async page => {
      await page.evaluate(() => window.preview.loadHoliday());
      await scrollToControl(page, /^Birthday feast/);
      await pressControl(page, /^Birthday feast/);
      await page.getByText(/^Two oven temperatures/).waitFor();
      await pressControl(page, 'Fix it');
      await pressControl(page, 'Apply');
      assert.equal(
        await page.getByText(/oven temperatures|jobs at/).count(),
        0,
      );

      // From 15:12 to 11:00 on the day of the meal.
      await advanceClock(page, 21 * DAY_MIN - 252);
      await pressControl(page, 'Start cooking');
      await followPlan(page, 320);
      await advanceClock(page, 20);
      assert.match(await readHeader(page), /About \d+ min behind/);

      await pressControl(page, 'Running late');
      await pressControl(page, 'Apply');
      assert.match(await readHeader(page), /On time/);

      await followPlan(page, 120);
      await page.getByText('Dinner is served').waitFor();
    },
  ));
