import { atom, useAtomValue } from 'jotai';
import { useColorScheme } from 'react-native';

import { settingsAtom } from '../store';
import type { ColorScheme } from '../theme';

const themePreferenceAtom = atom(get => get(settingsAtom).theme);

export function useAppColorScheme(): ColorScheme {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemScheme : preference;
}
