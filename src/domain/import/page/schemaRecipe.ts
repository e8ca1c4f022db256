import { findJsonObjects, isJsonObject, type JsonObject } from '../../json';
import { hasLines } from '../../recipe/lineCount';
import { resolveHttpsUrl } from '../link/url';
import { createDraft } from '../text';
import { type PageRecipe, type RecipeSource } from './recipeSource';
import { readIngredients, readSteps } from './schemaLines';
import {
  hasSchemaType,
  listValues,
  readText,
  readTextLines,
  readUrl,
} from './schemaValues';

interface SchemaRecipe extends PageRecipe {
  sourceUrl: string | null;
}

export const RECIPE_TYPE = /(?:^|[/:])recipe$/i;

/** Finds Recipe objects at any depth: in arrays, `@graph`, `mainEntity` and so on. */
export function findSchemaRecipes(json: unknown): JsonObject[] {
  return findJsonObjects(json, object => hasSchemaType(object, RECIPE_TYPE));
}

function readYield(value: unknown): string {
  const texts = listValues(value).map(item =>
    readText(isJsonObject(item) ? [item.value, item.unitText] : item),
  );
  return texts.find(text => /[1-9]/.test(text)) ?? texts[0] ?? '';
}

export function readSchemaSource(recipe: JsonObject): RecipeSource {
  return {
    title: readText(listValues(recipe.name)[0]) || readText(recipe.headline),
    yieldText: readYield(recipe.recipeYield ?? recipe.yield),
    ingredients: readIngredients(recipe),
    steps: readSteps(recipe),
    notes: readTextLines(recipe.description).join('\n'),
    photoUrl: readUrl(recipe.image) || readUrl(recipe.thumbnailUrl),
  };
}

export function resolvePhotoUrl(photoUrl: string, pageUrl?: string) {
  return photoUrl ? resolveHttpsUrl(photoUrl, pageUrl) : null;
}

/** Returns null when `value` has neither ingredients nor steps. */
export function readSchemaRecipe(value: unknown): SchemaRecipe | null {
  if (!isJsonObject(value)) {
    return null;
  }
  const source = readSchemaSource(value);
  if (!hasLines(source)) {
    return null;
  }
  const sourceUrl = resolveHttpsUrl(
    readUrl([value.url, value.mainEntityOfPage, value.isBasedOn]),
  );
  return {
    ...createDraft(source),
    photoUrl: resolvePhotoUrl(source.photoUrl, sourceUrl ?? undefined),
    sourceUrl,
  };
}
