import { buildRecipe } from '../../../test/builders/recipe';
import {
  createStoredApp,
  launchWithHeldLibrary,
} from '../../../test/builders/storedApp';
import {
  getPersistedState,
  launchApp,
  restartApp,
  setUpStoreTests,
  START_TIME,
  startTimer,
} from '../../../test/storeHarness';
import { HOUR_MS } from '../../domain/time';
import {
  corruptRowsAtom,
  deleteAllDataAtom,
  dismissCorruptRowsAtom,
  loadStatusAtom,
  mealsByIdAtom,
  pasteTextAtom,
  recipesByIdAtom,
  retryLoadAtom,
  saveRecipeAtom,
  undoableActionsAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

test('a first launch is ready and writes nothing', async () => {
  const { store, services } = await launchApp();
  expect(store.get(loadStatusAtom)).toBe('ready');
  expect(services.storage.rows.size).toBe(0);
});

test('a failed read changes neither rows nor alarms, and a retry loads everything', async () => {
  const stored = await createStoredApp();
  const { storage, scheduler } = stored.services;
  const [rows, alarms] = [new Map(storage.rows), new Map(scheduler.alarms)];
  storage.failsReads = true;
  const { store } = await launchApp(stored.services);

  expect(store.get(loadStatusAtom)).toBe('failed');
  expect(() => store.set(pasteTextAtom, 'Soup')).toThrow('before stored data');
  expect([storage.rows, scheduler.alarms]).toEqual([rows, alarms]);

  storage.failsReads = false;
  store.set(retryLoadAtom);
  await waitUntilIdle(store);
  expect(store.get(loadStatusAtom)).toBe('ready');
  expect(getPersistedState(store)).toEqual(getPersistedState(stored.store));
});

test('a retry after a failed library batch keeps unsaved changes', async () => {
  const { services } = await createStoredApp(60);
  const { store, releaseLibrary } = await launchWithHeldLibrary(services);
  services.storage.failsReads = services.storage.failsWrites = true;
  store.set(pasteTextAtom, 'Soup');
  releaseLibrary();
  await waitUntilIdle(store);
  expect(store.get(loadStatusAtom)).toBe('failed');

  services.storage.failsReads = false;
  store.set(retryLoadAtom);
  await waitUntilIdle(store);
  expect(store.get(recipesByIdAtom).size).toBe(61);
  expect(store.get(pasteTextAtom)).toBe('Soup');
});

test('data from a newer version is not touched', async () => {
  const { services, rows } = await createStoredApp();
  rows.set('version', '2').set('recipe:deleted', 'null');
  await services.imageStore.copyImage('photo');
  const expected = [new Map(rows), new Map(services.scheduler.alarms), 1];
  const { store } = await launchApp(services);

  expect(store.get(loadStatusAtom)).toBe('newerVersion');
  await expect(store.set(deleteAllDataAtom)).rejects.toThrow();
  expect([
    rows,
    services.scheduler.alarms,
    services.imageStore.images.size,
  ]).toEqual(expected);
});

test.each([
  [
    'recipe:x',
    '{"id":"x","title":"Mum\'s \\"Best\\" Pie","col',
    'The recipe “Mum\'s "Best" Pie”',
  ],
  [
    'recipe:x',
    JSON.stringify({ ...buildRecipe(), steps: 3 }),
    'The recipe “Tomato Sauce”',
  ],
  ['recipe:x', '', 'A recipe'],
  ['meal:x', '{"title":"Sunday lunch"}', 'The meal “Sunday lunch”'],
  ['groceryItem:x', '{"text":"2 leeks"}', 'The grocery item “2 leeks”'],
  ['settings:current', '[]', 'Your settings'],
  ['editorDraft:current', '{', 'Your unsaved recipe'],
])(
  'corrupt row %# (%s) is named and kept while the rest loads',
  async (key, text, name) => {
    const stored = await createStoredApp();
    stored.rows.set(key, text);
    const { store } = await launchApp(stored.services);

    expect(store.get(corruptRowsAtom)).toEqual([{ key, name }]);
    expect(getPersistedState(store)).toEqual(getPersistedState(stored.store));
    expect(stored.rows.get(key)).toBe(text);
  },
);

test('a dismissed notice stays dismissed until the row is replaced and corrupted again', async () => {
  const { services, rows, recipe } = await createStoredApp();
  const key = `recipe:${recipe.id}`;
  rows.set(key, '{');
  let app = await launchApp(services);
  app.store.set(dismissCorruptRowsAtom);
  app = await restartApp(app);
  expect([app.store.get(corruptRowsAtom), rows.get(key)]).toEqual([[], '{']);

  app.store.set(saveRecipeAtom, recipe);
  await waitUntilIdle(app.store);
  rows.set(key, '{');
  expect((await restartApp(app)).store.get(corruptRowsAtom)).toHaveLength(1);
});

test('a row that storage cannot return does not block the others', async () => {
  const { services, recipes } = await createStoredApp(30);
  const key = `recipe:${recipes[7]!.id}`;
  const { getMany } = services.storage;
  services.storage.getMany = keys =>
    keys.includes(key)
      ? Promise.reject(new Error('Row too big'))
      : getMany(keys);
  const { store } = await launchApp(services);

  expect(store.get(recipesByIdAtom).size).toBe(30);
  expect(store.get(corruptRowsAtom)).toEqual([{ key, name: 'A recipe' }]);
});

test('a corrupt undo entry discards the history and keeps the meal', async () => {
  const { services, rows, meal, getMeal } = await createStoredApp();
  rows.set(`undoEntry:${meal.id}:2`, '{');
  const { store } = await launchApp(services);
  expect(store.get(undoableActionsAtom).size).toBe(0);
  expect(store.get(mealsByIdAtom).get(meal.id)).toEqual(getMeal());
});

test('an archived meal loads with the library, without its undo history', async () => {
  const app = await launchApp();
  const { meal, dispatchAction, getMeal } = startTimer(app.store);
  meal.steps.forEach(({ id }) =>
    dispatchAction({ type: 'completeStep', stepId: id }),
  );
  const sameDayApp = await restartApp(app);
  expect(sameDayApp.store.get(undoableActionsAtom).size).toBe(1);

  jest.setSystemTime(START_TIME + 72 * HOUR_MS);
  const { store, services } = await restartApp(sameDayApp);
  expect(store.get(mealsByIdAtom).get(meal.id)).toEqual(getMeal());
  expect([...services.storage.rows.keys()].join()).not.toContain('undoEntry');
});
