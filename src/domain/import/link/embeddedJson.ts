import { isJsonObject, type JsonObject, parseJson } from '../../json';

function findObjectEnd(text: string, startIndex: number): number {
  const delimiter = /\\.|["{}]/g;
  delimiter.lastIndex = startIndex;
  let depth = 0;
  let isInString = false;
  for (let match = delimiter.exec(text); match; match = delimiter.exec(text)) {
    if (match[0] === '"') {
      isInString = !isInString;
    } else if (!isInString) {
      depth += match[0] === '{' ? 1 : -1;
      if (depth === 0) {
        return delimiter.lastIndex;
      }
    }
  }
  return text.length;
}

/** A page holds a few; the limit bounds the cost of parse errors. */
const MAX_OBJECT_COUNT = 20;

/** Parses the objects stored under `key` in a page's inline scripts, and nothing around them. */
export function findEmbeddedObjects(html: string, key: string): JsonObject[] {
  const keyPattern = new RegExp(`"${key}"\\s*:\\s*(?=\\{)`, 'g');
  const values: unknown[] = [];
  while (values.length < MAX_OBJECT_COUNT && keyPattern.test(html)) {
    const endIndex = findObjectEnd(html, keyPattern.lastIndex);
    values.push(parseJson(html.slice(keyPattern.lastIndex, endIndex)));
    keyPattern.lastIndex = endIndex;
  }
  return values.filter(isJsonObject);
}

/** Returns the first non-empty string at the dot-separated `path` of one of `values`. */
export function findString(values: unknown[], path: string): string {
  for (const value of values) {
    const result = path
      .split('.')
      .reduce((parent, key) => Object(parent)[key], value);
    if (typeof result === 'string' && result) {
      return result;
    }
  }
  return '';
}
