import type { GroceryItem } from '../grocery/types';
import type { Recipe, RecipeDraft } from '../recipe/types';
import type { Meal } from '../schedule/types';
import type { Settings } from '../settings';

export interface LibraryRows {
  recipes: readonly Recipe[];
  meals: readonly Meal[];
  groceryItems: readonly GroceryItem[];
}

export interface LibraryData extends LibraryRows {
  settings: Settings;
}

export type ImportFormat = 'backup' | 'paprika' | 'mela' | 'crouton' | 'schema';

/** `path` is relative to the document's directory within its archive. */
export type ExternalImage = { base64: string } | { path: string };

/** A recipe from another app, in a form common to every format. */
export interface ExternalRecipe {
  format: ImportFormat;
  /** Null when the text exceeds `MAX_TEXT_LENGTH`. Deferred, because reading images needs no draft. */
  parseDraft(): RecipeDraft | null;
  /** The other app's own notes field. */
  notes: string;
  /** Values by display label, for fields that `Recipe` lacks. */
  details: Record<string, string>;
  /** A URL or free text, such as a book title. */
  link: string;
  /** The first image is the photo. */
  images: ExternalImage[];
}
