import { useStoredRecipe } from '../../hooks/useRecipeLibrary';
import { IllustratedMessage } from '../feedback';
import { Footer } from '../layout';
import { RecipeActions } from './RecipeActions';
import { RecipeBody } from './RecipeBody';
import { RecipeHeroLayout } from './RecipeHeroLayout';
import { RecipeToolbar } from './RecipeToolbar';

interface RecipePaneProps {
  recipeId?: string;
}

/** The right pane of the Recipes tab. */
export function RecipePane({ recipeId }: RecipePaneProps) {
  const recipe = useStoredRecipe(recipeId);
  if (!recipe) {
    return (
      <IllustratedMessage
        artwork="dinner"
        title="Your recipe opens here"
        message="Choose one from the list, or add a new one."
      />
    );
  }
  return (
    <>
      <RecipeHeroLayout
        key={recipe.id}
        recipe={recipe}
        topInset={0}
        toolbar={<RecipeToolbar recipe={recipe} />}>
        <RecipeBody recipe={recipe} />
      </RecipeHeroLayout>
      <Footer>
        <RecipeActions recipe={recipe} />
      </Footer>
    </>
  );
}
