import type { GrocerySection } from '../../domain/grocery';
import { useGroceryActions } from '../../hooks/useGroceryActions';
import { IconButton } from '../forms';

interface RemoveRecipeButtonProps {
  section: GrocerySection;
}

export function RemoveRecipeButton({ section }: RemoveRecipeButtonProps) {
  const { removeRecipe } = useGroceryActions();
  return (
    <IconButton
      icon="trash-can-outline"
      color="secondaryText"
      accessibilityLabel={`Remove ${section.title} from the list`}
      onPress={() => removeRecipe(section)}
    />
  );
}
