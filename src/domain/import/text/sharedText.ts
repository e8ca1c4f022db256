import { MAX_TITLE_LENGTH } from '../../limits';
import { hasLines } from '../../recipe/lineCount';
import type { DraftContent } from './assembleDraft';
import { parseServings } from './parseServings';
import type { DraftEntry } from './types';

const INGREDIENTS_HEADING = 'INGREDIENTS';
const STEPS_HEADING = 'DIRECTIONS';
const NOTES_HEADING = 'NOTES';
const INDENT = '   ';

type GetMarker = (index: number) => string;
const getBullet: GetMarker = () => '• ';
const getStepNumber: GetMarker = index => `${index + 1}. `;

/** A name that begins like a list item is set off by a space, so that it is not read as one. */
function formatSection(section: string): string {
  return /^(?:•|\d+\.) /.test(section) ? ` ${section}:` : `${section}:`;
}

function formatEntries(
  heading: string,
  entries: readonly DraftEntry[],
  getMarker: GetMarker,
): string {
  const lines = entries.flatMap(({ text, section }, index) => {
    const isNewSection =
      (section ?? '') !== (entries[index - 1]?.section ?? '');
    return [
      ...(isNewSection && index > 0 ? [''] : []),
      ...(isNewSection && section ? [formatSection(section)] : []),
      getMarker(index) + text.replaceAll('\n', `\n${INDENT}`),
    ];
  });
  return lines.length ? [heading, ...lines].join('\n') : '';
}

/** Plain text for sharing. `parseRecipeText` reads it back unchanged. */
export function formatRecipeText(recipe: DraftContent): string {
  const { title, listedServings, ingredients, steps, notes } = recipe;
  return [
    listedServings === null ? title : `${title}\nServes ${listedServings}`,
    formatEntries(INGREDIENTS_HEADING, ingredients, getBullet),
    formatEntries(STEPS_HEADING, steps, getStepNumber),
    notes && `${NOTES_HEADING}\n${notes}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function readList(text: string, getMarker: GetMarker): DraftEntry[] {
  const entries: DraftEntry[] = [];
  let section: string | undefined;
  for (const line of text.split(new RegExp(`\n(?!${INDENT})`))) {
    const marker = getMarker(entries.length);
    if (line.startsWith(marker)) {
      const entryText = line.slice(marker.length);
      entries.push({
        text: entryText.replaceAll(`\n${INDENT}`, '\n'),
        section,
      });
    } else {
      section = line.slice(0, -1).trimStart();
    }
  }
  return entries;
}

function splitAtHeading(text: string, heading: string): [string, string] {
  const separator = `\n\n${heading}\n`;
  const index = text.indexOf(separator);
  return index < 0
    ? [text, '']
    : [text.slice(0, index), text.slice(index + separator.length)];
}

/**
 * The inverse of `formatRecipeText`; null for any other text. The cook has
 * already reviewed these lines, so no heuristic may reinterpret them.
 */
export function readSharedText(text: string): DraftContent | null {
  const [body, notes] = splitAtHeading(text, NOTES_HEADING);
  const [bodyStart, stepText] = splitAtHeading(body, STEPS_HEADING);
  const [header, ingredientText] = splitAtHeading(
    bodyStart,
    INGREDIENTS_HEADING,
  );
  const [title = '', yieldText = ''] = header.split('\n');
  const content = {
    title,
    listedServings: parseServings(yieldText),
    ingredients: readList(ingredientText, getBullet),
    steps: readList(stepText, getStepNumber),
    notes,
  };
  return hasLines(content) &&
    title.length <= MAX_TITLE_LENGTH &&
    formatRecipeText(content) === text
    ? content
    : null;
}
