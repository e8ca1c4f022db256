import { MAX_RECIPE_LINE_COUNT } from '../../limits';
import {
  containsElement,
  findCommonAncestor,
  type HtmlElement,
} from './htmlTree';
import type { LineRole, PageLine } from './lineRoles';

export interface ListKind {
  role: 'ingredients' | 'steps';
  className: RegExp;
  /** True for a line that is evidence of this kind of list; not every item is. */
  isTypicalItem(text: string): boolean;
}

/** Controls and servings may stand between a heading and its first item. */
const MAX_LEADING_LINE_COUNT = 12;
const HEADING_ROLES: LineRole[] = ['ingredients', 'steps', 'notes', 'end'];

export const isTypicalLine = (line: PageLine, kind: ListKind) =>
  line.role === 'content' && !line.isControl && kind.isTypicalItem(line.text);

function findFirstItem(lines: PageLine[], kind: ListKind) {
  return lines
    .slice(0, MAX_LEADING_LINE_COUNT)
    .find(line => isTypicalLine(line, kind));
}

/** Reads up to the next block's heading, keeping the lines in the same kind of element as the first item. */
export function readList(lines: PageLine[], kind: ListKind): PageLine[] {
  const itemTag = findFirstItem(lines, kind)?.block.name;
  const list: PageLine[] = [];
  for (const line of lines.slice(0, MAX_RECIPE_LINE_COUNT)) {
    if (HEADING_ROLES.includes(line.role) && line.role !== kind.role) {
      break;
    }
    if (
      line.role === 'section'
        ? !line.isControl
        : line.role === 'content' && line.block.name === itemTag
    ) {
      list.push(line);
    }
  }
  return list;
}

/** Reads the list after the heading at `headingIndex`, within the element that holds both. */
export function readListAfter(
  lines: PageLine[],
  headingIndex: number,
  kind: ListKind,
): PageLine[] {
  const [heading, ...nextLines] = lines.slice(
    headingIndex,
    headingIndex + MAX_RECIPE_LINE_COUNT,
  );
  const firstItem = findFirstItem(nextLines, kind);
  if (!heading || !firstItem) {
    return [];
  }
  const ancestor: HtmlElement = findCommonAncestor(
    heading.block,
    firstItem.block,
  );
  const container =
    ancestor.name === 'p' ? ancestor.parent ?? ancestor : ancestor;
  return readList(
    nextLines.filter(line => containsElement(container, line.block)),
    kind,
  );
}
