import { useAtomValue } from 'jotai';

import { getServeTime, isMealInPlanning, type Meal } from '../domain/schedule';
import { mealsByIdAtom } from '../store';
import { useStatusTime } from './useTime';

/** The meals in planning whose serve time is in the future, earliest first. */
export function useUpcomingMeals(): Meal[] {
  const now = useStatusTime();
  return [...useAtomValue(mealsByIdAtom).values()]
    .filter(meal => isMealInPlanning(meal) && getServeTime(meal) > now)
    .sort((left, right) => getServeTime(left) - getServeTime(right));
}
