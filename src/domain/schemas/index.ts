export { groceryItemSchema } from './groceryItem';
export { mealSchema } from './meal';
export { recipeSchema } from './recipe';
export { settingsSchema } from './settings';
