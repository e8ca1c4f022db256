import type { Page } from 'playwright-core';

import {
  fillField,
  openTab,
  pressControl,
  restartApp,
} from '../support/actions';
import type { Scene } from './types';

const PAGE_URL = 'example.com/tomato-soup';
const LINKING_VIDEO_URL = 'https://www.youtube.com/watch?v=sampleLink0';

async function openImport(page: Page, option: string | RegExp) {
  await openTab(page, 'Recipes');
  await pressControl(page, option);
}

async function submitLink(page: Page, text: string) {
  await fillField(page, 'Recipe link', text);
  await pressControl(page, 'Continue');
}

const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).last().waitFor();

export const importScenes: Scene[] = [
  {
    name: 'link',
    async run(page, capture) {
      await openImport(page, /^Link,/);
      await capture('empty');
      await submitLink(page, 'the soup from last week');
      await capture('no-link');
      await pressControl(page, 'Close');
      await capture('discard');
      await pressControl(page, 'Keep editing');
      await submitLink(page, 'example.com/missing');
      await capture('loading');
      await waitForText(page, /^Couldn't read this link/);
      await capture('unreadable');
      await submitLink(page, LINKING_VIDEO_URL);
      await waitForText(page, 'This video links to its recipe.');
      await capture('linked-recipe');
    },
  },
  {
    name: 'link-offline',
    conditions: { isOffline: true },
    async run(page, capture) {
      await openImport(page, /^Link,/);
      await submitLink(page, PAGE_URL);
      await capture('message');
    },
  },
  {
    name: 'link-saved',
    async run(page, capture) {
      await openImport(page, /^Link,/);
      await submitLink(page, PAGE_URL);
      await pressControl(page, 'Save');
      await restartApp(page);
      await openImport(page, 'Add');
      await pressControl(page, /^Link,/);
      await submitLink(page, PAGE_URL);
      await waitForText(page, "You've already saved this link.");
      await capture('message');
    },
  },
  {
    name: 'screenshots',
    async run(page, capture) {
      await openImport(page, /^Screenshots,/);
      await capture('pages');
      await pressControl(page, 'Close');
      await capture('discard');
      await pressControl(page, 'Keep pages');
      await pressControl(page, 'Remove page 2');
      await pressControl(page, 'Remove page 1');
      await capture('empty');
      await pressControl(page, 'Choose screenshots');
      for (let pickCount = 1; pickCount < 5; pickCount += 1) {
        await pressControl(page, 'Add pages');
      }
      await capture('full');
      await pressControl(page, 'Continue');
      await capture('reading');
    },
  },
  {
    name: 'screenshots-unreadable',
    async run(page, capture) {
      await openImport(page, /^Screenshots,/);
      for (let pickCount = 1; pickCount < 5; pickCount += 1) {
        await pressControl(page, 'Add pages');
      }
      // With room for one image, the preview's picker returns a photo without text.
      await pressControl(page, 'Remove page 10');
      await pressControl(page, 'Add pages');
      for (let pageCount = 10; pageCount > 2; pageCount -= 1) {
        await pressControl(page, 'Remove page 2');
      }
      await pressControl(page, 'Continue');
      await waitForText(page, "Couldn't read page 2");
      await capture('skipped-page');
      await pressControl(page, 'Back to pages');
      await pressControl(page, 'Remove page 1');
      await pressControl(page, 'Continue');
      await waitForText(page, "Couldn't read any text");
      await capture('no-text');
    },
  },
  {
    name: 'scan',
    async run(page, capture) {
      await openImport(page, /^Scan card,/);
      await capture('camera');
      await pressControl(page, 'Capture page');
      await capture('captured');
      await pressControl(page, 'Done');
      await capture('pages');
    },
  },
  {
    name: 'scan-denied',
    conditions: { cameraPermission: 'denied' },
    async run(page, capture) {
      await openImport(page, /^Scan card,/);
      await capture('message');
    },
  },
];
