import { addLines, deleteLine } from './editLines';
import {
  findLineIndex,
  spliceItems,
  type LineList,
  type LineReference,
} from './lines';
import type { Recipe } from './types';

/** The line joins the section of the line that was at `toIndex`. */
export function reorderLine(
  recipe: Recipe,
  reference: LineReference,
  toIndex: number,
): Recipe {
  const lines = recipe[reference.list];
  const fromIndex = findLineIndex(recipe, reference);
  const line = lines[fromIndex];
  const target = lines[toIndex];
  if (!line || !target || line === target) {
    return recipe;
  }
  return {
    ...recipe,
    [reference.list]: spliceItems(
      spliceItems(lines, fromIndex, 1),
      toIndex,
      0,
      [{ ...line, section: target.section }],
    ),
  };
}

/** Appends the line to `destination`, which resolves its text Check. */
export function transferLine(
  recipe: Recipe,
  reference: LineReference,
  destination: LineList | 'notes',
  createId: () => string,
): Recipe {
  const line = recipe[reference.list][findLineIndex(recipe, reference)];
  if (!line) {
    return recipe;
  }
  const remainder = deleteLine(recipe, reference);
  return destination === 'notes'
    ? { ...remainder, notes: `${recipe.notes.trimEnd()}\n${line.text}`.trim() }
    : addLines(remainder, destination, line.text, createId);
}

/** Moves the first line of the notes that equals `text` to the end of `list`. */
export function transferNoteLine(
  recipe: Recipe,
  text: string,
  list: LineList,
  createId: () => string,
): Recipe {
  const noteLines = recipe.notes.split(/\r\n?|\n/);
  const index = noteLines.findIndex(line => line.trim() === text);
  if (index < 0) {
    return recipe;
  }
  const notes = spliceItems(noteLines, index, 1).join('\n').trim();
  return addLines({ ...recipe, notes }, list, text, createId);
}
