import { type JsonObject } from '../json';
import {
  readBase64Images,
  readEntries,
  readList,
  readNames,
  readText,
} from './fields';
import { parseBoundedDraft } from './externalDraft';
import type { ExternalRecipe } from './types';

export function isMelaRecipe(json: JsonObject): boolean {
  return (
    typeof json.title === 'string' &&
    (typeof json.ingredients === 'string' ||
      typeof json.instructions === 'string' ||
      'wantToCook' in json) &&
    // Other apps use the same keys for lists, which `readEntries` would drop.
    !Array.isArray(json.ingredients) &&
    !Array.isArray(json.instructions)
  );
}

export function readMelaRecipe(json: JsonObject): ExternalRecipe {
  return {
    format: 'mela',
    parseDraft: () =>
      parseBoundedDraft({
        title: readText(json.title),
        yieldText: readText(json.yield),
        ingredients: readEntries(json.ingredients),
        steps: readEntries(json.instructions),
        notes: readText(json.text),
      }),
    notes: readText(json.notes),
    details: {
      'Prep time': readText(json.prepTime),
      'Cook time': readText(json.cookTime),
      'Total time': readText(json.totalTime),
      Favorite: json.favorite ? 'Yes' : '',
      'Want to cook': json.wantToCook ? 'Yes' : '',
      Categories: readNames(json.categories),
      Nutrition: readText(json.nutrition),
    },
    link: readText(json.link),
    images: readBase64Images(readList(json.images)),
  };
}
