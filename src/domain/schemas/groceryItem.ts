import * as v from 'valibot';

import type { GroceryItem } from '../grocery/types';
import { nullableStringSchema, type SchemaEntries } from './entries';

export const groceryItemSchema = v.object({
  id: v.string(),
  recipeId: nullableStringSchema,
  recipeTitle: nullableStringSchema,
  mealId: nullableStringSchema,
  text: v.string(),
  factor: v.number(),
  checked: v.boolean(),
  createdAt: v.number(),
  order: v.number(),
} satisfies SchemaEntries<GroceryItem>);
