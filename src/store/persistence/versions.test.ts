import { createFakeServices } from '../../../test/fakes/services';
import storeV1 from '../../../test/fixtures/store-v1.json';
import {
  getPersistedState,
  launchApp,
  setUpStoreTests,
  START_TIME,
} from '../../../test/storeHarness';
import { MINUTE_MS } from '../../domain/time';
import {
  corruptRowsAtom,
  loadStatusAtom,
  mealsByIdAtom,
  undoCookingActionAtom,
} from '..';

setUpStoreTests();

// The fixture stands for data on cooks' phones. If a test here fails, add a migration; do not edit the fixture.
function launchFromVersion1() {
  const services = createFakeServices();
  Object.entries(storeV1).forEach(([key, row]) =>
    services.storage.rows.set(key, JSON.stringify(row)),
  );
  return launchApp(services);
}

test('a version 1 store opens with all of its rows', async () => {
  const { store } = await launchFromVersion1();
  expect(store.get(loadStatusAtom)).toBe('ready');
  expect(store.get(corruptRowsAtom)).toEqual([]);
  expect(getPersistedState(store)).toMatchObject({
    recipes: { leeks: storeV1['recipe:leeks'], rice: storeV1['recipe:rice'] },
    meals: { tonight: storeV1['meal:tonight'], past: storeV1['meal:past'] },
    groceryItems: [{ text: '4 leeks' }, { text: 'Napkins', checked: true }],
    settings: { theme: 'dark', alarmSound: 'chime' },
    editorDraft: storeV1['editorDraft:current'],
    pasteText: 'Leek soup\n2 leeks',
  });
});

test('its running timer has an alarm', async () => {
  const { services } = await launchFromVersion1();
  expect([...services.scheduler.alarms.values()]).toContainEqual(
    expect.objectContaining({ kind: 'timer', at: START_TIME + 5 * MINUTE_MS }),
  );
});

test('its undo history applies', async () => {
  const { store } = await launchFromVersion1();
  for (let count = 0; count < 3; count++) {
    store.set(undoCookingActionAtom, 'tonight');
  }
  expect(store.get(mealsByIdAtom).get('tonight')).toMatchObject({
    state: 'scheduled',
    delayMin: 0,
    steps: Array(4).fill({ state: 'pending' }),
  });
});
