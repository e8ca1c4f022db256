import type { JsonObject } from '../json';
import { listImageNames } from '../recipe/recipeImages';
import type { Recipe, Step } from '../recipe/types';

function createInstructions(steps: Step[]): JsonObject[] {
  const instructions: JsonObject[] = [];
  let sectionItems = instructions;
  steps.forEach(({ text, section }, index) => {
    if (!section) {
      sectionItems = instructions;
    } else if (section !== steps[index - 1]?.section) {
      sectionItems = [];
      instructions.push({
        '@type': 'HowToSection',
        name: section,
        itemListElement: sectionItems,
      });
    }
    sectionItems.push({ '@type': 'HowToStep', text });
  });
  return instructions;
}

/** The standard properties, for other apps. `undefined` values are omitted on serialization. */
export function createSchemaRecipe(recipe: Recipe): JsonObject {
  const imageNames = listImageNames(recipe);
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: recipe.title,
    description: recipe.notes || undefined,
    url: recipe.sourceUrl ?? undefined,
    image: imageNames.length > 0 ? imageNames : undefined,
    recipeYield: recipe.listedServings?.toString(),
    // schema.org has no ingredient sections; importers read "Heading:" as one.
    recipeIngredient: recipe.ingredients.flatMap(({ text, section }, index) =>
      section && section !== recipe.ingredients[index - 1]?.section
        ? [`${section}:`, text]
        : text,
    ),
    recipeInstructions: createInstructions(recipe.steps),
  };
}
