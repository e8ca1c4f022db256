import { MAX_RECIPE_LINE_COUNT } from '../../limits';
import type { HtmlElement } from './htmlTree';
import { isHeading } from './sections';
import type { TextLine } from './textLines';
import {
  END_HEADING,
  INGREDIENTS_HEADING,
  INTERFACE_LINE,
  NOTES_HEADING,
  STEPS_HEADING,
} from './words';

/** Controls and servings may stand between a heading and its first item. */
const MAX_LEADING_LINE_COUNT = 12;
const MAX_PLAIN_HEADING_WORD_COUNT = 3;
const MAX_HEADING_LENGTH = 80;

export function matchesHeading(line: TextLine, pattern: RegExp): boolean {
  return (
    line.text.length <= MAX_HEADING_LENGTH &&
    pattern.test(line.text) &&
    (isHeading(line) ||
      line.text.split(' ').length <= MAX_PLAIN_HEADING_WORD_COUNT)
  );
}

const endsList = (line: TextLine, ownHeading: RegExp) =>
  [INGREDIENTS_HEADING, STEPS_HEADING, NOTES_HEADING, END_HEADING].some(
    pattern => pattern !== ownHeading && matchesHeading(line, pattern),
  );

function containsElement(
  ancestor: HtmlElement,
  element: HtmlElement | null,
): boolean {
  return (
    element !== null &&
    (element === ancestor || containsElement(ancestor, element.parent))
  );
}

function findCommonAncestor(
  left: HtmlElement,
  right: HtmlElement,
): HtmlElement {
  return containsElement(left, right) || !left.parent
    ? left
    : findCommonAncestor(left.parent, right);
}

const isContent = (line: TextLine, ownHeading: RegExp) =>
  !INTERFACE_LINE.test(line.text) &&
  !(matchesHeading(line, ownHeading) && line.text.split(' ').length <= 2);

/** Keeps the headings, and the lines in the same kind of element as `firstItem`. */
function selectItems(
  lines: TextLine[],
  firstItem: TextLine,
  ownHeading: RegExp,
): TextLine[] {
  const endIndex = lines.findIndex(line => endsList(line, ownHeading));
  return lines
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .filter(
      line =>
        isContent(line, ownHeading) &&
        (line.block.name === firstItem.block.name ||
          (isHeading(line) && !line.isControl)),
    );
}

export interface ListKind {
  heading: RegExp;
  className: RegExp;
  isItem(line: TextLine): boolean;
}

function findFirstItem(
  lines: TextLine[],
  kind: ListKind,
): TextLine | undefined {
  const items = lines
    .slice(0, MAX_LEADING_LINE_COUNT)
    .filter(
      line =>
        !isHeading(line) && isContent(line, kind.heading) && kind.isItem(line),
    );
  return items[0];
}

/** Reads the list after the heading at `headingIndex`, within the element that holds both. */
export function readListAfter(
  lines: TextLine[],
  headingIndex: number,
  kind: ListKind,
): TextLine[] {
  const heading = lines[headingIndex];
  const nextLines = lines.slice(
    headingIndex + 1,
    headingIndex + 1 + MAX_RECIPE_LINE_COUNT,
  );
  const firstItem = findFirstItem(nextLines, kind);
  if (!heading || !firstItem) {
    return [];
  }
  const ancestor = findCommonAncestor(heading.block, firstItem.block);
  const container =
    ancestor.name === 'p' ? ancestor.parent ?? ancestor : ancestor;
  return selectItems(
    nextLines.filter(line => containsElement(container, line.block)),
    firstItem,
    kind.heading,
  );
}

/** Reads the list in the lines of a container. */
export function readListIn(lines: TextLine[], kind: ListKind): TextLine[] {
  const firstItem = findFirstItem(lines, kind);
  return firstItem
    ? selectItems(
        lines.slice(0, MAX_RECIPE_LINE_COUNT),
        firstItem,
        kind.heading,
      )
    : [];
}
