import { MAX_RECIPE_LINE_COUNT, MAX_TEXT_LENGTH } from '../../limits';
import { hasTooManyLines } from '../../recipe/lineCount';
import type { RecipeDraft } from '../../recipe/types';
import { assembleDraft } from './assembleDraft';
import { createDraft } from './createDraft';
import { isRecipe } from './isRecipe';
import { createSourceLines } from './readLines';
import { readRecipeLines } from './readRecipeLines';
import { readSharedText } from './sharedText';
import type { SourceLine } from './types';
import { splitLines } from './cleanText';

/** Leaves room for wrapped lines and for the page around a recipe of the greatest length. */
const MAX_SOURCE_LINE_COUNT = MAX_RECIPE_LINE_COUNT * 10;

export type TextImportResult =
  | { status: 'parsed'; draft: RecipeDraft }
  | { status: 'empty' | 'tooLong' | 'tooManyLines' | 'noRecipe' };

/** Null when `lines` hold no recipe. Each draft line keeps the region and Check of its source. */
export function parseSourceLines(
  lines: readonly SourceLine[],
): RecipeDraft | null {
  const reading = readRecipeLines(lines);
  return isRecipe(reading) ? createDraft(reading.source) : null;
}

function parseText(text: string): RecipeDraft | null {
  const content = readSharedText(text.replaceAll('\r\n', '\n').trim());
  return content
    ? assembleDraft(content)
    : parseSourceLines(createSourceLines(text));
}

export function importRecipeText(text: string): TextImportResult {
  if (text.length > MAX_TEXT_LENGTH) {
    return { status: 'tooLong' };
  }
  if (text.trim() === '') {
    return { status: 'empty' };
  }
  if (splitLines(text).filter(Boolean).length > MAX_SOURCE_LINE_COUNT) {
    return { status: 'tooManyLines' };
  }
  const draft = parseText(text);
  if (!draft) {
    return { status: 'noRecipe' };
  }
  return hasTooManyLines(draft)
    ? { status: 'tooManyLines' }
    : { status: 'parsed', draft };
}

/** Null when `text` holds no recipe or exceeds a limit; `importRecipeText` tells which. */
export function parseRecipeText(text: string): RecipeDraft | null {
  const result = importRecipeText(text);
  return result.status === 'parsed' ? result.draft : null;
}
