import { buildRecipe } from '../../../test/builders/recipe';
import {
  advanceTime,
  createTestStore,
  launchApp,
  restartApp,
  setUpStoreTests,
  type TestApp,
} from '../../../test/storeHarness';
import {
  deleteAllDataAtom,
  deleteRecipeAtom,
  dismissCorruptRowsAtom,
  disposeAppStore,
  editorDraftAtom,
  releaseImagesAtom,
  saveRecipeAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

const listImages = ({ services }: TestApp) => [
  ...services.imageStore.images.keys(),
];

/** Stores a recipe with two images, a draft with one, and one unreferenced image. */
async function launchWithImages() {
  const app = await launchApp();
  const names = ['photo', 'scan', 'draft', 'orphan'];
  names.forEach(name =>
    app.services.imageStore.images.set(`${name}.jpg`, new Uint8Array()),
  );
  const recipe = buildRecipe({
    photoName: 'photo.jpg',
    sourceImages: [{ name: 'scan.jpg', width: 1, height: 1 }],
  });
  app.store.set(saveRecipeAtom, recipe);
  app.store.set(editorDraftAtom, {
    recipe: buildRecipe({ photoName: 'draft.jpg' }),
    isNew: true,
  });
  await waitUntilIdle(app.store);
  return { ...app, recipe };
}

test('a launch purges only unreferenced images', async () => {
  const app = await restartApp(await launchWithImages());
  expect(listImages(app)).toEqual(['photo.jpg', 'scan.jpg', 'draft.jpg']);
});

test('the images of a deleted recipe remain while the deletion can be undone', async () => {
  const app = await launchWithImages();
  app.store.set(deleteRecipeAtom, app.recipe.id);
  await advanceTime(app, 60_000);
  expect(listImages(app)).toHaveLength(4);
  expect(listImages(await restartApp(app))).toEqual(['draft.jpg']);
});

test('an image that an import adds during the launch is kept', async () => {
  const app = await launchWithImages();
  disposeAppStore(app.store);
  const store = createTestStore(app.services);
  const name = await app.services.imageStore.copyImage('file:///new.jpg');
  await waitUntilIdle(store);
  expect(listImages(app)).toEqual(['photo.jpg', 'scan.jpg', 'draft.jpg', name]);
});

test('nothing is purged after a failed read', async () => {
  const app = await launchWithImages();
  app.services.storage.failsReads = true;
  expect(listImages(await restartApp(app))).toHaveLength(4);
});

test('a corrupt row blocks the purge, and once dismissed protects the images that it names', async () => {
  const app = await launchWithImages();
  const { rows } = app.services.storage;
  const key = `recipe:${app.recipe.id}`;
  rows.set(key, rows.get(key)!.slice(0, -1));
  const { store } = await restartApp(app);
  expect(listImages(app)).toHaveLength(4);

  store.set(dismissCorruptRowsAtom);
  await waitUntilIdle(store);
  expect(listImages(app)).toEqual(['photo.jpg', 'scan.jpg', 'draft.jpg']);
});

test('a recipe that storage cannot return keeps its images after its notice is dismissed', async () => {
  const app = await launchWithImages();
  app.services.storage.rows.set(`recipe:${app.recipe.id}`, '');
  const { store } = await restartApp(app);
  store.set(dismissCorruptRowsAtom);
  await waitUntilIdle(store);
  expect(listImages(app)).toHaveLength(4);
});

test('deleting all data removes the images only after the write has succeeded', async () => {
  const app = await launchWithImages();
  app.services.storage.failsWrites = true;
  await app.store.set(deleteAllDataAtom);
  await waitUntilIdle(app.store);
  expect(listImages(app)).toHaveLength(4);

  app.services.storage.failsWrites = false;
  await advanceTime(app, 5000);
  expect(listImages(app)).toEqual([]);
  expect([...app.services.storage.rows.keys()]).toEqual(['version']);
});

test('an image that cannot be deleted does not stop the purge', async () => {
  const app = await launchWithImages();
  const { imageStore } = app.services;
  const { deleteImage } = imageStore;
  imageStore.deleteImage = name =>
    name === 'photo.jpg'
      ? Promise.reject(new Error('File is locked'))
      : deleteImage(name);
  await app.store.set(deleteAllDataAtom);
  await advanceTime(app, 5000);
  expect(listImages(app)).toEqual(['photo.jpg']);
});

test('a released image is deleted only when nothing references it', async () => {
  const app = await launchWithImages();
  app.store.set(saveRecipeAtom, { ...app.recipe, photoName: null });
  app.store.set(releaseImagesAtom, app.recipe);
  await waitUntilIdle(app.store);
  expect(listImages(app)).toEqual(['scan.jpg', 'draft.jpg', 'orphan.jpg']);
});
