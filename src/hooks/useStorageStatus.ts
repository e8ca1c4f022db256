import { useAtomValue, useSetAtom } from 'jotai';

import {
  corruptRowsAtom,
  dismissCorruptRowsAtom,
  hasSaveErrorAtom,
  loadStatusAtom,
  retryLoadAtom,
  retrySaveAtom,
} from '../store';

export function useLoadStatus() {
  return {
    loadStatus: useAtomValue(loadStatusAtom),
    retryLoad: useSetAtom(retryLoadAtom),
  };
}

export function useSaveError() {
  return {
    hasSaveError: useAtomValue(hasSaveErrorAtom),
    retrySave: useSetAtom(retrySaveAtom),
  };
}

export function useCorruptRows() {
  return {
    corruptRows: useAtomValue(corruptRowsAtom),
    dismissCorruptRows: useSetAtom(dismissCorruptRowsAtom),
  };
}
