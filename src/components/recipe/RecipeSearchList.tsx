import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Recipe } from '../../domain/recipe/types';
import { useRecipeLibrary } from '../../hooks/useRecipeLibrary';
import type { SheetController } from '../../hooks/useSheet';
import { SearchField } from '../forms';
import { EmptyLibrary } from './EmptyLibrary';
import { NoMatches } from './NoMatches';

interface RecipeSearchListProps {
  /** The enclosing sheet, which closes before an import opens. */
  sheet: SheetController;
  /** Above the recipes while there is no query. */
  header?: ReactElement | null;
  hidesSearch?: boolean;
  renderRecipe: (recipe: Recipe) => ReactElement;
}

/** The content of a sheet that picks from the library. */
export function RecipeSearchList({
  sheet,
  header,
  hidesSearch,
  renderRecipe,
}: RecipeSearchListProps) {
  const { isLoaded, isEmpty, query, setQuery, matches } = useRecipeLibrary();
  if (isEmpty) {
    return <EmptyLibrary onSelect={sheet.close} />;
  }
  return (
    <>
      {!hidesSearch && (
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
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={<NoMatches isLoaded={isLoaded} />}
        renderItem={({ item }) => renderRecipe(item)}
      />
    </>
  );
}
