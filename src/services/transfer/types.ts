import type { GroceryItem } from '../../domain/grocery/types';
import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule/types';
import type { Settings } from '../../domain/settings';
import type { ImportFormat } from '../../domain/transfer';
import type { EntryFailure, RefusalReason } from './errors';
import type { ReadTask } from './task';

/** Images of one recipe that could not be read. The recipe itself was kept. */
export interface MissingImages {
  recipeTitle: string;
  imageCount: number;
}

export type BackupResult =
  | { status: 'shared'; fileName: string; missingImages: MissingImages[] }
  /** By `signal` or in the share sheet. */
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'tooLarge' | 'writeFailed' };

export interface UnreadableEntry {
  name: string;
  /** `missing` is an image that a recipe refers to and the file lacks. */
  reason: EntryFailure | 'missing';
}

export type ReadBytes = (task: ReadTask) => Promise<Uint8Array>;

export interface PendingRecipe {
  /** Its image names are keys of `imageReaders` until `applyImport` stores the images. */
  recipe: Recipe;
  format: ImportFormat;
  imageReaders: Map<string, ReadBytes>;
}

export interface ImportPreview {
  status: 'ready';
  fileSize: number;
  formats: ImportFormat[];
  recipes: PendingRecipe[];
  meals: Meal[];
  groceryItems: GroceryItem[];
  /** Null unless the file has settings and the phone's are still the defaults. */
  settings: Settings | null;
  duplicates: {
    recipeTitles: string[];
    mealCount: number;
    groceryItemCount: number;
  };
  unreadableEntries: UnreadableEntry[];
}

export interface ImportRefusal {
  status: 'refused';
  reason: RefusalReason;
  unreadableEntries: UnreadableEntry[];
}

export interface ImportResult {
  /** After `cancelled` or `failed`, the counted rows remain and importing again adds the rest. */
  status: 'completed' | 'cancelled' | 'failed';
  recipeCount: number;
  mealCount: number;
  groceryItemCount: number;
  missingImages: MissingImages[];
}
