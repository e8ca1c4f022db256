import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** `filePath` is relative to the repository root, where npm runs its scripts. */
export function writeOutputFile(filePath, content) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
