import { buildRecipe } from '../../../test/builders/recipe';
import {
  advanceTime,
  launchApp,
  restartApp,
  setUpStoreTests,
  type TestApp,
} from '../../../test/storeHarness';
import {
  deleteRecipeAtom,
  editorDraftAtom,
  hasSaveErrorAtom,
  pasteTextAtom,
  recipesByIdAtom,
  retrySaveAtom,
  saveRecipeAtom,
  updateSettingsAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

test.each<[string, (app: TestApp) => unknown]>([
  [
    'the next change',
    ({ store }) => store.set(updateSettingsAtom, { theme: 'dark' }),
  ],
  ['a timer', app => advanceTime(app, 5000)],
  ['request', ({ store }) => store.set(retrySaveAtom)],
])(
  'a failed write keeps the state and is retried on %s',
  async (_name, triggerRetry) => {
    const app = await launchApp();
    const { store, services } = app;
    services.storage.failsWrites = true;
    store.set(pasteTextAtom, 'Soup');
    await waitUntilIdle(store);
    expect(store.get(hasSaveErrorAtom)).toBe(true);
    expect(store.get(pasteTextAtom)).toBe('Soup');

    services.storage.failsWrites = false;
    await triggerRetry(app);
    const restartedApp = await restartApp(app);
    expect(store.get(hasSaveErrorAtom)).toBe(false);
    expect(restartedApp.store.get(pasteTextAtom)).toBe('Soup');
  },
);

test('keystrokes during a slow write share the next write, which starts after it', async () => {
  const app = await launchApp();
  const { storage } = app.services;
  const { setMany } = storage;
  const writtenTexts: unknown[] = [];
  storage.setMany = async entries => {
    await new Promise(resolve =>
      setTimeout(resolve, writtenTexts.length ? 1 : 100),
    );
    writtenTexts.push(entries['pasteText:current']);
    await setMany(entries);
  };
  for (const text of ['S', 'So', 'Sou', 'Soup']) {
    app.store.set(pasteTextAtom, text);
    await jest.advanceTimersByTimeAsync(10);
  }
  await advanceTime(app, 200);
  expect(writtenTexts).toEqual(['"S"', '"Soup"']);
});

test('a draft that is invalid as a recipe survives a restart', async () => {
  const app = await launchApp();
  const draft = { recipe: buildRecipe({ title: '', steps: [] }), isNew: true };
  app.store.set(editorDraftAtom, draft);
  expect((await restartApp(app)).store.get(editorDraftAtom)).toEqual(draft);
});

test('a tombstone that could not be removed reads as deleted and is removed at launch', async () => {
  const app = await launchApp();
  const { storage } = app.services;
  const recipe = buildRecipe();
  app.store.set(saveRecipeAtom, recipe);
  jest.spyOn(storage, 'removeMany').mockRejectedValueOnce(new Error('Busy'));
  app.store.set(deleteRecipeAtom, recipe.id);
  await waitUntilIdle(app.store);
  expect(storage.rows.get(`recipe:${recipe.id}`)).toBe('null');

  expect((await restartApp(app)).store.get(recipesByIdAtom).size).toBe(0);
  expect([...storage.rows.keys()]).toEqual(['version']);
});
