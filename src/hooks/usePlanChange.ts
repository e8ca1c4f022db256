import { useMemo } from 'react';

import { previewAction, type CookingAction } from '../domain/cooking';
import type { Meal } from '../domain/schedule';
import { useCookingActions } from './useCookingActions';
import { useStatusTime } from './useTime';
import { useShowToast } from './useToast';

/** `action` must keep its identity between renders, because a preview can be expensive. */
export function usePlanChange(meal: Meal, action: CookingAction) {
  const now = useStatusTime();
  const showToast = useShowToast();
  const { dispatchAction, createUndoHandler } = useCookingActions(meal.id);
  return {
    preview: useMemo(
      () => previewAction(meal, action, now),
      [meal, action, now],
    ),
    applyChange() {
      dispatchAction(action);
      showToast({
        message: 'Plan updated',
        action: { label: 'Undo', onPress: createUndoHandler() },
      });
    },
  };
}
