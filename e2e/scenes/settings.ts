import { strToU8, zipSync } from 'fflate';
import type { Page } from 'playwright-core';

import { openTab, pressControl, scrollBy } from '../support/actions';
import type { Scene } from './types';

const LONG_TITLE =
  "Great-Aunt Wilhelmina's Slow-Braised Sunday Short Ribs with Root Vegetables and Horseradish Dumplings";

function encodeRecipe(name: string): Uint8Array {
  return strToU8(
    JSON.stringify({
      '@type': 'Recipe',
      name,
      recipeIngredient: ['2 leeks', '1 l stock'],
      recipeInstructions: ['Slice the leeks.', 'Simmer for 20 minutes.'],
    }),
  );
}

/** A zip of one recipe per title, plus one damaged entry. */
function createArchive(titles: string[]): Uint8Array {
  return zipSync({
    ...Object.fromEntries(
      titles.map((title, index) => [`${index}.json`, encodeRecipe(title)]),
    ),
    'plum-cake.json': strToU8('{"@type": "Recipe", "name": "Plum'),
  });
}

const createTitles = (count: number) =>
  Array.from({ length: count }, (_, index) => `Leek Soup ${index + 1}`);

async function chooseFile(page: Page, name: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, /^Choose a(nother)? file$/),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function openFileImport(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, /^Move in from another app/);
}

/** Stalls every read of a picked file, which holds the progress state still. */
function stallFileReads(page: Page) {
  return page.evaluate(
    'void (Blob.prototype.arrayBuffer = () => new Promise(() => {}))',
  );
}

/** Starts a long task and drops the zero-delay timeout on which it yields, so that its progress stays displayed. */
async function startStalledTask(page: Page, buttonName: string | RegExp) {
  await page.evaluate(`void (
    window.originalSetTimeout = setTimeout,
    window.setTimeout = (callback, delay) => delay === 0 ? 0 : originalSetTimeout(callback, delay)
  )`);
  await pressControl(page, buttonName);
  await page.getByRole('progressbar').waitFor();
  await page.evaluate('void (window.setTimeout = originalSetTimeout)');
}

export const settingsScenes: Scene[] = [
  {
    name: 'settings',
    conditions: { alarmPermission: 'granted' },
    async run(page, capture) {
      await page.evaluate(() => window.preview.loadDinner());
      await openTab(page, 'Settings');
      await capture('top');
      await pressControl(page, /^Alarm sound/);
      await capture('alarm-sound');
      await pressControl(page, 'Done');
      await pressControl(page, 'Delete all data');
      await capture('delete-all-data');
      await pressControl(page, 'Back up first');
      await page
        .getByText(/^Shared Suppertide-backup/)
        .scrollIntoViewIfNeeded();
      await capture('backup-shared');
      await scrollBy(page, 3000);
      await capture('bottom');
    },
  },
  {
    name: 'settings-backup',
    async run(page, capture) {
      await page.evaluate(() => window.preview.waitUntilIdle());
      await page.evaluate(() => window.preview.loadLargeLibrary());
      await openTab(page, 'Settings');
      await startStalledTask(page, /^Back up,/);
      await capture('progress');
    },
  },
  ...(['undetermined', 'denied'] as const).map(
    (alarmPermission): Scene => ({
      name: `settings-alarms-${alarmPermission}`,
      conditions: { alarmPermission },
      async run(page, capture) {
        await openTab(page, 'Settings');
        await capture('top');
      },
    }),
  ),
  {
    name: 'file-import',
    async run(page, capture) {
      await openFileImport(page);
      await capture('intro');
      await chooseFile(page, 'notes.txt', strToU8('Call the plumber'));
      await page.getByRole('button', { name: 'Choose another file' }).waitFor();
      await capture('refused');

      const archive = createArchive([LONG_TITLE, ...createTitles(7)]);
      await chooseFile(page, 'recipes.zip', archive);
      await page.getByText('8 recipes to add').waitFor();
      await capture('preview');
      await pressControl(page, 'Add all');
      await page.getByText('Added 8 recipes').waitFor();
      await capture('result');

      await chooseFile(page, 'recipes.zip', archive);
      await page.getByText('Nothing new to add').waitFor();
      await capture('duplicates');

      await stallFileReads(page);
      await chooseFile(page, 'recipes.zip', archive);
      await page.getByText('Reading…').waitFor();
      await capture('reading');
    },
  },
  {
    name: 'file-import-adding',
    async run(page, capture) {
      await openFileImport(page);
      await chooseFile(page, 'recipes.zip', createArchive(createTitles(1000)));
      await page.getByText('1000 recipes to add').waitFor();
      await startStalledTask(page, 'Add all');
      await capture('progress');
    },
  },
  {
    name: 'file-import-unsaved',
    conditions: { failsWrites: true },
    async run(page, capture) {
      await openFileImport(page);
      await chooseFile(page, 'soup.json', encodeRecipe('Leek Soup'));
      await pressControl(page, 'Add all');
      await page.getByText("Couldn't save everything").waitFor();
      await capture('result');
    },
  },
];
