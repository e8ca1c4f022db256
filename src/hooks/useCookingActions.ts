import { atom, useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';

import type { CookingAction } from '../domain/cooking';
import { cancelMeal } from '../domain/schedule';
import {
  dispatchCookingActionAtom,
  mealsByIdAtom,
  saveMealAtom,
  undoableActionsAtom,
  undoCookingActionAtom,
} from '../store';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export function useCookingActions(mealId: string) {
  const store = useStore();
  const { device } = useServices();
  const showToast = useShowToast();
  const getMeal = () => store.get(mealsByIdAtom).get(mealId);
  const commitAction = (action: CookingAction) =>
    store.set(dispatchCookingActionAtom, { mealId, action });
  const getUndoableAction = () => store.get(undoableActionsAtom).get(mealId);
  const undoAction = () => store.set(undoCookingActionAtom, mealId);

  function dispatchAction(action: CookingAction) {
    // A reminder opens Cooking for a meal that has not been started.
    const changesSteps =
      'stepId' in action ||
      action.type === 'skipDish' ||
      action.type === 'finishMeal';
    if (changesSteps && getMeal()?.state === 'scheduled') {
      commitAction({ type: 'startCooking' });
    }
    commitAction(action);
    device.playHaptic(action.type === 'completeStep' ? 'success' : 'selection');
  }

  return {
    dispatchAction,
    addMinute: (stepId: string) =>
      dispatchAction({ type: 'addTime', stepId, durationSec: 60 }),
    undoAction,
    /** Undoes the latest action, unless another one has followed it by the time of the call. */
    createUndoHandler() {
      const action = getUndoableAction();
      return () => getUndoableAction() === action && undoAction();
    },
    cancelMeal() {
      const meal = getMeal();
      if (meal) {
        store.set(saveMealAtom, cancelMeal(meal));
        showToast({
          message: 'Meal cancelled',
          action: {
            label: 'Undo',
            onPress: () => store.set(saveMealAtom, meal),
          },
        });
      }
    },
  };
}

/** The action that Undo would revert. */
export function useUndoableAction(mealId: string): CookingAction | undefined {
  return useAtomValue(
    useMemo(() => atom(get => get(undoableActionsAtom).get(mealId)), [mealId]),
  );
}
