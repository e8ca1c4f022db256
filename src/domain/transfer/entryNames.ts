export type EntryKind = 'ignored' | 'image' | 'archive' | 'document' | 'other';

const KIND_PATTERNS: [EntryKind, RegExp][] = [
  [
    'ignored',
    /\/$|(?:^|\/)(?:__MACOSX\/|\._|(?:\.DS_Store|Thumbs\.db|desktop\.ini)$)/i,
  ],
  ['image', /\.(?:jpe?g|png|webp|hei[cf]|gif|avif)$/i],
  ['archive', /\.(?:zip|paprikarecipes|melarecipes)$/i],
  ['document', /\.(?:json|jsonld|gz|paprikarecipe|melarecipe|crumb)$/i],
];

export function getEntryKind(name: string): EntryKind {
  return (
    KIND_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other'
  );
}

/** Archivers differ in separators and Unicode form. The result is only a lookup key and a label. */
export function normalizeEntryName(name: string): string {
  return name.replaceAll('\\', '/').replace(/^\.\//, '').normalize('NFC');
}

export function getSiblingName(name: string, relativePath: string): string {
  return (
    name.slice(0, name.lastIndexOf('/') + 1) + normalizeEntryName(relativePath)
  );
}

/** The last segment of `name`, without its extension. */
export function getBaseName(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/\.\w+$/, '');
}
