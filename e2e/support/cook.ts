import type { Page } from 'playwright-core';

import { advanceClock, fillField, openTab, pressControl } from './actions';

/** Pastes `text`, confirms each step's time with one tap, saves, and returns to Recipes. */
export async function addRecipe(page: Page, text: string): Promise<void> {
  await openTab(page, 'Recipes');
  await pressControl(page, 'Add');
  await pressControl(page, /^Paste text/);
  await fillField(page, 'Recipe text', text);
  await pressControl(page, 'Continue');
  const unconfirmed = page
    .getByRole('checkbox', { name: /^Time confirmed/, checked: false })
    .or(
      page.getByRole('button', {
        name: /^(About \d+ min|When ready|Do ahead), step \d+$/,
      }),
    );
  await unconfirmed.first().waitFor();
  while (await unconfirmed.count()) {
    await unconfirmed.first().click();
  }
  await pressControl(page, 'Save');
  // With two panes the recipe opens beside the list.
  if (await page.getByRole('button', { name: 'Back', exact: true }).count()) {
    await pressControl(page, 'Back');
  }
}

export async function readProgress(page: Page): Promise<string> {
  return page
    .getByText(/^\d+ of \d+ done$/)
    .last()
    .innerText();
}

/** Checks the food of the first expired timer, and starts its next timer or completes its step. */
async function answerTimer(page: Page) {
  const stopButtons = page.getByRole('button', { name: /^Stop, / });
  while (await stopButtons.count()) {
    await stopButtons.last().click();
  }
  // Each card in Running has one timer and one Done button.
  const countdowns = await page.getByRole('timer').allInnerTexts();
  await page
    .getByRole('button', { name: /^Done, / })
    .nth(countdowns.indexOf('0:00'))
    .click();
  await page.getByText('Check the food — is it ready?').waitFor();
  const hasNextTimer = await page
    .getByRole('button', { name: 'Start next timer' })
    .count();
  await pressControl(page, hasNextTimer ? 'Start next timer' : 'Done');
  await page
    .getByText('Check the food — is it ready?')
    .waitFor({ state: 'detached' });
}

/** Follows the plan to the minute, for `durationMin` or until dinner is served. */
export async function followPlan(
  page: Page,
  durationMin: number,
): Promise<void> {
  const isVisible = async (text: string) =>
    (await page.getByText(text, { exact: true }).count()) > 0;
  let elapsedMin = 0;
  while (elapsedMin < durationMin && !(await isVisible('Dinner is served'))) {
    if (
      await page
        .getByRole('timer')
        .filter({ hasText: /^0:00$/ })
        .count()
    ) {
      await answerTimer(page);
    } else if (await isVisible('now')) {
      await page
        .getByRole('button', { name: /^Start, / })
        .first()
        .click();
    } else {
      await advanceClock(page, 1);
      elapsedMin += 1;
    }
  }
}
