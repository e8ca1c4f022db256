/** Input limits. docs/limits.md states them for users. */
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SERVINGS = 100;
export const MAX_STEP_DURATION_MIN = 1440;
/** Ingredients plus steps. */
export const MAX_RECIPE_LINE_COUNT = 500;
export const MAX_SOURCE_IMAGE_COUNT = 10;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
export const MAX_UNDO_ENTRY_COUNT = 100;
export const MAX_DISH_COUNTS = { dinner: 4, holiday: 8 } as const;
