import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { Screen, SplitView } from '../../components/layout';
import { RecipeLibrary } from '../../components/recipe/RecipeLibrary';
import { RecipePane } from '../../components/recipe/RecipePane';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { TabRoutes } from '../../navigation/routes';

export function RecipesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Recipes'>) {
  const { navigate } = useStackNavigation();
  const { isTwoPane } = useWindowLayout();
  const isFocused = useIsFocused();
  const selectedRecipeId = route.params?.recipeId;

  const openRecipe = useCallback(
    (recipeId: string) => {
      navigation.setParams({ recipeId: isTwoPane ? recipeId : undefined });
      if (!isTwoPane) {
        navigate('Recipe', { recipeId });
      }
    },
    [isTwoPane, navigation, navigate],
  );

  // Folding the phone moves the recipe in the right pane to its own screen.
  useEffect(() => {
    if (selectedRecipeId && isFocused && !isTwoPane) {
      openRecipe(selectedRecipeId);
    }
  }, [selectedRecipeId, isFocused, isTwoPane, openRecipe]);

  return (
    <Screen scrolls={false} isSplit hasTabBar>
      <SplitView
        primary={
          <RecipeLibrary
            selectedRecipeId={selectedRecipeId}
            onOpen={openRecipe}
          />
        }
        secondary={<RecipePane recipeId={selectedRecipeId} />}
      />
    </Screen>
  );
}
