import type { Meal } from '../domain/schedule';
import { useCookingActions } from './useCookingActions';
import { useStackNavigation } from './useStackNavigation';

export function useStartCooking(meal: Meal) {
  const navigation = useStackNavigation();
  const { dispatchAction } = useCookingActions(meal.id);

  function startCooking() {
    if (meal.state === 'scheduled') {
      dispatchAction({ type: 'startCooking' });
      navigation.replace('Cooking', { mealId: meal.id });
    }
  }

  return {
    startCooking,
    /** Moves the serve time so that the first step starts now. A draft is moved but not started. */
    startLate() {
      dispatchAction({ type: 'serveAtEarliestTime' });
      startCooking();
    },
  };
}
