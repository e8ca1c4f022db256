import legacyStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('rows go to the named database, not to the legacy store', async () => {
  await storage.setMany({ first: '1', second: '2' });
  await storage.removeMany(['first']);

  expect(
    await createAsyncStorage('suppertide').getMany(['first', 'second']),
  ).toEqual({ first: null, second: '2' });
  expect(await legacyStorage.getAllKeys()).toEqual([]);
});
