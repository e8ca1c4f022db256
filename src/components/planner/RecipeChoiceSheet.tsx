import { useState } from 'react';

import { MAX_DISH_COUNTS } from '../../domain/limits';
import { needsReview } from '../../domain/recipe/needsReview';
import type { Recipe } from '../../domain/recipe/types';
import { addDish, removeDish } from '../../domain/schedule';
import { describeAddDishError, type Planner } from '../../hooks/usePlanner';
import { useSheet } from '../../hooks/useSheet';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Banner } from '../feedback';
import { AppButton, CheckMark } from '../forms';
import { Sheet } from '../modals';
import { DishPicture } from '../recipe/DishPicture';
import { getRecipeFacts } from '../recipe/recipeFacts';
import { RecipeSearchList } from '../recipe/RecipeSearchList';
import { ListRow } from '../ui';

interface RecipeChoiceSheetProps {
  planner: Planner;
  onClose: () => void;
}

function describeRecipe(recipe: Recipe): string {
  const facts = getRecipeFacts(recipe).map(fact => fact.text);
  return (needsReview(recipe) ? [...facts, 'Needs review'] : facts).join(' · ');
}

export function RecipeChoiceSheet({
  planner: { meal, saveMeal, changeMode },
  onClose,
}: RecipeChoiceSheetProps) {
  const sheet = useSheet(onClose);
  const [error, setError] = useState<string | null>(null);
  // With large text, the message would otherwise leave no room for the list.
  const isCramped = useWindowLayout().isStacked && error !== null;
  const isInMeal = ({ id }: Recipe) =>
    meal.dishes.some(dish => dish.recipeId === id);

  function toggleRecipe(recipe: Recipe) {
    const result = isInMeal(recipe)
      ? removeDish(meal, recipe.id)
      : addDish(meal, recipe);
    if (typeof result === 'string') {
      setError(describeAddDishError(result, meal));
    } else {
      setError(null);
      saveMeal(result);
    }
  }

  function switchToHoliday() {
    setError(null);
    changeMode('holiday');
  }

  return (
    <Sheet
      controller={sheet}
      title={`Pick recipes · ${meal.dishes.length} of ${
        MAX_DISH_COUNTS[meal.mode]
      }`}
      holdsList
      footer={
        <>
          {error && (
            <Banner
              isAlert
              icon="alert-outline"
              message={error}
              action={
                meal.mode === 'dinner' && !isCramped
                  ? { label: 'Switch', onPress: switchToHoliday }
                  : undefined
              }
            />
          )}
          <AppButton
            variant={meal.dishes.length > 0 ? 'primary' : 'outline'}
            label="Done"
            onPress={sheet.close}
          />
        </>
      }>
      <RecipeSearchList
        sheet={sheet}
        hidesSearch={isCramped}
        renderRecipe={recipe => (
          <ListRow
            role="checkbox"
            aria-checked={isInMeal(recipe)}
            title={recipe.title}
            description={describeRecipe(recipe)}
            leading={<DishPicture dish={recipe} />}
            trailing={<CheckMark isChecked={isInMeal(recipe)} />}
            onPress={() => toggleRecipe(recipe)}
          />
        )}
      />
    </Sheet>
  );
}
