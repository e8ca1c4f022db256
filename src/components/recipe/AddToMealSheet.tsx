import { useState } from 'react';

import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule';
import { useAddToMeal } from '../../hooks/useAddToMeal';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSheet } from '../../hooks/useSheet';
import { useUpcomingMeals } from '../../hooks/useUpcomingMeals';
import { Banner } from '../feedback';
import { Column } from '../layout';
import { MealRow } from '../meal/MealRow';
import { Sheet } from '../modals';
import { ListRow } from '../ui';

interface AddToMealSheetProps {
  recipe: Recipe;
  servings: number | null;
  onClose: () => void;
}

export function AddToMealSheet({
  recipe,
  servings,
  onClose,
}: AddToMealSheetProps) {
  const sheet = useSheet(onClose);
  const { navigate } = useStackNavigation();
  const upcomingMeals = useUpcomingMeals();
  const { createNewMeal, addToMeal } = useAddToMeal(recipe, servings);
  const [error, setError] = useState<string | null>(null);

  function selectMeal(meal: Meal) {
    const message = addToMeal(meal);
    setError(message);
    if (message === null) {
      sheet.close(() =>
        navigate('MealPlanner', { mealId: meal.id }, { pop: true }),
      );
    }
  }

  return (
    <Sheet
      controller={sheet}
      title="Add to meal"
      footer={error && <Banner isAlert icon="alert-outline" message={error} />}>
      <Column gap="none">
        <ListRow
          icon="plus"
          title="New dinner"
          onPress={() => selectMeal(createNewMeal())}
        />
        {upcomingMeals.map(meal => (
          <MealRow key={meal.id} meal={meal} onPress={() => selectMeal(meal)} />
        ))}
      </Column>
    </Sheet>
  );
}
