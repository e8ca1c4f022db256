import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser, type Page } from 'playwright-core';

import { CONDITIONS_KEY, type Conditions } from '../../dev/conditions';
import { WINDOW_SIZES, type WindowSizeName } from '../../dev/windowSizes';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A Sunday afternoon, so that dates and times are the same in every run. */
export const START_TIME = new Date('2027-01-17T15:12:00Z').getTime();

/** Those of a phone with a status bar and a home indicator. */
const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return path;
}

export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args });
}

export interface PhoneOptions extends Partial<Conditions> {
  size?: WindowSizeName;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** Opens the app on a simulated phone with empty storage. */
export async function openApp(
  browser: Browser,
  baseUrl: string,
  {
    size = 'Phone',
    colorScheme = 'light',
    deviceScaleFactor = 1,
    ...conditions
  }: PhoneOptions = {},
): Promise<Page> {
  const value = JSON.stringify({
    clockOffsetMs: START_TIME - Date.now(),
    hasFold: size === 'Open foldable',
    ...conditions,
  });
  const page = await browser.newPage({
    viewport: WINDOW_SIZES[size],
    colorScheme,
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: 'UTC',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(baseUrl).origin,
          localStorage: [{ name: CONDITIONS_KEY, value }],
        },
      ],
    },
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.goto(new URL('app.html', baseUrl).href);
  await page.waitForFunction(() => window.preview);
  return page;
}
