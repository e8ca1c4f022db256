import { atom } from 'jotai/vanilla';

import type { Settings } from '../../domain/settings';
import { settingsAtom } from '../atoms/settings';
import { commitChangesAtom } from '../persistence/commit';
import { putRow, SINGLETON_ID } from '../persistence/tables';

export const updateSettingsAtom = atom(
  null,
  (get, set, update: Partial<Settings>) => {
    const settings = { ...get(settingsAtom), ...update };
    set(commitChangesAtom, [putRow('settings', SINGLETON_ID, settings)]);
  },
);
