import { readSchemaRecipe } from '../import/page';
import { isJsonObject, type JsonObject } from '../json';
import { MAX_TEXT_LENGTH } from '../limits';
import { parseBoundedDraft } from './externalDraft';
import { readField, readList, readNames, readText } from './fields';
import type { ExternalImage, ExternalRecipe } from './types';

const DATA_URI_PREFIX = /^data:image\/[\w.+-]+;base64,/i;
const ABSOLUTE_URL = /^(?:[a-z][a-z\d+.-]*:|\/)/i;
const ISO_DURATION = /^P(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:0+S)?$/;
const DURATION_UNITS = ['d', 'h', 'min'];
/** Markup and JSON keys make the serialized fields longer than their text. */
const MAX_SERIALIZED_LENGTH = 2 * MAX_TEXT_LENGTH;

function readDuration(value: unknown): string {
  const text = readText(value);
  const counts = ISO_DURATION.exec(text)?.slice(1).map(Number);
  return (
    counts
      ?.flatMap((count, index) =>
        count ? `${count} ${DURATION_UNITS[index]}` : [],
      )
      .join(' ') ?? text
  );
}

function readUrl(value: unknown): string {
  return readText(
    readField(value, 'url') ?? readField(value, 'contentUrl') ?? value,
  );
}

/** A remote image is not requested, because an import makes no network call. */
function readImages(value: unknown): ExternalImage[] {
  return [...new Set(readList(value).map(readUrl))].flatMap<ExternalImage>(
    url => {
      if (DATA_URI_PREFIX.test(url)) {
        return { base64: url.slice(url.indexOf(',') + 1) };
      }
      return url && !ABSOLUTE_URL.test(url) ? { path: url } : [];
    },
  );
}

function readNotes(json: JsonObject): string {
  return [json.notes, json.recipeNotes, json.comment]
    .flatMap(readList)
    .flatMap(note => (isJsonObject(note) ? [note.title, note.text] : note))
    .map(readText)
    .filter(Boolean)
    .join('\n');
}

function readNutrition(value: unknown): string {
  if (!isJsonObject(value)) {
    return readText(value);
  }
  return Object.entries(value)
    .filter(([key, amount]) => !key.startsWith('@') && readText(amount))
    .map(([key, amount]) => {
      const label = key.replace(/Content$/, '').replace(/[A-Z]/g, ' $&');
      return `${label.toLowerCase()} ${readText(amount)}`;
    })
    .join(', ');
}

function parseSchemaDraft(json: JsonObject) {
  const serialized = JSON.stringify(json, (key, value) =>
    key === 'image' || key === 'review' ? undefined : value,
  );
  if (serialized.length > MAX_SERIALIZED_LENGTH) {
    return null;
  }
  return (
    readSchemaRecipe(json) ??
    // A recipe that is only a title with a link or a photo is still the cook's.
    parseBoundedDraft({
      title: readText(json.name),
      ingredients: [],
      steps: [],
      notes: readText(json.description),
    })
  );
}

export function readSchemaFileRecipe(json: JsonObject): ExternalRecipe {
  const links = [json.url, json.isBasedOn, json.mainEntityOfPage].flatMap(
    readList,
  );
  return {
    format: 'schema',
    parseDraft: () => parseSchemaDraft(json),
    notes: readNotes(json),
    details: {
      'Prep time': readDuration(json.prepTime),
      'Cook time': readDuration(json.cookTime),
      'Total time': readDuration(json.totalTime),
      Rating: readText(readField(json.aggregateRating, 'ratingValue')),
      Categories: readNames(json.recipeCategory),
      Cuisine: readNames(json.recipeCuisine),
      Keywords: readNames(json.keywords),
      Tools: readNames(json.tool),
      Source: readNames(json.author),
      Nutrition: readNutrition(json.nutrition),
    },
    link: links.map(readUrl).find(Boolean) ?? '',
    images: readImages(json.image),
  };
}
