import { useCallback, useState } from 'react';

import type { Recipe } from '../../domain/recipe/types';
import { useRecipeLibrary } from '../../hooks/useRecipeLibrary';
import { AppButton, SearchField } from '../forms';
import { PaneHeader, PaneList } from '../layout';
import { TabHeader } from '../navigation';
import { AddRecipeSheet } from './AddRecipeSheet';
import { EmptyLibrary } from './EmptyLibrary';
import { NoMatches } from './NoMatches';
import { RecipeListItem } from './RecipeListItem';

interface RecipeLibraryProps {
  selectedRecipeId?: string;
  onOpen: (recipeId: string) => void;
}

export function RecipeLibrary({
  selectedRecipeId,
  onOpen,
}: RecipeLibraryProps) {
  const { isLoaded, isEmpty, query, setQuery, matches } = useRecipeLibrary();
  const [isAdding, setIsAdding] = useState(false);
  const renderRecipe = useCallback(
    ({ item }: { item: Recipe }) => (
      <RecipeListItem
        recipe={item}
        isSelected={item.id === selectedRecipeId}
        onOpen={onOpen}
      />
    ),
    [selectedRecipeId, onOpen],
  );
  return (
    <>
      <PaneHeader>
        <TabHeader title="Recipes">
          <AppButton
            label="Add"
            icon="plus"
            onPress={() => setIsAdding(true)}
          />
        </TabHeader>
        {!isEmpty && (
          <SearchField
            label="Search recipes"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </PaneHeader>
      {isEmpty ? (
        <EmptyLibrary />
      ) : (
        <PaneList
          data={matches}
          keyExtractor={recipe => recipe.id}
          renderItem={renderRecipe}
          ListEmptyComponent={<NoMatches isLoaded={isLoaded} />}
        />
      )}
      {isAdding && <AddRecipeSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
