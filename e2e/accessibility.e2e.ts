import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { SCENES } from './scenes';
import { startSession, type Session } from './support/session';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const BLOCKING_IMPACTS = ['serious', 'critical'];
/** Contrast is measured after fades have ended. */
const SETTLE_MS = 400;

async function findViolations(page: Page): Promise<string[]> {
  await page.waitForTimeout(SETTLE_MS);
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

let session: Session;
before(async () => {
  session = await startSession();
});
after(() => session.close());

describe(
  'axe finds no serious or critical violation',
  { concurrency: 2 },
  () => {
    for (const scene of SCENES) {
      for (const colorScheme of ['light', 'dark'] as const) {
        test(`${scene.name}, ${colorScheme}`, async () => {
          const violations: string[] = [];
          await session.withPhone({ ...scene.conditions, colorScheme }, page =>
            scene.run(page, async stateName => {
              const found = await findViolations(page);
              violations.push(...found.map(text => `${stateName}: ${text}`));
            }),
          );
          assert.deepEqual(violations, []);
        });
      }
    }
  },
);
