import type { Recipe, RecipeLine } from './types';

export function listImageNames(recipe: Recipe): string[] {
  const names = recipe.sourceImages.map(image => image.name);
  return [...new Set(recipe.photoName ? [recipe.photoName, ...names] : names)];
}

/** Removes each image that `newNames` lacks, and keeps source regions on the right image. */
export function renameImages(
  recipe: Recipe,
  newNames: ReadonlyMap<string, string>,
): Recipe {
  const keptImages = recipe.sourceImages.flatMap((image, oldIndex) => {
    const name = newNames.get(image.name);
    return name ? [{ image: { ...image, name }, oldIndex }] : [];
  });
  const renamed = {
    ...recipe,
    photoName: newNames.get(recipe.photoName ?? '') ?? null,
    sourceImages: keptImages.map(({ image }) => image),
  };
  if (keptImages.length === recipe.sourceImages.length) {
    return renamed;
  }

  function updateRegion<Line extends RecipeLine>(line: Line): Line {
    const region = line.sourceRegion;
    const imageIndex = keptImages.findIndex(
      ({ oldIndex }) => oldIndex === region?.imageIndex,
    );
    const updated = { ...line };
    delete updated.sourceRegion;
    return region && imageIndex >= 0
      ? { ...updated, sourceRegion: { ...region, imageIndex } }
      : updated;
  }

  return {
    ...renamed,
    ingredients: recipe.ingredients.map(updateRegion),
    steps: recipe.steps.map(updateRegion),
  };
}
