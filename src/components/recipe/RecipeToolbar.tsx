import { useState } from 'react';

import type { Recipe } from '../../domain/recipe/types';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import { IconButton } from '../forms';
import { Column } from '../layout';
import { MenuSheet } from '../modals';
import { DeleteRecipeSheet } from './DeleteRecipeSheet';

interface RecipeToolbarProps {
  recipe: Recipe;
  /** Absent when the recipe is in the right pane. */
  onBack?: () => void;
}

export function RecipeToolbar({ recipe, onBack }: RecipeToolbarProps) {
  const { editRecipe, shareRecipe } = useRecipeActions(recipe);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {onBack && (
        <IconButton
          isOverImage
          icon="arrow-left"
          accessibilityLabel="Back"
          onPress={onBack}
        />
      )}
      <Column fills pointerEvents="none" />
      <IconButton
        isOverImage
        icon="pencil-outline"
        accessibilityLabel="Edit"
        onPress={editRecipe}
      />
      <IconButton
        isOverImage
        icon="dots-horizontal"
        accessibilityLabel="More"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={recipe.title}
          onClose={closeSheet}
          items={[
            {
              title: 'Share as text',
              icon: 'share-variant-outline',
              onSelect: shareRecipe,
            },
            {
              title: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onSelect: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteRecipeSheet recipe={recipe} onClose={closeSheet} />
      )}
    </>
  );
}
