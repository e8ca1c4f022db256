import { startOfDay } from 'date-fns/startOfDay';
import { atom, useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { getWeek, groupMealsByDay } from '../domain/calendar';
import type { Meal } from '../domain/schedule';
import type { Timestamp } from '../domain/time';
import {
  createId,
  isLibraryLoadedAtom,
  mealsByIdAtom,
  recipesByIdAtom,
  statusTimeAtom,
} from '../store';
import { useStackNavigation } from './useStackNavigation';
import { useValueWhileFocused } from './useValueWhileFocused';

const todayAtom = atom(get => startOfDay(get(statusTimeAtom)).getTime());

const hasNoRecipesAtom = atom(
  get => get(isLibraryLoadedAtom) && get(recipesByIdAtom).size === 0,
);

export function useTonight() {
  const navigation = useStackNavigation();
  const meals = useValueWhileFocused(mealsByIdAtom);
  const today = useAtomValue(todayAtom);
  const [chosenDay, selectDay] = useState<Timestamp>(today);
  // The chosen day leaves the strip when the app stays open past midnight.
  const selectedDay = Math.max(chosenDay, today);
  const week = useMemo(
    () => getWeek([...meals.values()], today),
    [meals, today],
  );
  const groups = useMemo(
    () => groupMealsByDay([...meals.values()], selectedDay, today),
    [meals, selectedDay, today],
  );
  return {
    ...groups,
    today,
    week,
    selectedDay,
    selectDay,
    hasNoRecipes: useAtomValue(hasNoRecipesAtom),
    planDinner: () =>
      navigation.navigate('MealPlanner', {
        mealId: createId(),
        day: selectedDay,
      }),
    openMeal: ({ id, state }: Meal) =>
      navigation.navigate(state === 'cooking' ? 'Cooking' : 'MealPlanner', {
        mealId: id,
      }),
  };
}

export type Tonight = ReturnType<typeof useTonight>;
