export { applyImport } from './applyImport';
export type { ImportTarget } from './applyImport';
export { createBackup } from './createBackup';
export type { RefusalReason } from './errors';
export { previewImport } from './previewImport';
export type {
  BackupResult,
  ImportPreview,
  ImportResult,
  MissingImages,
  UnreadableEntry,
} from './types';
