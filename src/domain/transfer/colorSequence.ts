import {
  findLeastUsedColor,
  RECIPE_COLORS,
  type RecipeColor,
} from '../recipe/colors';

/** Equivalent to calling `findLeastUsedColor` after each addition, in constant time per color. */
export function createColorSequence(
  usedColors: readonly RecipeColor[],
): () => RecipeColor {
  const tieOrder: RecipeColor[] = [];
  while (tieOrder.length < RECIPE_COLORS.length) {
    tieOrder.push(findLeastUsedColor(tieOrder));
  }
  const usages = tieOrder.map(color => ({
    color,
    count: usedColors.filter(usedColor => usedColor === color).length,
  }));
  return () => {
    const leastUsed = usages.reduce((least, usage) =>
      usage.count < least.count ? usage : least,
    );
    leastUsed.count += 1;
    return leastUsed.color;
  };
}
