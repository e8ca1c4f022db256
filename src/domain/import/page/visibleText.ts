import { findElements, type HtmlElement } from './htmlTree';
import { addLineRoles, type PageLine } from './lineRoles';
import { EMPTY_SOURCE, type RecipeSource } from './recipeSource';
import { splitSections } from './sections';
import { getTextLines } from './textLines';
import {
  isTypicalLine,
  type ListKind,
  readList,
  readListAfter,
} from './visibleLists';
import { INGREDIENT_CLASSES, STEP_CLASSES } from './words';

const MAX_CANDIDATE_COUNT = 12;

const INGREDIENTS: ListKind = {
  role: 'ingredients',
  className: new RegExp(INGREDIENT_CLASSES, 'i'),
  isTypicalItem: text =>
    text.length <= 160 && /^.{0,40}\p{N}/u.test(text) && /\p{L}{2}/u.test(text),
};

const STEPS: ListKind = {
  role: 'steps',
  className: new RegExp(STEP_CLASSES, 'i'),
  isTypicalItem: text =>
    text.length >= 60 || (text.length >= 20 && /[.!。]$/.test(text)),
};

function findList(
  root: HtmlElement,
  lines: PageLine[],
  kind: ListKind,
): PageLine[] {
  const afterHeadings = lines
    .flatMap((line, index) => (line.role === kind.role ? [index] : []))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(index => readListAfter(lines, index, kind));
  const inContainers = findElements(
    root,
    ({ name, attributes }) =>
      name !== 'body' &&
      kind.className.test(`${attributes.class} ${attributes.id}`),
  )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(element => readList(addLineRoles(getTextLines(element)), kind));
  const computeScore = (list: PageLine[]) =>
    list.reduce(
      (score, line) => score + (isTypicalLine(line, kind) ? 1 : -0.2),
      0,
    );
  return [...afterHeadings, ...inContainers].reduce(
    (best, list) => (computeScore(list) > computeScore(best) ? list : best),
    [],
  );
}

export function readVisibleText(root: HtmlElement): RecipeSource {
  const lines = addLineRoles(getTextLines(root));
  return {
    ...EMPTY_SOURCE,
    yieldText: lines.find(line => line.role === 'yield')?.text ?? '',
    ingredients: splitSections(findList(root, lines, INGREDIENTS)),
    steps: splitSections(findList(root, lines, STEPS)),
  };
}
