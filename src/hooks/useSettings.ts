import { useAtomValue, useSetAtom, useStore } from 'jotai';

import {
  deleteAllDataAtom,
  hasSaveErrorAtom,
  settingsAtom,
  updateSettingsAtom,
} from '../store';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export function useSettings() {
  const store = useStore();
  const showToast = useShowToast();
  return {
    settings: useAtomValue(settingsAtom),
    updateSettings: useSetAtom(updateSettingsAtom),
    appVersion: useServices().device.appVersion,
    async deleteAllData() {
      await store.set(deleteAllDataAtom);
      showToast(
        store.get(hasSaveErrorAtom)
          ? { tone: 'warning', message: "Your data isn't deleted yet." }
          : { message: 'All data deleted' },
      );
    },
  };
}
