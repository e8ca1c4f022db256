import { CommonActions, type NavigationAction } from '@react-navigation/native';

import { RingingAlarms } from '../components/cooking/RingingAlarms';
import { ADVANCE_PREP_STEP_ID, type StepReference } from '../domain/cooking';
import { useOpenStepRequest } from '../hooks/useOpenStepRequest';
import { useStepAnnouncements } from '../hooks/useStepAnnouncements';
import type { RootRoutes } from './routes';

interface AlarmLayerProps {
  /** The focused route of the root stack. */
  route?: { name: string; params?: object };
  navigation: { dispatch(action: NavigationAction): void };
}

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

  const displaysTimers =
    route?.name === 'Cooking' || route?.name === 'FullScreenTimer';
  const displayedMealId = displaysTimers
    ? (route.params as RootRoutes['Cooking']).mealId
    : undefined;
  return <RingingAlarms excludedMealId={displayedMealId} onOpen={openStep} />;
}
