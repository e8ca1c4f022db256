import { findElements, type HtmlElement } from './htmlTree';
import { type PageLine, readPageLines } from './lineRoles';
import { EMPTY_SOURCE, type RecipeSource } from './recipeSource';
import { splitSections } from './sections';
import {
  findInstructionRun,
  findMeasuredRun,
  hasIngredientAmounts,
} from './unlabelledLists';
import {
  isTypicalLine,
  type ListKind,
  readList,
  readListAfter,
} from './visibleLists';
import { INGREDIENT_CLASSES, STEP_CLASSES } from './words';

const MAX_CANDIDATE_COUNT = 12;
const MAX_YIELD_DISTANCE = 40;
const ATYPICAL_LINE_SCORE = -0.2;

const INGREDIENTS: ListKind = {
  role: 'ingredients',
  className: new RegExp(INGREDIENT_CLASSES, 'i'),
  isTypicalItem: text =>
    text.length <= 160 && /^.{0,40}\p{N}/u.test(text) && /\p{L}/u.test(text),
};

const STEPS: ListKind = {
  role: 'steps',
  className: new RegExp(STEP_CLASSES, 'i'),
  isTypicalItem: text =>
    text.length >= 60 || (text.length >= 15 && /[.!。]$/.test(text)),
};

function selectBestList(lists: PageLine[][], kind: ListKind): PageLine[] {
  const computeScore = (list: PageLine[]) =>
    list.reduce(
      (score, line) =>
        score + (isTypicalLine(line, kind) ? 1 : ATYPICAL_LINE_SCORE),
      0,
    );
  return lists.reduce(
    (best, list) => (computeScore(list) > computeScore(best) ? list : best),
    [],
  );
}

/** Finds the list that a heading or a class name announces. */
function findLabelledList(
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
    .map(element => readList(readPageLines(element), kind));
  // A blog post tells the recipe loosely first; its recipe card has both.
  const cards = afterHeadings.filter(list =>
    inContainers.some(other => other.at(-1)?.block === list.at(-1)?.block),
  );
  const card = selectBestList(cards, kind);
  return card.length > 1
    ? card
    : selectBestList([...afterHeadings, ...inContainers], kind);
}

function findIngredients(root: HtmlElement, lines: PageLine[]): PageLine[] {
  const labelledList = findLabelledList(root, lines, INGREDIENTS);
  // A labelled list needs no known unit ("3 eggs") when most of its lines start with a count.
  const countedLineCount = labelledList.filter(({ text }) =>
    /^\p{N}[\p{N}/]* /u.test(text),
  ).length;
  const isCounted =
    countedLineCount >= 2 && countedLineCount * 2 >= labelledList.length;
  if (isCounted || hasIngredientAmounts(labelledList)) {
    return labelledList;
  }
  const run = findMeasuredRun(lines);
  return hasIngredientAmounts(run) ? run : [];
}

/** Compares by content, because a container's lines are rendered separately from the page's. */
function findLineIndex(lines: PageLine[], line?: PageLine): number {
  return lines.findIndex(
    ({ block, text }) => block === line?.block && text === line.text,
  );
}

/** Only a yield near the ingredients counts: teasers for other recipes have their own. */
function findYieldText(lines: PageLine[], ingredientIndex: number): string {
  const nearbyLines = lines.slice(
    Math.max(0, ingredientIndex - MAX_YIELD_DISTANCE),
    ingredientIndex + 1,
  );
  return nearbyLines.filter(line => line.role === 'yield').at(-1)?.text ?? '';
}

function findSteps(
  root: HtmlElement,
  lines: PageLine[],
  ingredients: PageLine[],
): PageLine[] {
  const labelledList = findLabelledList(root, lines, STEPS);
  const lastIngredient = ingredients
    .filter(line => line.role === 'content')
    .at(-1);
  if (labelledList.length > 0 || !lastIngredient) {
    return labelledList;
  }
  const lastIndex = findLineIndex(lines, lastIngredient);
  return lastIndex === -1 ? [] : readListAfter(lines, lastIndex, STEPS);
}

/** A step's number is often an element of its own, which leaves it without punctuation. */
function removeStepNumbers(steps: PageLine[]): PageLine[] {
  let nextNumber = 1;
  return steps.map(line => {
    const number = Number(/^(\d+) (?=\P{Ll})/u.exec(line.text)?.[1]);
    if (number !== nextNumber && number !== 1) {
      return line;
    }
    nextNumber = number + 1;
    return { ...line, text: line.text.slice(`${number} `.length) };
  });
}

/** With `requiresSteps`, steps need neither a label nor a visible ingredient list. */
export function readVisibleText(
  root: HtmlElement,
  requiresSteps: boolean,
): RecipeSource {
  const lines = readPageLines(root);
  const ingredients = findIngredients(root, lines);
  const steps = findSteps(root, lines, ingredients);
  return {
    ...EMPTY_SOURCE,
    yieldText: findYieldText(lines, findLineIndex(lines, ingredients[0])),
    ingredients: splitSections(ingredients),
    steps: splitSections(
      removeStepNumbers(
        steps.length === 0 && requiresSteps ? findInstructionRun(lines) : steps,
      ),
    ),
  };
}
