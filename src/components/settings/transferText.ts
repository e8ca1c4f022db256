import { formatCount, formatList } from '../../domain/format';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_COMPRESSION_RATIO,
  MAX_ENTRY_BYTES,
  MAX_IMPORT_RECIPE_COUNT,
  MAX_RECIPE_LINE_COUNT,
  MAX_SOURCE_IMAGE_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNPACKED_BYTES,
} from '../../domain/limits';
import type { ImportFormat } from '../../domain/transfer';
import type { FileFailure } from '../../hooks/useFileImport';
import type { ImportPreview, UnreadableEntry } from '../../services/transfer';

// `toLocaleString` would load Intl at launch.
const formatNumber = (value: number) =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');
const formatGigabytes = (byteCount: number) => `${byteCount / 1024 ** 3} GB`;

const FILE_SIZE_LIMIT = formatGigabytes(MAX_ARCHIVE_BYTES);
const UNPACKED_SIZE_LIMIT = formatGigabytes(MAX_UNPACKED_BYTES);
const ENTRY_SIZE_LIMIT = `${MAX_ENTRY_BYTES / 1024 ** 2} MB`;
const ENTRY_COUNT_LIMIT = formatNumber(MAX_ARCHIVE_ENTRY_COUNT);
const RECIPE_COUNT_LIMIT = formatNumber(MAX_IMPORT_RECIPE_COUNT);
const TEXT_LENGTH_LIMIT = formatNumber(MAX_TEXT_LENGTH);

export const FORMAT_LABELS: Record<ImportFormat, string> = {
  backup: 'Suppertide backup',
  paprika: 'Paprika',
  mela: 'Mela',
  crouton: 'Crouton',
  schema: 'schema.org JSON',
};

export const FILE_FAILURE_TEXTS: Record<
  FileFailure,
  { title: string; message: string }
> = {
  unsupported: {
    title: 'No recipes in this file',
    message:
      'Choose a Suppertide backup, an export from Paprika, Mela or Crouton, or schema.org JSON.',
  },
  damaged: {
    title: 'This file is damaged',
    message:
      'It may not have finished downloading. Download or export it again, then choose the new copy.',
  },
  encrypted: {
    title: 'This file has a password',
    message: 'Export or zip it again without a password.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `Export fewer recipes at a time. A file can hold ${FILE_SIZE_LIMIT}, ${RECIPE_COUNT_LIMIT} recipes and ${ENTRY_COUNT_LIMIT} entries of ${ENTRY_SIZE_LIMIT} each. It can unpack to ${MAX_COMPRESSION_RATIO} times its size, up to ${UNPACKED_SIZE_LIMIT}.`,
  },
  newerVersion: {
    title: 'This backup needs a newer Suppertide',
    message: 'Update the app, then choose the file again.',
  },
  unavailable: {
    title: "Couldn't open this file",
    message:
      'Check that it has downloaded to your phone and that there is free space, then try again.',
  },
};

export const ENTRY_FAILURE_NOTES: Record<UnreadableEntry['reason'], string> = {
  unsupported: 'not a recipe',
  damaged: 'damaged',
  encrypted: 'has a password',
  tooLarge: `over the limit of ${ENTRY_SIZE_LIMIT}, ${MAX_RECIPE_LINE_COUNT} lines, ${TEXT_LENGTH_LIMIT} characters or ${
    MAX_SOURCE_IMAGE_COUNT + 1
  } images a recipe`,
  missing: 'image missing from the file',
};

export const BACKUP_FAILURE_MESSAGES = {
  tooLarge: `A backup can hold ${RECIPE_COUNT_LIMIT} recipes and ${FILE_SIZE_LIMIT}, with no image over ${ENTRY_SIZE_LIMIT}. Remove some photos or recipes, then try again.`,
  writeFailed: 'Free up some space on your phone, then try again.',
};

interface RowCounts {
  recipeCount: number;
  mealCount: number;
  groceryItemCount: number;
}

/** "2 recipes and 1 meal". Zero counts are omitted, so the result can be empty. */
export function formatRowCounts(counts: RowCounts): string {
  const entries: [count: number, noun: string][] = [
    [counts.recipeCount, 'recipe'],
    [counts.mealCount, 'meal'],
    [counts.groceryItemCount, 'grocery item'],
  ];
  return formatList(
    entries
      .filter(([count]) => count > 0)
      .map(([count, noun]) => formatCount(count, noun)),
  );
}

/** What `preview` would add, or an empty string when it would change nothing. */
export function describeAdditions(preview: ImportPreview): string {
  const rowCounts = formatRowCounts({
    recipeCount: preview.recipes.length,
    mealCount: preview.meals.length,
    groceryItemCount: preview.groceryItems.length,
  });
  return rowCounts || (preview.settings ? 'Your settings' : '');
}
