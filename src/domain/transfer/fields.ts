import { isJsonObject } from '../json';

/** A trimmed string or a non-zero number as text; otherwise empty. Exports use 0 for "unset". */
export function readText(value: unknown): string {
  if (typeof value === 'number') {
    return value === 0 ? '' : String(value);
  }
  return typeof value === 'string' ? value.replace(/\r\n?/g, '\n').trim() : '';
}

export function readList(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return value;
  }
  return value === undefined || value === null ? [] : [value];
}

export function readField(value: unknown, key: string): unknown {
  return isJsonObject(value) ? value[key] : undefined;
}

/** Joins one or more strings, or objects with a `name`. */
export function readNames(value: unknown): string {
  return readList(value)
    .map(item => readText(readField(item, 'name') ?? item))
    .filter(Boolean)
    .join(', ');
}

export function readBase64Images(values: unknown[]): { base64: string }[] {
  return values.flatMap(base64 =>
    typeof base64 === 'string' && base64 ? [{ base64 }] : [],
  );
}

/** Wraps a multiline field; `createDraft` splits it and finds its headings. */
export function readEntries(value: unknown): { text: string }[] {
  return [{ text: readText(value) }];
}
