import { findElements, type HtmlElement } from './htmlTree';
import { EMPTY_SOURCE, type RecipeSource } from './recipeSource';
import { splitSections } from './sections';
import { getTextLines, type TextLine } from './textLines';
import {
  type ListKind,
  matchesHeading,
  readListAfter,
  readListIn,
} from './visibleLists';
import {
  INGREDIENTS_CLASS,
  INGREDIENTS_HEADING,
  STEPS_CLASS,
  STEPS_HEADING,
  YIELD_LINE,
} from './words';

const MAX_CANDIDATE_COUNT = 12;

const INGREDIENTS: ListKind = {
  heading: INGREDIENTS_HEADING,
  className: INGREDIENTS_CLASS,
  isItem: ({ text, isControl }) =>
    !isControl &&
    text.length <= 160 &&
    /^.{0,40}\p{N}/u.test(text) &&
    /\p{L}{2}/u.test(text) &&
    !YIELD_LINE.test(text),
};

const STEPS: ListKind = {
  heading: STEPS_HEADING,
  className: STEPS_CLASS,
  isItem: ({ text, isControl }) =>
    !isControl &&
    (text.length >= 60 || (text.length >= 20 && /[.!。]$/.test(text))),
};

function findList(
  root: HtmlElement,
  lines: TextLine[],
  kind: ListKind,
): TextLine[] {
  const afterHeadings = lines
    .flatMap((line, index) =>
      matchesHeading(line, kind.heading) ? [index] : [],
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(index => readListAfter(lines, index, kind));
  const inContainers = findElements(
    root,
    ({ name, attributes }) =>
      name !== 'body' &&
      kind.className.test(`${attributes.class} ${attributes.id}`),
  )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(element => readListIn(getTextLines(element), kind));
  const computeScore = (list: TextLine[]) =>
    list.reduce((score, line) => score + (kind.isItem(line) ? 1 : -0.2), 0);
  return [...afterHeadings, ...inContainers].reduce(
    (best, list) => (computeScore(list) > computeScore(best) ? list : best),
    [],
  );
}

export function readVisibleText(root: HtmlElement): RecipeSource {
  const lines = getTextLines(root);
  return {
    ...EMPTY_SOURCE,
    yieldText: lines.find(line => YIELD_LINE.test(line.text))?.text ?? '',
    ingredients: splitSections(findList(root, lines, INGREDIENTS)),
    steps: splitSections(findList(root, lines, STEPS)),
  };
}
