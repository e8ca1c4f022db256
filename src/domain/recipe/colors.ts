/** The stored value of each swatch. The theme maps it to a light or dark shade. */
export const RECIPE_COLORS = [
  '#C23B35',
  '#C2410C',
  '#A16207',
  '#15803D',
  '#0F766E',
  '#1D4ED8',
  '#7C3AED',
  '#BE185D',
] as const;

export type RecipeColor = (typeof RECIPE_COLORS)[number];

/** Ties are broken in this order, so that consecutive recipes get distant hues. */
const ASSIGNMENT_ORDER = [0, 3, 2, 5, 6, 4, 1, 7] as const;

export function findLeastUsedColor(
  usedColors: readonly RecipeColor[],
): RecipeColor {
  const countUses = (color: RecipeColor) =>
    usedColors.filter(usedColor => usedColor === color).length;
  return ASSIGNMENT_ORDER.map(index => RECIPE_COLORS[index]).reduce(
    (leastUsed, color) =>
      countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
