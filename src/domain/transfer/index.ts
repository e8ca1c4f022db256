export { formatBackupDocument, readBackupDocument } from './backupDocument';
export type { BackupContent } from './backupDocument';
export { createColorSequence } from './colorSequence';
export { updateCrc32 } from './crc32';
export { createContentIndex, getContentKey } from './duplicates';
export {
  getBaseName,
  getEntryKind,
  getSiblingName,
  normalizeEntryName,
} from './entryNames';
export { readExternalRecipes } from './externalDocument';
export { createExternalDraft, getSourceUrl } from './externalDraft';
export { readImageSize } from './imageSize';
export { silenceExpiredTimers } from './restoredMeal';
export type {
  ExternalRecipe,
  ImportFormat,
  LibraryData,
  LibraryRows,
} from './types';
