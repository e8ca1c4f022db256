import { isJsonObject, type JsonObject } from '../../json';
import { STEP_LABELS } from '../text/vocabulary';
import type { SectionedLine } from './recipeSource';
import { listValues, readText, readTextLines } from './schemaValues';

/** Published lists nest three levels at most; the limit bounds the recursion. */
const MAX_LIST_DEPTH = 8;

const MAX_STEP_NAME_LENGTH = 70;
const STEP_NUMBER = new RegExp(`^(?:${STEP_LABELS}) ?\\d+[.: ]*`, 'i');

type ReadItem = (item: unknown) => string[];

/** A step's `name` is a heading ("Make the glaze") unless it repeats the text or is a number or a slug. */
function readStepHeading(item: unknown, text = ''): string | undefined {
  const name =
    isJsonObject(item) && item.name !== item.text
      ? readText(item.name).replace(STEP_NUMBER, '')
      : '';
  const isHeading =
    name.length <= MAX_STEP_NAME_LENGTH &&
    /\p{L} \p{L}/u.test(name) &&
    !text.toLowerCase().includes(name.slice(0, -3).toLowerCase());
  return isHeading ? name : undefined;
}

/** Flattens ItemList and HowToSection objects; a list's name becomes the section. */
function readList(
  value: unknown,
  readItem: ReadItem,
  section?: string,
  depth = 0,
): SectionedLine[] {
  return listValues(value).flatMap(item => {
    const children = isJsonObject(item) && (item.itemListElement ?? item.item);
    const childLines =
      children && depth < MAX_LIST_DEPTH
        ? readList(
            children,
            readItem,
            readText(item.name).replace(STEP_NUMBER, '') || section,
            depth + 1,
          )
        : [];
    if (childLines.length > 0) {
      return childLines;
    }
    const texts = readItem(item);
    const heading = section ?? readStepHeading(item, texts[0]);
    return texts.map(text => ({ text, section: heading }));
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

export function readIngredients(recipe: JsonObject): SectionedLine[] {
  const value =
    recipe.recipeIngredient ?? recipe.recipeIngredients ?? recipe.ingredients;
  const items = listValues(value);
  // A single string is the whole list; otherwise a line break is inside one ingredient.
  return items.length === 1 && typeof items[0] === 'string'
    ? readList(value, readTextLines)
    : readList(value, readIngredient);
}

export function readSteps(recipe: JsonObject): SectionedLine[] {
  return readList(recipe.recipeInstructions ?? recipe.step, readStep);
}
