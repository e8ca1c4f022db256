import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

// Only a named database writes `setMany` in one transaction; the default export is the legacy store.
export const storage: KeyValueStorage = createAsyncStorage('suppertide');
