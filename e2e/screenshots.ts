// Usage: npm run screenshots -- [FILTER...]
// Writes screenshots/VARIANT/SCENE-STATE.png for each "VARIANT/SCENE" that contains every FILTER.
import { availableParallelism } from 'node:os';

import { SCENES } from './scenes';
import type { PhoneOptions } from './support/browser';
import { startSession } from './support/session';

const SIZES: Record<string, PhoneOptions> = {
  small: { size: 'Small phone' },
  phone: { size: 'Phone' },
  tablet: { size: 'Tablet' },
};

const APPEARANCES: Record<string, PhoneOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  'large-text': { fontScale: 2 },
};

const VARIANTS: [string, PhoneOptions][] = [
  ...Object.entries(SIZES).flatMap(([sizeName, size]) =>
    Object.entries(APPEARANCES).map(
      ([name, appearance]): [string, PhoneOptions] => [
        `${sizeName}-${name}`,
        { ...size, ...appearance },
      ],
    ),
  ),
  ['landscape', { size: 'Phone, landscape' }],
  ['foldable', { size: 'Open foldable' }],
];

const SETTLE_MS = 300;

async function captureScreenshots(filters: string[]) {
  const jobs = VARIANTS.flatMap(([variant, options]) =>
    SCENES.map(scene => ({ name: `${variant}/${scene.name}`, scene, options })),
  ).filter(({ name }) => filters.every(filter => name.includes(filter)));
  const session = await startSession();

  async function runJobs() {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const { name, scene, options } = job;
      await session
        .withPhone(
          { deviceScaleFactor: 2, ...scene.conditions, ...options },
          page =>
            scene.run(page, async stateName => {
              await page.waitForTimeout(SETTLE_MS);
              await page.screenshot({
                path: `screenshots/${name}-${stateName}.png`,
              });
            }),
        )
        .catch(error => {
          console.error(`${name} failed: ${error.message}`);
          process.exitCode = 1;
        });
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runJobs));
  await session.close();
}

void captureScreenshots(process.argv.slice(2));
