export function collapseSpaces(text: string): string {
  // A single plain space is not matched, which saves a replacement per word.
  return text.replace(/\s\s+|[^\S ]/g, ' ').trim();
}

/** Leaves letters that have no decomposition, such as "ø" and "ß". */
export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** The non-empty lines of `text`, trimmed. */
export function splitTextLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);
}
