import { formatList } from '../../domain/format';
import type { Recipe } from '../../domain/recipe/types';
import { useRecipeDeletion } from '../../hooks/useRecipeActions';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ConfirmSheet } from '../modals';

interface DeleteRecipeSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function DeleteRecipeSheet({ recipe, onClose }: DeleteRecipeSheetProps) {
  const { navigate } = useStackNavigation();
  const { cookingMeal, plannedMeals, deleteRecipe } = useRecipeDeletion(recipe);
  if (cookingMeal) {
    return (
      <ConfirmSheet
        title="This recipe is cooking"
        message={`You can delete ${recipe.title} once ${cookingMeal.title} is finished.`}
        confirmLabel="Open Cooking"
        onConfirm={() => navigate('Cooking', { mealId: cookingMeal.id })}
        onClose={onClose}
      />
    );
  }
  const mealTitles = formatList(plannedMeals.map(meal => meal.title));
  return (
    <ConfirmSheet
      title="Delete this recipe?"
      message={
        mealTitles
          ? `${recipe.title} is planned for ${mealTitles}. It will be removed from there too.`
          : `${recipe.title} will be removed from your recipes.`
      }
      confirmLabel="Delete"
      onConfirm={deleteRecipe}
      onClose={onClose}
    />
  );
}
