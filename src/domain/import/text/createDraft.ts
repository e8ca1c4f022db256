import { MAX_TITLE_LENGTH } from '../../limits';
import type { RecipeDraft } from '../../recipe/types';
import { assembleDraft } from './assembleDraft';
import {
  collapseSpaces,
  hasContent,
  removeMarkup,
  splitLines,
} from './cleanText';
import {
  canNameSection,
  isCapitalizedHeading,
  isSectionHeading,
  readPartHeading,
  trimHeading,
} from './headings';
import { isPlainYield, isYieldStatement, parseServings } from './parseServings';
import { readListMarker } from './readListMarker';
import { splitNumberedText, splitParagraph } from './splitMethod';
import type { DraftEntry, DraftSource, RecipePart } from './types';
import { splitIngredientList } from './splitIngredientList';

const MIN_INLINE_INGREDIENT_COUNT = 3;

interface CleanEntry extends DraftEntry {
  isMarkedHeading: boolean;
}

function cleanEntries(
  entries: readonly DraftEntry[],
  part: RecipePart,
): CleanEntry[] {
  return entries.flatMap(entry =>
    splitLines(entry.text)
      .map(line => collapseSpaces(removeMarkup(line)))
      .flatMap(line => (part === 'steps' ? splitNumberedText(line) : line))
      .map(readListMarker)
      .filter(({ text }) => hasContent(text))
      .map(({ text, marker }) => ({
        ...entry,
        text,
        section: entry.section && trimHeading(collapseSpaces(entry.section)),
        isNumbered: entry.isNumbered || marker?.type === 'number',
        isMarkedHeading: marker?.type === 'heading' && canNameSection(text),
      })),
  );
}

function isHeadingEntry(entry: CleanEntry, nextEntry?: CleanEntry): boolean {
  return (
    nextEntry !== undefined &&
    nextEntry.section === entry.section &&
    !entry.isNumbered &&
    !entry.checkReason &&
    (entry.isMarkedHeading ||
      isSectionHeading(entry.text) ||
      isCapitalizedHeading(entry.text, nextEntry.text))
  );
}

function readEntries(
  sourceEntries: readonly DraftEntry[],
  part: RecipePart,
): DraftEntry[] {
  const isPartName = (text: string) => {
    const heading = readPartHeading(text);
    return heading?.part === part && !heading.qualifier;
  };
  const entries = cleanEntries(sourceEntries, part).filter(
    entry => entry.isNumbered || !isPartName(entry.text),
  );
  let headings: string[] = [];
  let followsHeading = false;
  return entries.flatMap((entry, index) => {
    if (entry.section !== entries[index - 1]?.section) {
      headings = [];
    }
    if (isHeadingEntry(entry, entries[index + 1])) {
      headings = followsHeading ? headings : [];
      headings.push(trimHeading(entry.text));
      followsHeading = true;
      return [];
    }
    followsHeading = false;
    const { section = '' } = entry;
    const names = isPartName(section) ? headings : [section, ...headings];
    return { ...entry, section: names.filter(Boolean).join(': ') };
  });
}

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
