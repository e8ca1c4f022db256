import type { Page } from 'playwright-core';

import { fillField, openTab, pressControl, scrollBy } from '../support/actions';
import type { Scene } from './types';

const RECIPE_TEXT = `Sunday Ham with Rolls
Serves 8

Ingredients
1 bone-in ham
4 cups flour
For the glaze:
1/2 cup honey
2 tbsp mustard

Directions
1. Knead the dough and chill it overnight.
2. Preheat the oven to 325°F. Score the ham.
3. Roast the ham for 15 minutes per pound.
4. Meanwhile, whisk the honey and mustard.
5. Bake the rolls for 20 minutes, then cool for 10 minutes.

Notes
Save the bone for soup.`;

const LONG_RECIPE_TEXT = `Great-Grandmother Wilhelmina's Twice-Baked Thanksgiving Sweet Potato Casserole with Marshmallows

Ingredients
3 1/2 pounds orange-fleshed sweet potatoes, scrubbed, pricked all over with a fork and rubbed with a little oil

Directions
1. Bake the sweet potatoes at 400°F for 1 hour 15 minutes, until a knife slides in with no resistance at all and syrup bubbles from the holes, then leave them on the counter until they are cool enough to handle.`;

async function openPaste(page: Page) {
  await openTab(page, 'Recipes');
  await pressControl(page, /^Paste text/);
}

async function submitText(page: Page, text: string) {
  await fillField(page, 'Recipe text', text);
  await pressControl(page, 'Continue');
}

export const editorScenes: Scene[] = [
  {
    name: 'paste',
    async run(page, capture) {
      await openPaste(page);
      await capture('empty');
      await submitText(page, 'See you at six!');
      await capture('no-recipe');
      await fillField(page, 'Recipe text', 'https://example.com/lemon-cake');
      await capture('link');
      await fillField(page, 'Recipe text', RECIPE_TEXT);
      await capture('full');
      await pressControl(page, 'Close');
      await capture('discard');
    },
  },
  {
    name: 'editor',
    async run(page, capture) {
      await openPaste(page);
      await submitText(page, RECIPE_TEXT);
      await capture('top');
      await pressControl(page, '2 lines to check');
      await capture('overnight');
      await pressControl(page, '2 lines to check');
      await capture('per-weight');
      await pressControl(page, /change the time of step 2$/);
      await capture('time');
      await pressControl(page, 'Confirm time');
      await pressControl(page, /^Step 4,/);
      await capture('line');
      await pressControl(page, 'Delete line');
      await capture('deleted');
      await pressControl(page, 'Undo');
      await pressControl(page, 'Add a photo');
      await scrollBy(page, 2000);
      await capture('photo');
      await pressControl(page, 'Move a line from notes');
      await capture('note-lines');
      await pressControl(page, 'Close');
      await pressControl(page, 'Close');
      await capture('discard');
    },
  },
  {
    name: 'editor-empty',
    async run(page, capture) {
      await openPaste(page);
      await pressControl(page, 'Write one from scratch');
      await capture('blank');
      await fillField(page, 'Servings', '0');
      await pressControl(page, 'Save');
      await capture('errors');
      await pressControl(page, 'Add ingredient');
      await capture('new-line');
    },
  },
  {
    name: 'editor-long',
    async run(page, capture) {
      await openPaste(page);
      await submitText(page, LONG_RECIPE_TEXT);
      await capture('top');
      await pressControl(page, '1 time to confirm');
      await capture('step');
    },
  },
  {
    name: 'editor-scan',
    async run(page, capture) {
      await openTab(page, 'Recipes');
      await pressControl(page, /^Scan card,/);
      await pressControl(page, 'Capture page');
      await pressControl(page, 'Done');
      await pressControl(page, 'Continue');
      await pressControl(page, /to check$/);
      await capture('check');
      await pressControl(page, /^Edit, /);
      await capture('line');
      await pressControl(page, 'Done');
      await pressControl(page, 'View original page 1');
      await capture('original');
    },
  },
];
