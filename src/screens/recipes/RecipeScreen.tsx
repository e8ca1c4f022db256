import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout';
import { RecipeActions } from '../../components/recipe/RecipeActions';
import { RecipeBody } from '../../components/recipe/RecipeBody';
import { RecipeHeroLayout } from '../../components/recipe/RecipeHeroLayout';
import { RecipeToolbar } from '../../components/recipe/RecipeToolbar';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useStoredRecipe } from '../../hooks/useRecipeLibrary';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { RootScreenProps } from '../../navigation/routes';

export function RecipeScreen({ route, navigation }: RootScreenProps<'Recipe'>) {
  const { recipeId } = route.params;
  const recipe = useStoredRecipe(recipeId);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isTwoPane } = useWindowLayout();

  useLeaveWhen(!recipe);

  // With two panes the recipe belongs beside the list, unless that would close a screen below.
  useEffect(() => {
    if (isTwoPane && isFocused && navigation.getState().index === 1) {
      navigation.popTo('Tabs', { screen: 'Recipes', params: { recipeId } });
    }
  }, [isTwoPane, isFocused, navigation, recipeId]);

  if (!recipe) {
    return null;
  }
  return (
    <Screen
      scrolls={false}
      extendsUnderStatusBar
      footer={<RecipeActions recipe={recipe} />}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <RecipeHeroLayout
        recipe={recipe}
        topInset={insets.top}
        toolbar={<RecipeToolbar recipe={recipe} onBack={navigation.goBack} />}>
        <RecipeBody recipe={recipe} />
      </RecipeHeroLayout>
    </Screen>
  );
}
