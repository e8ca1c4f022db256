import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from './useWindowLayout';

const MIN_WIDTH = 360;
const WIDTH_FRACTION = 0.42;

/** The width of the left pane, which ends at the fold if there is one. Undefined with one pane. */
export function usePrimaryPaneWidth(): number | undefined {
  const insets = useSafeAreaInsets();
  const { isTwoPane, fold, width } = useWindowLayout();
  if (fold) {
    return fold.left - insets.left;
  }
  return isTwoPane ? Math.max(MIN_WIDTH, width * WIDTH_FRACTION) : undefined;
}
