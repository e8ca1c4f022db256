import { collapseSpaces } from '../../text/plainText';
import { hasContent, removeMarkup, splitLines } from './cleanText';
import {
  canNameSection,
  isCapitalizedHeading,
  isSectionHeading,
  readPartHeading,
  trimHeading,
} from './headings';
import { readListMarker } from './readListMarker';
import { splitNumberedText } from './splitMethod';
import type { DraftEntry, RecipePart } from './types';

const MAX_HEADING_DEPTH = 2;

interface CleanEntry extends DraftEntry {
  isMarkedHeading: boolean;
}

function cleanEntries(
  entries: readonly DraftEntry[],
  part: RecipePart,
): CleanEntry[] {
  return entries.flatMap(entry => {
    const section = entry.section
      ? trimHeading(collapseSpaces(entry.section))
      : '';
    return splitLines(entry.text)
      .map(line => collapseSpaces(removeMarkup(line)))
      .flatMap(line => (part === 'steps' ? splitNumberedText(line) : line))
      .map(readListMarker)
      .filter(({ text }) => hasContent(text))
      .map(({ text, marker }) => ({
        ...entry,
        text,
        section,
        isNumbered: entry.isNumbered || marker?.type === 'number',
        isMarkedHeading: marker?.type === 'heading' && canNameSection(text),
      }));
  });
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

/** One entry per line, without list markers. A heading line becomes the section of the lines below it. */
export function readEntries(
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
    const isTooDeep = followsHeading && headings.length >= MAX_HEADING_DEPTH;
    if (!isTooDeep && isHeadingEntry(entry, entries[index + 1])) {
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
