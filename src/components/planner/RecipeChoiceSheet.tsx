import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { MAX_DISH_COUNTS } from '../../domain/limits';
import { needsReview } from '../../domain/recipe/needsReview';
import type { Recipe } from '../../domain/recipe/types';
import { addDish, removeDish } from '../../domain/schedule';
import { describeAddDishError, type Planner } from '../../hooks/usePlanner';
import { useRecipeLibrary } from '../../hooks/useRecipeLibrary';
import { useSheet } from '../../hooks/useSheet';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Banner } from '../feedback';
import { AppButton, CheckMark, SearchField } from '../forms';
import { Sheet } from '../modals';
import { DishPicture } from '../recipe/DishPicture';
import { EmptyLibrary } from '../recipe/EmptyLibrary';
import { NoMatches } from '../recipe/NoMatches';
import { getRecipeFacts } from '../recipe/recipeFacts';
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
  const { isLoaded, isEmpty, query, setQuery, matches } = useRecipeLibrary();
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

  if (isEmpty) {
    return (
      <Sheet controller={sheet} title="Pick recipes" holdsList>
        <EmptyLibrary onSelect={sheet.close} />
      </Sheet>
    );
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
          <AppButton label="Done" onPress={sheet.close} />
        </>
      }>
      {!isCramped && (
        <SearchField
          label="Search recipes"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlashList
        data={matches}
        keyExtractor={recipe => recipe.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoMatches isLoaded={isLoaded} />}
        renderItem={({ item }) => (
          <ListRow
            role="checkbox"
            aria-checked={isInMeal(item)}
            title={item.title}
            description={describeRecipe(item)}
            leading={<DishPicture dish={item} />}
            trailing={<CheckMark isChecked={isInMeal(item)} />}
            onPress={() => toggleRecipe(item)}
          />
        )}
      />
    </Sheet>
  );
}
