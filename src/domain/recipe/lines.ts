import { parseStep } from '../step';
import { raiseTimeCheck } from './confirmLine';
import type { Ingredient, Recipe, Step } from './types';

export type LineList = 'ingredients' | 'steps';

/** The fields that an ingredient and a step share. */
export type Line = Ingredient;

export interface LineReference {
  list: LineList;
  id: string;
}

export function findLineIndex(recipe: Recipe, { list, id }: LineReference) {
  return recipe[list].findIndex(line => line.id === id);
}

/** The heading displayed above `lines[index]`; empty unless that line starts a section. */
export function getHeading(lines: readonly Line[], index: number): string {
  const section = lines[index]?.section;
  return section && section !== lines[index - 1]?.section ? section : '';
}

export function spliceItems<Item>(
  items: readonly Item[],
  index: number,
  deleteCount: number,
  insertedItems: readonly Item[] = [],
): Item[] {
  return [
    ...items.slice(0, index),
    ...insertedItems,
    ...items.slice(index + deleteCount),
  ];
}

export const usesOven = (step: Pick<Step, 'usesOven' | 'additionalTask'>) =>
  step.usesOven || Boolean(step.additionalTask?.usesOven);

/** An oven step that states no temperature inherits the one before it. */
function createSteps(lines: Line[], precedingSteps: Step[]): Step[] {
  let temperatureF = precedingSteps.reduce<number | null>(
    (latest, step) => step.ovenTemperatureF ?? latest,
    null,
  );
  return lines.map(line => {
    const parsed = parseStep(line.text);
    temperatureF = parsed.ovenTemperatureF ?? temperatureF;
    return raiseTimeCheck({
      ...parsed,
      ...line,
      ovenTemperatureF: usesOven(parsed) ? temperatureF : null,
      timeConfirmed: false,
    });
  });
}

/** Lines inserted into `steps` are parsed and unconfirmed. */
export function spliceLines(
  recipe: Recipe,
  list: LineList,
  index: number,
  deleteCount: number,
  lines: Line[] = [],
): Recipe {
  const insertedLines =
    list === 'steps' ? createSteps(lines, recipe.steps.slice(0, index)) : lines;
  return {
    ...recipe,
    [list]: spliceItems(recipe[list], index, deleteCount, insertedLines),
  };
}
