import { StyleSheet } from 'react-native';

import { useListedRecipes } from '../../hooks/useGroceryList';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../theme';
import { PaneList, Row, SectionTitle } from '../layout';
import { DishPicture } from '../recipe/DishPicture';
import { AppText, IconCircle, ListRow } from '../ui';
import { formatRemainingCount } from './remainingText';
import { RemoveRecipeButton } from './RemoveRecipeButton';

/** The left pane: each recipe that has items on the list. */
export function ListedRecipes() {
  const listedRecipes = useListedRecipes();
  const { navigate } = useStackNavigation();
  return (
    <PaneList
      data={listedRecipes}
      keyExtractor={({ section }) => section.key}
      ListHeaderComponent={<SectionTitle title="Recipes on your list" />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <AppText color="secondaryText">
          The recipes you shop for appear here.
        </AppText>
      }
      renderItem={({ item: { section, recipe } }) => (
        <Row gap="none">
          <ListRow
            title={section.title}
            description={formatRemainingCount(section.rows)}
            leading={
              recipe ? (
                <DishPicture dish={recipe} />
              ) : (
                <IconCircle name="basket-outline" tone="neutral" />
              )
            }
            trailing={null}
            disabled={!recipe}
            onPress={() =>
              recipe && navigate('Recipe', { recipeId: recipe.id })
            }
            style={styles.recipe}
          />
          <RemoveRecipeButton section={section} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  recipe: { flex: 1 },
});
