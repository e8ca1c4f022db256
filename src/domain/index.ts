// The public domain functions. Application code imports from each feature's directory.
export { parseIngredient, scaleIngredientText, scaleStepText } from './amount';
export { extractRecipe } from './import/page';
export { parseRecipeText } from './import/text';
export { getTotalMinutes } from './schedule';
export { findDurations, parseStep } from './step';
