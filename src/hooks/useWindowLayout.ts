import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Fold } from '../services/device';
import { hasRoomForTwoPanes, requiresStacking } from '../theme';
import { useServices } from './useServices';

const foldAtom = atom<Fold | null>(null);

/** Called once, at the root, to keep `useWindowLayout` informed of the fold. */
export function useFoldSubscription(): void {
  const { device } = useServices();
  const setFold = useSetAtom(foldAtom);
  useEffect(() => device.subscribeToFold(setFold), [device, setFold]);
}

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useServices().device.getFontScale();
  const fold = useAtomValue(foldAtom);
  return {
    width,
    height,
    fontScale,
    fold,
    isTwoPane: fold !== null || hasRoomForTwoPanes(width, height),
    isStacked: requiresStacking(width, fontScale),
  };
}
