import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useStore, type Atom } from 'jotai';
import { useMemo } from 'react';

/** Holds the last value while the screen is covered, so that a tap on the screen above does not re-render it. */
export function useValueWhileFocused<Value>(
  sourceAtom: Atom<Value>,
): Awaited<Value> {
  const store = useStore();
  const isFocused = useIsFocused();
  const displayedAtom = useMemo(
    () => (isFocused ? sourceAtom : atom(store.get(sourceAtom))),
    [isFocused, sourceAtom, store],
  );
  return useAtomValue(displayedAtom);
}
