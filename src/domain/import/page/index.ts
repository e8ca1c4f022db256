export { extractRecipe } from './extractRecipe';
export type { PageRecipe } from './recipeSource';
export { findSchemaRecipes, readSchemaRecipe } from './schemaRecipe';
