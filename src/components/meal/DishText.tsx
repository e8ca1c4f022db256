import type { RecipeColor } from '../../domain/recipe/colors';
import { useTheme } from '../../theme';
import { AppText, type AppTextProps } from '../ui';

interface DishTextProps extends Omit<AppTextProps, 'color'> {
  color: RecipeColor;
}

/** Text in a dish's color. */
export function DishText({ color, style, ...textProps }: DishTextProps) {
  const colorStyle = { color: useTheme().getRecipeColor(color) };
  return (
    <AppText
      variant="detail"
      weight="semibold"
      {...textProps}
      style={[colorStyle, style]}
    />
  );
}
