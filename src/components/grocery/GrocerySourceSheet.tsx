import { FlashList } from '@shopify/flash-list';

import { formatCount } from '../../domain/format';
import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule';
import { useRecipeLibrary } from '../../hooks/useRecipeLibrary';
import { useSheet } from '../../hooks/useSheet';
import { useUpcomingMeals } from '../../hooks/useUpcomingMeals';
import { SearchField } from '../forms';
import { Column, SectionTitle } from '../layout';
import { MealRow } from '../meal/MealRow';
import { Sheet } from '../modals';
import { DishPicture } from '../recipe/DishPicture';
import { EmptyLibrary } from '../recipe/EmptyLibrary';
import { NoMatches } from '../recipe/NoMatches';
import { ListRow } from '../ui';

interface GrocerySourceSheetProps {
  /** Both run after the sheet has closed. */
  onSelectRecipe: (recipe: Recipe) => void;
  onSelectMeal: (meal: Meal) => void;
  onClose: () => void;
}

export function GrocerySourceSheet({
  onSelectRecipe,
  onSelectMeal,
  onClose,
}: GrocerySourceSheetProps) {
  const sheet = useSheet(onClose);
  const { isLoaded, isEmpty, query, setQuery, matches } = useRecipeLibrary();
  const meals = useUpcomingMeals().filter(meal => meal.dishes.length > 0);

  const mealSection = query === '' && meals.length > 0 && (
    <Column>
      <SectionTitle title="Planned meals" />
      <Column gap="none">
        {meals.map(meal => (
          <MealRow
            key={meal.id}
            meal={meal}
            onPress={() => sheet.close(() => onSelectMeal(meal))}
          />
        ))}
      </Column>
      <SectionTitle title="Recipes" />
    </Column>
  );

  return (
    <Sheet controller={sheet} title="Add to your list" holdsList>
      {isEmpty ? (
        <EmptyLibrary onSelect={sheet.close} />
      ) : (
        <>
          <SearchField
            label="Search recipes"
            value={query}
            onChangeText={setQuery}
          />
          <FlashList
            data={matches}
            keyExtractor={recipe => recipe.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={mealSection || null}
            ListEmptyComponent={<NoMatches isLoaded={isLoaded} />}
            renderItem={({ item }) => (
              <ListRow
                title={item.title}
                description={formatCount(item.ingredients.length, 'ingredient')}
                leading={<DishPicture dish={item} />}
                onPress={() => sheet.close(() => onSelectRecipe(item))}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}
