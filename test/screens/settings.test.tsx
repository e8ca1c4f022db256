import { act, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { MAX_ARCHIVE_BYTES } from '../../src/domain/limits';
import type { AlarmPermissionStatuses } from '../../src/services/alarms';
import {
  groceryItemsAtom,
  isLibraryLoadedAtom,
  mealsByIdAtom,
  recipesByIdAtom,
  settingsAtom,
  type AppStore,
} from '../../src/store';
import { buildGroceryItems } from '../builders/groceryItems';
import {
  applyActions,
  buildCookingMeal,
  buildMeal,
  getTimeAt,
} from '../builders/meal';
import { buildRecipe } from '../builders/recipe';
import { buildPaprikaFile } from '../builders/transfer';
import {
  createFakeFiles,
  createFakeReadableFile,
  getLastWrittenBytes,
} from '../fakes/files';
import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  finishAnimations,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

async function openSettings({
  services = createFakeServices(),
  ...options
}: Parameters<typeof renderApp>[0] = {}) {
  const files = createFakeFiles();
  services.files.pickFile.mockImplementation(files.pickFile);
  services.files.createFile.mockImplementation(files.createFile);
  const app = await renderApp({ services, ...options });
  await openTab('Settings');
  return { ...app, files };
}

type App = Awaited<ReturnType<typeof openSettings>>;

function openWithPermissions(statuses: AlarmPermissionStatuses) {
  const services = createFakeServices();
  services.alarmPermissions.getStatuses.mockResolvedValue(statuses);
  return openSettings({ services });
}

function stageFile({ files }: App, bytes: Uint8Array) {
  const file = createFakeReadableFile('picked.zip', bytes);
  files.pickedFile = file;
  jest.spyOn(file, 'close');
  return file;
}

async function chooseStagedFile() {
  await pressControl(/^Restore/);
  await pressControl('Choose a file');
}

const buildArchive = (...names: string[]) =>
  zipSync(
    Object.fromEntries(
      names.map(name => [`${name}.paprikarecipe`, buildPaprikaFile({ name })]),
    ),
  );

/** Returns a promise that stays pending until `resolveDeferred` is called. */
function createDeferred() {
  let resolvePromise = () => {};
  const promise = new Promise<void>(resolve => (resolvePromise = resolve));
  async function resolveDeferred() {
    resolvePromise();
    await finishAnimations();
  }
  return { promise, resolveDeferred };
}

const getStoredData = (store: AppStore) => ({
  recipes: [...store.get(recipesByIdAtom).values()],
  meals: [...store.get(mealsByIdAtom).values()],
  groceryItems: store.get(groceryItemsAtom),
  settings: store.get(settingsAtom),
});

const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

describe('alarms', () => {
  const ANDROID = {
    notifications: 'granted',
    exactAlarms: 'granted',
    fullScreenAlarms: 'granted',
  } as const;

  test.each<[AlarmPermissionStatuses, RegExp]>([
    [ANDROID, /^Alarms ring even while/],
    [
      { notifications: 'granted', systemAlarms: 'granted' },
      /^Alarms ring even/,
    ],
    [{ notifications: 'granted' }, /silent switch mutes them/],
    [{ notifications: 'undetermined' }, /^Alarms are off/],
    [{ notifications: 'denied', systemAlarms: 'granted' }, /be reminded/],
  ])('%j is described as %s', async (statuses, expectedText) => {
    await openWithPermissions(statuses);

    expectText(expectedText);
  });

  test.each([
    ['notifications', ANDROID, /^Allow notifications/, /^Alarms are off/],
    ['exactAlarms', ANDROID, /^Allow exact alarms/, /minutes late/],
    ['fullScreenAlarms', ANDROID, /^Allow full-screen/, /fill the screen/],
    ['systemAlarms', {}, /^Allow alarms/, /silent switch mutes/],
  ])(
    'denied %s is explained and linked',
    async (permission, statuses, rowName, expectedText) => {
      const { services } = await openWithPermissions({
        notifications: 'granted',
        ...statuses,
        [permission]: 'denied',
      });

      await pressControl(rowName);

      expectText(expectedText);
      expect(services.alarmPermissions.openSettings).toHaveBeenCalledWith(
        permission,
      );
    },
  );

  test('an undetermined permission is requested in the app', async () => {
    const { services } = await openWithPermissions({
      notifications: 'undetermined',
    });
    services.alarmPermissions.getStatuses.mockResolvedValue(ANDROID);

    await pressControl(/^Turn on alarms/);

    expect(services.alarmPermissions.requestAll).toHaveBeenCalledTimes(1);
    expectText(/^Alarms ring even while/);
  });

  test('the test alarm is scheduled 10 seconds ahead', async () => {
    const { services } = await openSettings();
    const pressTime = Date.now();

    await pressControl(/^Test alarm in 10 seconds/);

    const [alarmTime = 0] = services.scheduler.testAlarmTimes;
    expect((alarmTime - pressTime) / 1000).toBeCloseTo(10, 0);
  });

  test('the test alarm is refused while alarms are off', async () => {
    const { services } = await openWithPermissions({ notifications: 'denied' });

    await pressControl(/^Test alarm/);

    expect(services.scheduler.testAlarmTimes).toEqual([]);
    expectText(/^Turn on alarms first/);
  });

  test('a sound plays when chosen and stops when the sheet closes', async () => {
    const { alarmPlayer } = (await openSettings()).services;
    await pressControl(/^Alarm sound/);

    await pressControl('Marimba', 'radio');
    expect(alarmPlayer.playOnce).toHaveBeenCalledWith('marimba');
    expect(alarmPlayer.stop).not.toHaveBeenCalled();
    await pressControl('Done');

    expect(alarmPlayer.stop).toHaveBeenCalledTimes(1);
  });

  test('closing the sound sheet leaves a ringing timer audible', async () => {
    const meal = buildCookingMeal();
    const stepId = meal.steps[0]!.id;
    const { services } = await openSettings({
      meals: [applyActions(meal, [[-10, { type: 'startStep', stepId }]])],
      now: getTimeAt(-0.2),
    });
    await pressControl(/^Alarm sound/);
    await advanceTime(15_000);

    await pressControl('Done');

    expect(services.alarmPlayer.startLoop).toHaveBeenCalledTimes(1);
    expect(services.alarmPlayer.stop).not.toHaveBeenCalled();
  });
});

test('the theme and reading aloud survive a restart', async () => {
  const { services } = await openSettings();
  await pressControl('Dark', 'radio');
  await pressControl(/^Read steps aloud/, 'switch');

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('switch')).toBeChecked();
});

