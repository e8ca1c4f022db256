import type { Page } from 'playwright-core';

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
