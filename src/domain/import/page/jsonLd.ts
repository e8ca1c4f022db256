import { decodeHTML } from 'entities/decode';
import { jsonrepair } from 'jsonrepair';

import {
  findJsonObjects,
  isJsonObject,
  type JsonObject,
  parseJson,
} from '../../json';
import { hasLines } from '../../recipe/lineCount';
import { EMPTY_SOURCE, isComplete, type RecipeSource } from './recipeSource';
import { findSchemaRecipes, readSchemaSource } from './schemaRecipe';
import { listValues, readUrl } from './schemaValues';

/** jsonrepair is quadratic in the number of repairs, so a page gets a fixed budget. */
const MAX_REPAIRED_LENGTH = 50_000;
const JSON_LD_TYPE = /ld(?:\+|&[#\w]+;)json/i;
const RECIPE_MARKER = /recipe(?:Ingredient|Instructions|["'&])/i;

/** Scans for script elements only: tokenizing the whole page dominates the time otherwise. */
function* findJsonLdScripts(html: string): Generator<string> {
  const startTag = /<script\b[^<>]*>/gi;
  const endTag = /<\/script/gi;
  for (let match = startTag.exec(html); match; match = startTag.exec(html)) {
    if (JSON_LD_TYPE.test(match[0])) {
      endTag.lastIndex = startTag.lastIndex;
      const endIndex = endTag.exec(html)?.index ?? html.length;
      yield html.slice(startTag.lastIndex, endIndex);
      startTag.lastIndex = endIndex;
    }
  }
}

function repairJson(script: string): unknown {
  const text = script.includes('"') ? script : decodeHTML(script);
  // Drops CDATA markers, comment markers and semicolons around the value.
  const startIndex = text.search(/\[\s*\{|\{/);
  const endIndex = text.lastIndexOf(text[startIndex] === '[' ? ']' : '}');
  const json = text.slice(
    startIndex,
    endIndex > startIndex ? endIndex + 1 : undefined,
  );
  try {
    return JSON.parse(jsonrepair(json));
  } catch {
    return undefined;
  }
}

/** In a `@graph`, `image` may be only the `@id` of an ImageObject. */
function findReferencedPhotoUrl(recipe: JsonObject, json: unknown): string {
  const [image] = listValues(recipe.image);
  const id = isJsonObject(image) && image['@id'];
  return id
    ? readUrl(
        findJsonObjects(
          json,
          object => object['@id'] === id && readUrl(object) !== '',
        ),
      )
    : '';
}

function readScript(json: unknown): RecipeSource {
  let partialSource = EMPTY_SOURCE;
  for (const recipe of findSchemaRecipes(json)) {
    const source = readSchemaSource(recipe);
    if (isComplete(source)) {
      return {
        ...source,
        photoUrl: source.photoUrl || findReferencedPhotoUrl(recipe, json),
      };
    }
    partialSource = hasLines(partialSource) ? partialSource : source;
  }
  return partialSource;
}

/** Returns the first complete recipe, or else the first partial one. */
export function readJsonLd(html: string): RecipeSource {
  let partialSource = EMPTY_SOURCE;
  let repairedLength = 0;
  for (const script of findJsonLdScripts(html)) {
    if (!RECIPE_MARKER.test(script)) {
      continue;
    }
    let json = parseJson(script);
    if (
      json === undefined &&
      repairedLength + script.length <= MAX_REPAIRED_LENGTH
    ) {
      repairedLength += script.length;
      json = repairJson(script);
    }
    const source = readScript(json);
    if (isComplete(source)) {
      return source;
    }
    if (source !== EMPTY_SOURCE && !hasLines(partialSource)) {
      partialSource = source;
    }
  }
  return partialSource;
}
