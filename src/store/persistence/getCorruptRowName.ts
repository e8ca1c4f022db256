import type { TableName } from './tables';

interface RowDescription {
  genericName: string;
  /** `pattern` captures the row's own name, which follows `prefix`. */
  title?: { prefix: string; pattern: RegExp };
}

// A corrupt row is often truncated JSON, so its title is matched instead of parsed.
const TITLE_PATTERN = /"title":"((?:[^"\\]|\\.){1,200})"/;
const TEXT_PATTERN = /"text":"((?:[^"\\]|\\.){1,200})"/;

const ROW_DESCRIPTIONS: Record<TableName, RowDescription> = {
  recipe: {
    genericName: 'A recipe',
    title: { prefix: 'The recipe', pattern: TITLE_PATTERN },
  },
  meal: {
    genericName: 'A meal',
    title: { prefix: 'The meal', pattern: TITLE_PATTERN },
  },
  groceryItem: {
    genericName: 'A grocery item',
    title: { prefix: 'The grocery item', pattern: TEXT_PATTERN },
  },
  editorDraft: {
    genericName: 'Your unsaved recipe',
    title: { prefix: 'Your unsaved changes to', pattern: TITLE_PATTERN },
  },
  undoEntry: { genericName: 'The Undo history of a meal' },
  settings: { genericName: 'Your settings' },
  pasteText: { genericName: 'Your pasted text' },
  dismissedNotice: { genericName: 'A dismissed message' },
};

export function getCorruptRowName(table: TableName, text: string): string {
  const { genericName, title } = ROW_DESCRIPTIONS[table];
  const escapedTitle = title?.pattern.exec(text)?.[1];
  return title && escapedTitle
    ? `${title.prefix} “${escapedTitle.replace(/\\(["\\])/g, '$1')}”`
    : genericName;
}
