import * as v from 'valibot';

import type { GroceryItem } from '../grocery/types';
import { isWebUrl } from '../import/link';
import { isJsonObject } from '../json';
import type { Recipe } from '../recipe/types';
import type { Meal } from '../schedule/types';
import {
  groceryItemSchema,
  mealSchema,
  recipeSchema,
  settingsSchema,
} from '../schemas';
import type { Settings } from '../settings';
import { readField } from './fields';
import { createSchemaRecipe } from './schemaExport';

const BACKUP_VERSION = 1;
const BACKUP_PROPERTY = 'suppertide:backup';

export type BackupContent =
  | { type: 'settings'; value: Settings }
  | { type: 'recipe'; value: Recipe }
  | { type: 'meal'; value: Meal }
  | { type: 'groceryItem'; value: GroceryItem };

type BackupReadResult =
  | BackupContent
  | { type: 'newerVersion' }
  | { type: 'damaged' };

const contentSchema = v.variant('type', [
  v.object({ type: v.literal('settings'), value: settingsSchema }),
  v.object({ type: v.literal('recipe'), value: recipeSchema }),
  v.object({ type: v.literal('meal'), value: mealSchema }),
  v.object({ type: v.literal('groceryItem'), value: groceryItemSchema }),
]);

/** Every document states its version, so one damaged entry cannot make the others unreadable. */
export function formatBackupDocument(content: BackupContent): string {
  return JSON.stringify({
    ...(content.type === 'recipe' && createSchemaRecipe(content.value)),
    [BACKUP_PROPERTY]: { version: BACKUP_VERSION, ...content },
  });
}

/** Null when `json` is not a backup document. */
export function readBackupDocument(json: unknown): BackupReadResult | null {
  const envelope = readField(json, BACKUP_PROPERTY);
  if (!isJsonObject(envelope)) {
    return null;
  }
  if (
    typeof envelope.version === 'number' &&
    envelope.version > BACKUP_VERSION
  ) {
    return { type: 'newerVersion' };
  }
  const { success, output: content } = v.safeParse(contentSchema, envelope);
  if (!success || envelope.version !== BACKUP_VERSION) {
    return { type: 'damaged' };
  }
  if (
    content.type === 'recipe' &&
    content.value.sourceUrl &&
    !isWebUrl(content.value.sourceUrl)
  ) {
    return { type: 'recipe', value: { ...content.value, sourceUrl: null } };
  }
  return content;
}
