import { foldText } from './cleanText';
import type { DescribedLine } from './describeLines';
import type { LineGroup } from './groupLines';
import { canNameSection, isSectionHeading, trimHeading } from './headings';
import { isYieldStatement } from './parseServings';
import { mergeLines } from './mergeLines';
import type { DraftEntry } from './types';
import { COMPONENT_NAMES } from './vocabulary';

const MAX_PLAIN_INGREDIENT_WORD_COUNT = 6;
const COMPONENT_NAME = new RegExp(`^(?:${COMPONENT_NAMES})$`);

type Role = 'entry' | 'section' | 'continuation' | 'note';

interface ListContext {
  nextLine?: DescribedLine;
  /** The kind of marker that the group's items have, or null for plain lines. */
  listType: 'number' | 'bullet' | null;
  isBetweenItems: boolean;
  /** The last marked item above the line. */
  lastItem?: DescribedLine;
  /** The line is below the directions, and a note has come between. */
  isAfterword: boolean;
}

function getListType({ lines }: LineGroup): ListContext['listType'] {
  const countLines = (type: string) =>
    lines.filter(line => line.marker?.type === type).length;
  if (countLines('number') >= Math.min(2, lines.length)) {
    return 'number';
  }
  return countLines('bullet') * 2 >= lines.length ? 'bullet' : null;
}

function isSectionName(
  line: DescribedLine,
  { nextLine, listType }: ListContext,
): boolean {
  if (!nextLine || line.marker?.type === 'number' || line.checkReason) {
    return false;
  }
  const precedesItem =
    !line.marker && !line.hasAmount && nextLine.marker?.type === listType;
  return (
    line.isSection ||
    (canNameSection(line.text) &&
      (precedesItem ||
        (nextLine.hasAmount && COMPONENT_NAME.test(foldText(line.text)))))
  );
}

function getIngredientRole(
  line: DescribedLine,
  { listType }: ListContext,
): Role {
  const isProse =
    line.wordCount > MAX_PLAIN_INGREDIENT_WORD_COUNT &&
    !/^\p{N}/u.test(line.text);
  const isRemark =
    listType !== null && !line.marker && (isProse || line.isSentence);
  return isRemark && !line.checkReason ? 'note' : 'entry';
}

function getStepRole(line: DescribedLine, context: ListContext): Role {
  const { listType, isBetweenItems, lastItem, isAfterword } = context;
  if (isAfterword && !line.checkReason) {
    return 'note';
  }
  if (listType === null || line.marker?.type === listType) {
    return 'entry';
  }
  // Anything between two items stays in the first, so the numbers match the source.
  const isUnderLabel =
    /\p{L}/u.test(lastItem?.marker?.style ?? '') && line.isInstruction;
  const isAttached =
    lastItem &&
    (line.marker
      ? line.indentWidth > lastItem.indentWidth
      : !line.followsBlankLine && !line.isInstruction);
  if (isBetweenItems || isUnderLabel || isAttached) {
    return 'continuation';
  }
  return line.isInstruction || line.checkReason || line.marker
    ? 'entry'
    : 'note';
}

/** The entries of an ingredients or steps group, and the lines that they used. */
export function collectEntries(group: LineGroup): {
  entries: DraftEntry[];
  usedLines: DescribedLine[];
} {
  const { lines, zone, headingLine } = group;
  const listType = getListType(group);
  const itemFlags = lines.map(line => line.marker?.type === listType);
  const firstItemIndex = itemFlags.indexOf(true);
  const lastItemIndex = itemFlags.lastIndexOf(true);
  const lastStepIndex =
    lastItemIndex < 0
      ? lines.map(line => line.isInstruction).lastIndexOf(true)
      : lastItemIndex;
  let isAfterword = false;
  const qualifier = headingLine?.heading?.qualifier ?? '';
  const getRole = zone === 'ingredients' ? getIngredientRole : getStepRole;
  const entries: DraftEntry[] = [];
  const usedLines: DescribedLine[] = [];
  let section =
    isSectionHeading(qualifier) && !isYieldStatement(qualifier)
      ? qualifier
      : undefined;
  let sectionLine = section ? headingLine : null;
  lines.forEach((line, index) => {
    const isBelowSteps = lastStepIndex >= 0 && index > lastStepIndex;
    isAfterword ||= isBelowSteps && line.followsNote;
    const context = {
      isAfterword,
      lastItem: isBelowSteps ? lines[lastItemIndex] : undefined,
      nextLine: lines[index + 1],
      listType,
      isBetweenItems: index > firstItemIndex && index < lastItemIndex,
    };
    const role = isSectionName(line, context)
      ? 'section'
      : getRole(line, context);
    isAfterword ||= isBelowSteps && role === 'note';
    const previousEntry = sectionLine ? undefined : entries.at(-1);
    if (role === 'section') {
      section = trimHeading(line.text);
      sectionLine = line;
    } else if (role === 'continuation' && previousEntry) {
      entries[entries.length - 1] = mergeLines(previousEntry, line);
      usedLines.push(line);
    } else if (role !== 'note') {
      const { text, checkReason, sourceRegion } = line;
      const isNumbered = zone === 'steps' && line.marker?.type === 'number';
      entries.push({ text, section, checkReason, sourceRegion, isNumbered });
      usedLines.push(line, ...(sectionLine ? [sectionLine] : []));
      sectionLine = null;
    }
  });
  return { entries, usedLines };
}
