import type { Page } from 'playwright-core';

import { launchBrowser, openApp, type PhoneOptions } from './browser';
import { startServer } from './server';

export type Session = Awaited<ReturnType<typeof startSession>>;

/** One build of the preview and one browser, shared by any number of simulated phones. */
export async function startSession(browserArgs?: string[]) {
  const server = await startServer();
  const browser = await launchBrowser(browserArgs);
  return {
    /** Rejects when `run` rejects or the app throws an uncaught error. */
    async withPhone(options: PhoneOptions, run: (page: Page) => Promise<void>) {
      const page = await openApp(browser, server.url, options);
      const errors: Error[] = [];
      page.on('pageerror', error => errors.push(error));
      try {
        await run(page);
      } finally {
        await page.close();
      }
      if (errors[0]) {
        throw errors[0];
      }
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
