export { createDraft } from './createDraft';
export {
  importRecipeText,
  parseRecipeText,
  parseSourceLines,
} from './parseRecipeText';
export type { TextImportResult } from './parseRecipeText';
export { formatRecipeText } from './sharedText';
export type { DraftEntry, DraftSource, SourceLine } from './types';
export { mergeRegions } from './mergeLines';
