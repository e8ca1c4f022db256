import { type JsonObject } from '../json';
import {
  readBase64Images,
  readEntries,
  readField,
  readList,
  readNames,
  readText,
} from './fields';
import { parseBoundedDraft } from './externalDraft';
import type { ExternalRecipe } from './types';

export function isPaprikaRecipe(json: JsonObject): boolean {
  return (
    'name' in json &&
    !Array.isArray(json.ingredients) &&
    (typeof json.directions === 'string' ||
      ('uid' in json && 'ingredients' in json))
  );
}

export function readPaprikaRecipe(json: JsonObject): ExternalRecipe {
  const photos = readList(json.photos).map(photo => readField(photo, 'data'));
  return {
    format: 'paprika',
    parseDraft: () =>
      parseBoundedDraft({
        title: readText(json.name),
        yieldText: readText(json.servings),
        ingredients: readEntries(json.ingredients),
        steps: readEntries(json.directions),
        notes: readText(json.description),
      }),
    notes: readText(json.notes),
    details: {
      'Prep time': readText(json.prep_time),
      'Cook time': readText(json.cook_time),
      'Total time': readText(json.total_time),
      Difficulty: readText(json.difficulty),
      Rating: readText(json.rating),
      Favorite: json.on_favorites ? 'Yes' : '',
      Categories: readNames(json.categories),
      Source: readText(json.source),
      Nutrition: readText(json.nutritional_info),
    },
    link: readText(json.source_url),
    images: readBase64Images([json.photo_data, ...photos]),
  };
}
