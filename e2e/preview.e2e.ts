import { test } from 'node:test';

import { launchBrowser } from './support/browser';

/** The first request waits for the dependencies to be bundled. */
const COLD_START_TIMEOUT_MS = 180_000;

test('the dev server opens an empty app, and its panel loads a sample dinner', async context => {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mjs',
    logLevel: 'error',
    server: { port: 0 },
  });
  context.after(() => server.close());
  await server.listen();
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(COLD_START_TIMEOUT_MS);
  const app = page.frameLocator('iframe');

  await page.goto(server.resolvedUrls!.local[0]!);
  await app.getByText('No dinner planned. Pick recipes to start.').waitFor();

  await page.getByRole('button', { name: 'Dinner', exact: true }).click();
  await app.getByText('Roast dinner').waitFor();
});
