export type JsonObject = Record<string, unknown>;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Collects the outermost objects that satisfy `isMatch`, in document order. */
export function findJsonObjects(
  json: unknown,
  isMatch: (object: JsonObject) => boolean,
): JsonObject[] {
  const matches: JsonObject[] = [];
  // An explicit stack, because the nesting depth of `json` is unbounded.
  const stack = [json];
  while (stack.length > 0) {
    const value = stack.pop();
    if (isJsonObject(value) && isMatch(value)) {
      matches.push(value);
    } else if (typeof value === 'object' && value !== null) {
      for (const child of Object.values(value).reverse()) {
        if (typeof child === 'object') {
          stack.push(child);
        }
      }
    }
  }
  return matches;
}

/** Returns undefined for invalid `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
