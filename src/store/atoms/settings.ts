import { atom } from 'jotai/vanilla';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { SINGLETON_ID } from '../persistence/tables';
import { TABLE_ATOMS } from './tables';

export const settingsAtom = atom(
  get => get(TABLE_ATOMS.settings).get(SINGLETON_ID) ?? DEFAULT_SETTINGS,
);
