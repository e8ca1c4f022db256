import {
  addLibraryDataAtom,
  disposeAppStore,
  waitForAtom,
  waitUntilIdle,
} from '../../src/store';
import { isHydratedAtom } from '../../src/store/atoms/status';
import type { FakeServices } from '../fakes/services';
import { createTestStore, launchApp, startTimer } from '../storeHarness';
import { generateRecipes } from './library';

/** A stopped app whose storage holds `recipeCount` recipes, and one more in a meal with a running timer. */
export async function createStoredApp(recipeCount = 3) {
  const app = await launchApp();
  const recipes = generateRecipes(recipeCount);
  await app.store.set(addLibraryDataAtom, { recipes });
  const timer = startTimer(app.store);
  await waitUntilIdle(app.store);
  disposeAppStore(app.store);
  return { ...app, ...timer, recipes, rows: app.services.storage.rows };
}

/** Each read of recipes takes its values at once, and resolves only after `releaseLibrary`. */
export async function launchWithHeldLibrary(services: FakeServices) {
  const { getMany } = services.storage;
  let releaseLibrary = () => {};
  const release = new Promise<void>(resolve => (releaseLibrary = resolve));
  services.storage.getMany = async keys => {
    const texts = await getMany(keys);
    await (keys[0]?.startsWith('recipe:') && release);
    return texts;
  };
  const store = createTestStore(services);
  await waitForAtom(store, isHydratedAtom);
  await jest.advanceTimersByTimeAsync(0);
  return { store, releaseLibrary };
}