describe('backup', () => {
  test('Back up, Delete all data and Restore give equal data', async () => {
    const services = createFakeServices();
    const recipes = [buildRecipe({ photoName: 'photo.jpg' })];
    const app = await openSettings({
      services,
      recipes,
      meals: [buildMeal(recipes)],
      groceryItems: buildGroceryItems('1 leek', { checked: true }),
    });
    const { images } = services.imageStore;
    images.set('photo.jpg', strToU8('pixels'));
    await pressControl('Dark', 'radio');
    const expected = getStoredData(app.store);

    await pressControl(/^Back up,/);
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(getStoredData(app.store)).toMatchObject({
      recipes: [],
      meals: [],
      groceryItems: [],
      settings: { theme: 'system' },
    });
    expect(images.size).toBe(0);

    const file = stageFile(app, getLastWrittenBytes(app.files));
    await chooseStagedFile();
    expectText('1 recipe, 1 meal and 2 grocery items to add');
    await pressControl('Add all');
    await pressControl('View recipes');
    expect(screen.getByRole('button', { name: /^Tomato Sauce/ })).toBeVisible();

    const { store } = await restartApp(services);
    const [photoName] = images.keys();
    expect(getStoredData(store)).toEqual({
      ...expected,
      recipes: [{ ...recipes[0], photoName }],
    });
    expect([...images.values()]).toEqual([strToU8('pixels')]);
    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test('a recipe whose image is missing is named', async () => {
    await openSettings({ recipes: [buildRecipe({ photoName: 'lost.jpg' })] });

    await pressControl(/^Back up,/);

    expectText('Tomato Sauce · 1 image');
  });

  test('a failed write is reported', async () => {
    const { services } = await openSettings();
    services.files.createFile.mockRejectedValue(new Error('Disk is full'));

    await pressControl(/^Back up,/);

    expectText(/^No backup was made. Free up some space/);
  });

  test('a backup waits until every recipe has loaded', async () => {
    const { store, files } = await openSettings();
    act(() => store.set(isLibraryLoadedAtom, false));

    await pressControl(/^Back up,/);
    expect(files.writtenFiles).toEqual([]);
    act(() => store.set(isLibraryLoadedAtom, true));
    await finishAnimations();

    expect(files.writtenFiles).toMatchObject([{ state: 'shared' }]);
  });

  test('Cancel discards the partial file', async () => {
    const { services, files } = await openSettings({
      recipes: [buildRecipe({ photoName: 'photo.jpg' })],
    });
    const deferred = createDeferred();
    services.imageStore.readImage = () =>
      deferred.promise.then(() => strToU8('x'));
    await pressControl(/^Back up,/);

    await pressControl('Cancel backup');
    await deferred.resolveDeferred();

    expect(files.writtenFiles).toMatchObject([{ state: 'discarded' }]);
    expectText('Backup cancelled');
  });

  test('"Back up first" shares a backup and deletes nothing', async () => {
    const { store, files } = await openSettings({ recipes: [buildRecipe()] });

    await pressControl('Delete all data');
    await pressControl('Back up first');

    expect(files.writtenFiles).toMatchObject([{ state: 'shared' }]);
    expect(store.get(recipesByIdAtom).size).toBe(1);
  });

  test('a deletion that was not written is not reported as done', async () => {
    const { services } = await openSettings({ recipes: [buildRecipe()] });
    services.storage.failsWrites = true;

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expectText("Your data isn't deleted yet.");
  });
});

describe('file import', () => {
  test('the preview names new recipes, duplicates and unreadable entries', async () => {
    const app = await openSettings();
    stageFile(app, buildArchive('Stew'));
    await chooseStagedFile();
    await pressControl('Add all');
    expectText(/marked Needs review/);

    stageFile(
      app,
      zipSync({
        'stew.paprikarecipe': buildPaprikaFile({ name: 'Stew' }),
        'pie.paprikarecipe': buildPaprikaFile({ name: 'Pie' }),
        'cake.json': strToU8('{"name": '),
      }),
    );
    await pressControl('Choose a file');

    expectText('1 recipe to add');
    expectText('Pie');
    expectText("You won't get a second copy of 1 recipe.");
    expectText('Stew');
    expectText('cake.json · damaged');
    expect(app.store.get(recipesByIdAtom).size).toBe(1);
  });

  test.each(['Cancel', 'Back'])(
    '%s on the preview closes the file and adds nothing',
    async name => {
      const app = await openSettings();
      const file = stageFile(app, buildArchive('Stew'));
      await chooseStagedFile();

      await pressControl(name);
      await advanceTime(1000);

      expect(file.close).toHaveBeenCalledTimes(1);
      expect(app.store.get(recipesByIdAtom).size).toBe(0);
    },
  );

  test('the duplicate check waits for the library and can be cancelled', async () => {
    const app = await openSettings();
    const file = stageFile(app, buildArchive('Stew'));
    act(() => app.store.set(isLibraryLoadedAtom, false));
    await chooseStagedFile();
    expectText('Reading your file');

    await pressControl('Cancel');

    expectText('Files that open here');
    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test.each(['Cancel', 'Back'])(
    '%s while adding stops and states what was added',
    async name => {
      const app = await openSettings();
      const deferred = createDeferred();
      app.services.imageStore.writeImage = () =>
        deferred.promise.then(() => 'photo.jpg');
      stageFile(app, buildPaprikaFile({ photo_data: 'cGl4ZWxz' }));
      await chooseStagedFile();
      await pressControl('Add all');

      await pressControl(name);
      await deferred.resolveDeferred();

      expectText('Nothing was added.');
      expect(app.store.get(recipesByIdAtom).size).toBe(0);
    },
  );

  test('a failed write is not reported as added', async () => {
    const app = await openSettings();
    stageFile(app, buildArchive('Stew'));
    await chooseStagedFile();
    app.services.storage.failsWrites = true;

    await pressControl('Add all');

    expectText("Couldn't save everything");
  });

  test.each([
    ['unrelated JSON', strToU8('{"a": 1}'), 'No recipes in this file'],
    ['a cut zip', buildArchive('Stew').slice(0, 60), 'This file is damaged'],
  ])('%s is refused', async (_name, bytes, expectedText) => {
    const app = await openSettings();
    const file = stageFile(app, bytes);

    await chooseStagedFile();

    expectText(expectedText);
    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test('an oversized file is refused with the limit', async () => {
    const app = await openSettings();
    stageFile(app, buildArchive('Stew')).size = MAX_ARCHIVE_BYTES + 1;

    await chooseStagedFile();

    expectText(/A file can hold 16 GB, 50,000 recipes/);
  });

  test('a picker failure is reported', async () => {
    const { services } = await openSettings();
    services.files.pickFile.mockRejectedValue(new Error('Copy failed'));

    await chooseStagedFile();

    expectText("Couldn't open this file");
  });
});
