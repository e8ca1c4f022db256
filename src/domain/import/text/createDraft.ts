import { MAX_TITLE_LENGTH } from '../../limits';
import type { RecipeDraft } from '../../recipe/types';
import { collapseSpaces } from '../../text/plainText';
import { assembleDraft } from './assembleDraft';
import { splitLines } from './cleanText';
import { isPlainYield, isYieldStatement, parseServings } from './parseServings';
import { readEntries } from './readEntries';
import { splitIngredientList } from './splitIngredientList';
import { splitParagraph } from './splitMethod';
import type { DraftEntry, DraftSource } from './types';

const MIN_INLINE_INGREDIENT_COUNT = 3;

/** A list of one unnumbered entry is usually a whole list written as a paragraph. */
function splitOnlyEntry(
  entries: DraftEntry[],
  splitText: (text: string) => string[],
): DraftEntry[] {
  const [entry] = entries;
  return entry && entries.length === 1 && !entry.isNumbered
    ? splitText(entry.text).map(text => ({ ...entry, text }))
    : entries;
}

function shortenTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) {
    return title;
  }
  const spaceIndex = title.lastIndexOf(' ', MAX_TITLE_LENGTH);
  return title
    .slice(0, spaceIndex > 0 ? spaceIndex : MAX_TITLE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');
}

function createYieldNote(yieldText: string): string {
  if (!yieldText || isPlainYield(yieldText)) {
    return '';
  }
  return isYieldStatement(yieldText) ? yieldText : `Yield: ${yieldText}`;
}

/** Cleans the fields of `source`. A title or yield that does not fit its field is kept in the notes. */
export function createDraft(source: DraftSource): RecipeDraft {
  const fullTitle = collapseSpaces(splitLines(source.title ?? '').join(' '));
  const title = shortenTitle(fullTitle);
  const yieldText = collapseSpaces(source.yieldText ?? '');
  const notes = [
    title === fullTitle ? '' : fullTitle,
    createYieldNote(yieldText),
    splitLines(source.notes ?? '')
      .join('\n')
      .trim(),
  ];
  return assembleDraft({
    title,
    listedServings: parseServings(yieldText),
    ingredients: splitOnlyEntry(
      readEntries(source.ingredients, 'ingredients'),
      text => splitIngredientList(text, MIN_INLINE_INGREDIENT_COUNT),
    ),
    steps: splitOnlyEntry(readEntries(source.steps, 'steps'), splitParagraph),
    notes: notes.filter(Boolean).join('\n'),
  });
}
