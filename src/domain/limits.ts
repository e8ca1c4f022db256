/** Input limits. docs/limits.md states them for users. */
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SERVINGS = 100;
export const MAX_STEP_DURATION_MIN = 1440;
/** Ingredients plus steps. */
export const MAX_RECIPE_LINE_COUNT = 500;
export const MAX_SOURCE_IMAGE_COUNT = 10;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
export const MAX_GROCERY_ITEM_LENGTH = 500;
export const MAX_UNDO_ENTRY_COUNT = 100;
export const MAX_DISH_COUNTS = { dinner: 4, holiday: 8 } as const;

/** Backup and import limits. docs/backup-format.md states them. */
export const MAX_ARCHIVE_BYTES = 16 * 1024 ** 3;
export const MAX_UNPACKED_BYTES = 32 * 1024 ** 3;
/** A file may unpack to this multiple of its size, plus `MAX_ENTRY_BYTES`. */
export const MAX_COMPRESSION_RATIO = 100;
/** One JSON document or image, unpacked. */
export const MAX_ENTRY_BYTES = 100 * 1024 ** 2;
export const MAX_ARCHIVE_ENTRY_COUNT = 250_000;
export const MAX_IMPORT_RECIPE_COUNT = 50_000;
