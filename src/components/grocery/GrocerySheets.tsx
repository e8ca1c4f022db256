import { useAddToGroceryList } from '../../hooks/useAddToGroceryList';
import { EditItemSheet } from './EditItemSheet';
import { GroceryServingsSheet } from './GroceryServingsSheet';
import type { GrocerySheet } from './grocerySheet';
import { GrocerySourceSheet } from './GrocerySourceSheet';
import { ReplaceItemsSheet } from './ReplaceItemsSheet';

interface GrocerySheetsProps {
  sheet: GrocerySheet | null;
  onChangeSheet: (sheet: GrocerySheet | null) => void;
}

export function GrocerySheets({ sheet, onChangeSheet }: GrocerySheetsProps) {
  const { addRecipe, addMeal, replaceQuestion } = useAddToGroceryList({
    isListVisible: true,
  });
  const closeSheet = () => onChangeSheet(null);

  switch (sheet?.name) {
    case 'sources':
      return (
        <GrocerySourceSheet
          onSelectRecipe={recipe =>
            recipe.listedServings === null
              ? addRecipe(recipe, null)
              : onChangeSheet({ name: 'servings', recipe })
          }
          onSelectMeal={addMeal}
          onClose={closeSheet}
        />
      );
    case 'servings':
      return (
        <GroceryServingsSheet
          recipe={sheet.recipe}
          onAdd={servings => addRecipe(sheet.recipe, servings)}
          onClose={closeSheet}
        />
      );
    case 'edit':
      return <EditItemSheet row={sheet.row} onClose={closeSheet} />;
    default:
      return replaceQuestion && <ReplaceItemsSheet {...replaceQuestion} />;
  }
}
