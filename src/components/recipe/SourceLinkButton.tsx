import type { Recipe } from '../../domain/recipe/types';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import { AppButton } from '../forms';

interface SourceLinkButtonProps {
  recipe: Recipe;
}

/** Renders nothing unless the recipe came from a web link. */
export function SourceLinkButton({ recipe }: SourceLinkButtonProps) {
  const { openSource } = useRecipeActions(recipe);
  return (
    openSource && (
      <AppButton
        variant="neutral"
        icon={recipe.isVideoSource ? 'play-circle-outline' : 'open-in-new'}
        label={recipe.isVideoSource ? 'Open video' : 'Open page'}
        onPress={openSource}
      />
    )
  );
}
