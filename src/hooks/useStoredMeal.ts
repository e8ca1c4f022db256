import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import type { Meal } from '../domain/schedule';
import { mealsByIdAtom } from '../store';

export function useStoredMeal(mealId: string): Meal | undefined {
  return useAtomValue(
    useMemo(() => atom(get => get(mealsByIdAtom).get(mealId)), [mealId]),
  );
}
