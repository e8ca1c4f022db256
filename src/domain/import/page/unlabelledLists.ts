import { parseIngredient } from '../../amount';
import { MAX_RECIPE_LINE_COUNT } from '../../limits';
import { isInstructionText } from '../../step';
import { hasCookingWord } from '../text/lineKinds';
import type { PageLine } from './lineRoles';

const MAX_ITEM_LENGTH = 160;

/** "2 cups rice" or "½ lemon", but not "1. Boil", "12 May 2024" or "4.5 stars". */
const MEASURED_ITEM =
  /^\p{N}[\p{N} ,./–-]{0,8}(?<![.,/–-] ?)\p{L}(?!.*\b(?:19|20)\d\d\b)/u;

const isMeasured = (line: PageLine) =>
  line.role === 'content' && !line.isControl && MEASURED_ITEM.test(line.text);

const canBeItem = (line: PageLine, tagName: string) =>
  line.role === 'content' &&
  line.block.name === tagName &&
  line.text.length <= MAX_ITEM_LENGTH &&
  (isMeasured(line) || !/[.!?]$/.test(line.text));

/** Tells an ingredient list from other short lines with numbers, such as ratings and prices. */
export function hasIngredientAmounts(list: PageLine[]): boolean {
  const amounts = list
    .slice(0, MAX_RECIPE_LINE_COUNT)
    .map(({ text }) => parseIngredient(text))
    .filter(({ quantity }) => quantity !== null);
  const unitCount = amounts.filter(({ unit }) => unit !== null).length;
  const isMostlyAmounts =
    amounts.length >= 2 && amounts.length > list.length / 2;
  return unitCount >= (isMostlyAmounts ? 1 : 2);
}

/** Finds the run of short lines in the same kind of element that has the most amounts. */
export function findMeasuredRun(lines: PageLine[]): PageLine[] {
  const runs: PageLine[][] = [];
  let run: PageLine[] = [];
  for (const line of lines) {
    const tagName = run[0]?.block.name;
    if (tagName && (line.role === 'section' || canBeItem(line, tagName))) {
      run.push(line);
    } else {
      run = isMeasured(line) && canBeItem(line, line.block.name) ? [line] : [];
      if (run.length > 0) {
        runs.push(run);
      }
    }
  }
  const [best] = runs
    .map(items => ({ items, measuredCount: items.filter(isMeasured).length }))
    .sort((left, right) => right.measuredCount - left.measuredCount);
  return best?.items ?? [];
}

const isCookingInstruction = ({ text, isControl }: PageLine) =>
  !isControl && hasCookingWord(text) && isInstructionText(text);

/** Finds the sibling lines that hold the most cooking instructions, from the first of those on. */
export function findInstructionRun(lines: PageLine[]): PageLine[] {
  const runs: PageLine[][] = [];
  for (const line of lines.filter(({ role }) => role === 'content')) {
    const run = runs.at(-1);
    const runBlock = run?.[0]?.block;
    if (
      runBlock?.parent === line.block.parent &&
      runBlock.name === line.block.name
    ) {
      run?.push(line);
    } else {
      runs.push([line]);
    }
  }
  const [best] = runs
    .map(items => ({ items, flags: items.map(isCookingInstruction) }))
    .map(run => ({ ...run, count: run.flags.filter(Boolean).length }))
    .sort((left, right) => right.count - left.count);
  if (!best?.count) {
    return [];
  }
  // A list holds only steps, while paragraphs have commentary around them.
  const isStep = best.items.map(({ text }) => isInstructionText(text));
  return best.items[0]?.block.name === 'li'
    ? best.items
    : best.items.slice(isStep.indexOf(true), isStep.lastIndexOf(true) + 1);
}
