import { formatCount } from '../../domain/format';
import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule';
import { useSheet } from '../../hooks/useSheet';
import { useUpcomingMeals } from '../../hooks/useUpcomingMeals';
import { Column, SectionTitle } from '../layout';
import { MealRow } from '../meal/MealRow';
import { Sheet } from '../modals';
import { DishPicture } from '../recipe/DishPicture';
import { RecipeSearchList } from '../recipe/RecipeSearchList';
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
  const meals = useUpcomingMeals().filter(meal => meal.dishes.length > 0);

  const mealSection = meals.length > 0 && (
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
      <RecipeSearchList
        sheet={sheet}
        header={mealSection || null}
        renderRecipe={recipe => (
          <ListRow
            title={recipe.title}
            description={formatCount(recipe.ingredients.length, 'ingredient')}
            leading={<DishPicture dish={recipe} />}
            onPress={() => sheet.close(() => onSelectRecipe(recipe))}
          />
        )}
      />
    </Sheet>
  );
}
