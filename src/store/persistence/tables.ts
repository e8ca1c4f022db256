import * as v from 'valibot';

import type { CookingAction } from '../../domain/cooking/types';
import type { GroceryItem } from '../../domain/grocery/types';
import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule/types';
import {
  groceryItemSchema,
  mealSchema,
  recipeSchema,
  settingsSchema,
} from '../../domain/schemas';
import type { Settings } from '../../domain/settings';
import type { EditorDraft, UndoEntry } from '../types';

export const SCHEMA_VERSION = 1;
export const VERSION_KEY = 'version';

/** The row id in a table that has one row. */
export const SINGLETON_ID = 'current';

export interface RowTypes {
  recipe: Recipe;
  meal: Meal;
  undoEntry: UndoEntry;
  groceryItem: GroceryItem;
  settings: Settings;
  editorDraft: EditorDraft;
  pasteText: string;
  /** The row id is the key of a corrupt row whose notice was dismissed. */
  dismissedNotice: true;
}

export type TableName = keyof RowTypes;

/** A null `row` is a deletion. */
export interface RowChange<Table extends TableName = TableName> {
  table: Table;
  id: string;
  row: RowTypes[Table] | null;
}

// An undo entry's action is only displayed, never replayed, so its fields are not checked.
const actionSchema = v.object({ type: v.string() });

export const ROW_SCHEMAS: {
  [Table in TableName]: v.GenericSchema<RowTypes[Table]>;
} = {
  recipe: recipeSchema,
  meal: mealSchema,
  undoEntry: v.object({
    mealId: v.string(),
    sequenceNumber: v.number(),
    action: v.custom<CookingAction>(value => v.is(actionSchema, value)),
    snapshot: v.partial(mealSchema),
    createdAt: v.number(),
  }),
  groceryItem: groceryItemSchema,
  settings: settingsSchema,
  editorDraft: v.object({ recipe: recipeSchema, isNew: v.boolean() }),
  pasteText: v.string(),
  dismissedNotice: v.literal(true),
};

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export const getRowKey = (table: TableName, id: string) => `${table}:${id}`;

export function getRowIds(keys: readonly string[], table: TableName): string[] {
  const prefix = getRowKey(table, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export function putRow<Table extends TableName>(
  table: Table,
  id: string,
  row: RowTypes[Table] | null,
): RowChange {
  return { table, id, row };
}

export const deleteRow = (table: TableName, id: string) =>
  putRow(table, id, null);

export function putRows<Table extends 'recipe' | 'meal' | 'groceryItem'>(
  table: Table,
  rows: readonly RowTypes[Table][],
): RowChange[] {
  return rows.map(row => putRow(table, row.id, row));
}
