import type { Page } from 'playwright-core';

import type { Conditions } from '../../dev/conditions';

type Role = Parameters<Page['getByRole']>[0];

/** Longer than a sheet's entry or exit animation. */
const TRANSITION_MS = 350;

/** Presses the last matching control, which is the one in a sheet when a sheet is open. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
  await page.waitForTimeout(TRANSITION_MS);
}

export const openTab = (page: Page, name: string) =>
  pressControl(page, name, 'tab');

export async function fillField(
  page: Page,
  name: string | RegExp,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

/** Scrolls whatever is under the center of the window. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(0.6 * width, height / 2);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(TRANSITION_MS);
}

export async function advanceClock(page: Page, minutes: number): Promise<void> {
  await page.evaluate(value => window.preview.advanceClock(value), minutes);
}

/** Changes the simulated phone, as the control panel does. */
export async function changeConditions(
  page: Page,
  changes: Partial<Conditions>,
): Promise<void> {
  await page.evaluate(value => window.preview.changeConditions(value), changes);
}

/** Force-quits and reopens the app once its writes have landed. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.waitUntilIdle());
  await page.reload();
  await page.waitForFunction(() => window.preview);
}

const MAX_SCROLL_COUNT = 30;

/** Scrolls the left pane until a virtualized list has rendered the button. */
export async function scrollToControl(page: Page, name: RegExp): Promise<void> {
  const control = page.getByRole('button', { name });
  await page.mouse.move(100, page.viewportSize()!.height / 2);
  for (
    let count = 0;
    count < MAX_SCROLL_COUNT && !(await control.count());
    count += 1
  ) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(100);
  }
}
