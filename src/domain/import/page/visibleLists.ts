import { MAX_RECIPE_LINE_COUNT } from '../../limits';
import { isSectionHeading } from '../text/headings';
import { containsElement, findCommonAncestor } from './htmlTree';
import type { LineRole, PageLine } from './lineRoles';

export interface ListKind {
  role: 'ingredients' | 'steps';
  className: RegExp;
  /** True for a line that is evidence of this kind of list; not every item is. */
  isTypicalItem(text: string): boolean;
}

/** Controls and servings may stand between a heading and its first item. */
const MAX_LEADING_LINE_COUNT = 12;
const HEADING_ROLES: LineRole[] = ['ingredients', 'steps', 'end'];

export const isTypicalLine = (line: PageLine, kind: ListKind) =>
  line.role === 'content' && !line.isControl && kind.isTypicalItem(line.text);

function takeUntil(
  lines: PageLine[],
  isEnd: (line: PageLine, index: number) => boolean,
) {
  const endIndex = lines.findIndex(isEnd);
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

/** List items win ties, because the paragraphs around a list are commentary. */
function findItemTag(lines: PageLine[], kind: ListKind): string | undefined {
  const scores = new Map<string, number>();
  for (const { block } of lines.filter(line => isTypicalLine(line, kind))) {
    scores.set(
      block.name,
      (scores.get(block.name) ?? 0) + (block.name === 'li' ? 2 : 1),
    );
  }
  return [...scores].sort((left, right) => right[1] - left[1])[0]?.[0];
}

/** Reads up to the next block's heading, keeping the sections and the items. */
export function readList(lines: PageLine[], kind: ListKind): PageLine[] {
  const listLines = takeUntil(
    lines.slice(0, MAX_RECIPE_LINE_COUNT),
    ({ role }) => role !== kind.role && HEADING_ROLES.includes(role),
  );
  const itemTag = findItemTag(listLines, kind);
  return listLines.filter(({ role, block, isControl }) =>
    role === 'section'
      ? !isControl
      : role === 'content' && block.name === itemTag,
  );
}

/** "h2" ends an "h2" or an "h3" block, unless it reads "For the glaze". */
const isSiblingHeading = (line: PageLine, heading: PageLine) =>
  line.role === 'section' &&
  /^h\dh\d$/.test(line.block.name + heading.block.name) &&
  line.block.name <= heading.block.name &&
  !isSectionHeading(line.text);

/** Reads the list after the line at `headingIndex`, within the element that holds both. */
export function readListAfter(
  lines: PageLine[],
  headingIndex: number,
  kind: ListKind,
): PageLine[] {
  const [heading, ...nextLines] = lines.slice(
    headingIndex,
    headingIndex + MAX_RECIPE_LINE_COUNT,
  );
  const leadingItems = nextLines
    .slice(0, MAX_LEADING_LINE_COUNT)
    .filter(line => isTypicalLine(line, kind));
  const firstItem =
    leadingItems.find(({ block }) => block.name === 'li') ?? leadingItems[0];
  if (!heading || !firstItem) {
    return [];
  }
  const ancestor = findCommonAncestor(heading.block, firstItem.block);
  const container =
    ancestor.name === 'p' ? ancestor.parent ?? ancestor : ancestor;
  const firstIndex = nextLines.indexOf(firstItem);
  const blockLines = takeUntil(
    nextLines,
    (line, index) =>
      !containsElement(container, line.block) ||
      (index > firstIndex && isSiblingHeading(line, heading)),
  );
  return readList(blockLines, kind);
}
