import { CommonActions, type NavigationAction } from '@react-navigation/native';

import { RingingAlarms } from '../components/cooking/RingingAlarms';
import {
  ADVANCE_PREP_STEP_ID,
  getStepsInDisplayOrder,
  type MealEntry,
  type StepReference,
} from '../domain/cooking';
import { useOpenStepRequest } from '../hooks/useOpenStepRequest';
import { useStepAnnouncements } from '../hooks/useStepAnnouncements';
import type { RootRoutes } from './routes';

interface AlarmLayerProps {
  /** The focused route of the root stack. */
  route?: { name: string; params?: object };
  navigation: { dispatch(action: NavigationAction): void };
}

/** By route, how many of its meal's timers are in view without scrolling. */
const VISIBLE_TIMER_COUNTS: Record<string, number> = {
  Cooking: 2,
  FullScreenTimer: Infinity,
};

/** Handles alarms above every screen: displays them, announces them and opens their step. */
export function AlarmLayer({ route, navigation }: AlarmLayerProps) {
  function openStep(step: StepReference) {
    navigation.dispatch(
      step.stepId === ADVANCE_PREP_STEP_ID
        ? CommonActions.navigate(
            'MealPlanner',
            { mealId: step.mealId },
            { pop: true },
          )
        : CommonActions.navigate('Cooking', step, { pop: true }),
    );
  }

  useStepAnnouncements();
  useOpenStepRequest(openStep);

  function isDisplayed({ meal, step }: MealEntry): boolean {
    const visibleCount = VISIBLE_TIMER_COUNTS[route?.name ?? ''] ?? 0;
    return (
      (route?.params as RootRoutes['Cooking'] | undefined)?.mealId ===
        meal.id &&
      getStepsInDisplayOrder(meal).findIndex(entry => entry.step === step) <
        visibleCount
    );
  }

  return <RingingAlarms isExcluded={isDisplayed} onOpen={openStep} />;
}
