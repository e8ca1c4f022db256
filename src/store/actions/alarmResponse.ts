import { atom } from 'jotai/vanilla';

import { ADVANCE_PREP_STEP_ID } from '../../domain/cooking';
import type { CookingAction } from '../../domain/cooking/types';
import type { AlarmResponse } from '../../services/alarms';
import { openStepRequestAtom } from '../atoms/alarms';
import { mealsByIdAtom } from '../atoms/meals';
import { runtimeAtom } from '../atoms/runtime';
import { isHydratedAtom, loadStatusAtom } from '../atoms/status';
import { syncAlarms } from '../effects/alarms';
import type { AppStore } from '../types';
import { waitForAtom } from '../waitForAtom';
import { dispatchCookingActionAtom } from './cooking';
import { retryLoadAtom } from './faults';

const isHydrationSettledAtom = atom(
  get => get(isHydratedAtom) || get(loadStatusAtom) !== 'loading',
);

const applyAlarmResponseAtom = atom(
  null,
  (get, set, { action, at, mealId, stepId }: AlarmResponse) => {
    const meal = get(mealsByIdAtom).get(mealId);
    const step = meal?.steps.find(({ id }) => id === stepId);
    const hasTarget = stepId === ADVANCE_PREP_STEP_ID ? meal : step;
    if (hasTarget && action === 'open') {
      set(openStepRequestAtom, { mealId, stepId });
    } else if (step?.endsAt === at) {
      const cookingAction: CookingAction =
        action === 'addMinute'
          ? { type: 'addTime', stepId, durationSec: 60 }
          : { type: 'dismissAlarm', stepId };
      set(dispatchCookingActionAtom, { mealId, action: cookingAction });
    }
  },
);

/** Resolves once the system may suspend the app. It does not wait for the recipe library. */
export async function handleAlarmResponse(
  store: AppStore,
  response: AlarmResponse,
): Promise<void> {
  store.set(retryLoadAtom);
  await waitForAtom(store, isHydrationSettledAtom);
  store.set(applyAlarmResponseAtom, response);
  await Promise.all([
    store.get(runtimeAtom).writeQueue.flushRows(),
    syncAlarms(store),
  ]);
}
