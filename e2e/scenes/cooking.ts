import type { Page } from 'playwright-core';

import { advanceClock, pressControl, scrollBy } from '../support/actions';
import type { Scene } from './types';

async function startSampleDinner(page: Page) {
  await page.evaluate(() => window.preview.loadDinner());
  await pressControl(page, /View plan$/);
  await pressControl(page, 'Start cooking');
}

async function completeNextStep(page: Page) {
  await page
    .getByRole('button', { name: /^Done, / })
    .first()
    .click();
  await pressControl(page, 'Done');
}

export const cookingScenes: Scene[] = [
  {
    name: 'cooking',
    conditions: { alarmPermission: 'granted' },
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadDinnerInProgress());
      await capture('timer-line');
      await pressControl(page, /^Open Cooking/);
      await capture('running');
      await pressControl(page, 'Running late');
      await pressControl(page, '10 min', 'radio');
      await capture('running-late');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Full-screen timer');
      await capture('full-screen');
      await advanceClock(page, 8);
      await capture('full-screen-ringing');
      await pressControl(page, 'Close');
      await capture('ringing');
      await pressControl(page, 'Minimize');
      await capture('alarm');
      await pressControl(page, /^Boil potatoes, Check the food/);
      await capture('step');
      await pressControl(page, 'Done, Boil potatoes');
      await capture('check-the-food');
      await pressControl(page, 'Done');
      await pressControl(page, /^Pause, /);
      await advanceClock(page, 7);
      await capture('paused-and-behind');
      await scrollBy(page, 1100);
      await capture('timeline');
      await pressControl(page, 'More');
      await capture('menu');
      await pressControl(page, 'Finish meal');
      await capture('finish-meal');
    },
  },
  {
    name: 'cooking-alarms-off',
    conditions: { alarmPermission: 'denied' },
    async run(page, capture) {
      await startSampleDinner(page);
      await capture('start');
      await pressControl(page, 'Full-screen timer');
      await capture('no-timer');
      await pressControl(page, 'Close');
      while (!(await page.getByText('Dinner is served').count())) {
        await completeNextStep(page);
      }
      await capture('finished');
    },
  },
  {
    name: 'eight-timers',
    conditions: { alarmPermission: 'granted' },
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadEightTimers());
      await pressControl(page, /^Open Cooking/);
      await pressControl(page, 'Full-screen timer');
      await capture('full-screen');
      await advanceClock(page, 10);
      await page.evaluate(() => window.preview.openLockScreen());
      await page.getByRole('button', { name: /^Stop, Sauté/ }).waitFor();
      await capture('lock-screen');
    },
  },
];
