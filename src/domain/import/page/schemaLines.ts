import { isJsonObject, type JsonObject } from './json';
import type { SourceLine } from './recipeSource';
import { listValues, readText, readTextLines } from './schemaValues';

/** Published lists nest three levels at most; the limit bounds the recursion. */
const MAX_LIST_DEPTH = 8;

type ReadItem = (item: unknown) => string[];

/** Flattens ItemList and HowToSection objects; a list's name becomes the section. */
function readList(
  value: unknown,
  readItem: ReadItem,
  section?: string,
  depth = 0,
): SourceLine[] {
  return listValues(value).flatMap(item => {
    const children = isJsonObject(item) && (item.itemListElement ?? item.item);
    const childLines =
      children && depth < MAX_LIST_DEPTH
        ? readList(
            children,
            readItem,
            readText(item.name) || section,
            depth + 1,
          )
        : [];
    return childLines.length > 0
      ? childLines
      : readItem(item).map(text => ({ text, section }));
  });
}

function readIngredient(item: unknown): string[] {
  const lines = isJsonObject(item)
    ? readTextLines(item.text ?? [item.value, item.unitText, item.name])
    : readTextLines(item);
  return lines.length > 0 ? [lines.join(' ')] : [];
}

function readStep(item: unknown): string[] {
  if (!isJsonObject(item)) {
    return readTextLines(item);
  }
  const lines = readTextLines(item.text);
  return lines.length > 0
    ? lines
    : readTextLines(item.description ?? item.name);
}

export function readIngredients(recipe: JsonObject): SourceLine[] {
  const value =
    recipe.recipeIngredient ?? recipe.recipeIngredients ?? recipe.ingredients;
  const items = listValues(value);
  // A single string is the whole list; otherwise a line break is inside one ingredient.
  return items.length === 1 && typeof items[0] === 'string'
    ? readList(value, readTextLines)
    : readList(value, readIngredient);
}

export function readSteps(recipe: JsonObject): SourceLine[] {
  return readList(recipe.recipeInstructions ?? recipe.step, readStep);
}
