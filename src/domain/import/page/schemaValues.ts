import { isJsonObject, type JsonObject } from '../../json';
import { splitMarkupLines } from './textLines';

/** Every schema.org property holds one value or an array of values. */
export const listValues = (value: unknown): unknown[] =>
  Array.isArray(value) ? value.flat() : [value];

/** Matches "Recipe", "schema:Recipe" and "https://schema.org/Recipe" alike. */
export function hasSchemaType(object: JsonObject, typePattern: RegExp) {
  return listValues(object['@type'] ?? object.type).some(
    type => typeof type === 'string' && typePattern.test(type),
  );
}

export function readTextLines(value: unknown): string[] {
  return listValues(value).flatMap(item => {
    const text = isJsonObject(item) ? item['@value'] : item;
    return typeof text === 'string' || typeof text === 'number'
      ? splitMarkupLines(String(text))
      : [];
  });
}

export const readText = (value: unknown) => readTextLines(value).join(' ');

/** Reads the first URL of a string, an ImageObject or an array of either. */
export function readUrl(value: unknown): string {
  const urls = listValues(value).flatMap(item =>
    isJsonObject(item) ? item.url ?? item.contentUrl : item,
  );
  const url = urls.find(item => typeof item === 'string' && item.trim());
  return typeof url === 'string' ? url.trim().replaceAll('&amp;', '&') : '';
}
