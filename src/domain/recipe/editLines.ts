import { mergeRegions } from '../import/text/mergeLines';
import { setStepText } from '../step';
import { splitTextLines } from '../text/plainText';
import { clearCheck, hasTextCheck } from './confirmLine';
import { updateStep } from './editSteps';
import {
  findLineIndex,
  getHeading,
  spliceItems,
  spliceLines,
  type Line,
  type LineList,
  type LineReference,
} from './lines';
import type { Recipe } from './types';

/** Appends one line for each line of `text`, in the list's last section. */
export function addLines(
  recipe: Recipe,
  list: LineList,
  text: string,
  createId: () => string,
): Recipe {
  const section = recipe[list].at(-1)?.section;
  const lines = splitTextLines(text).map(lineText => ({
    id: createId(),
    text: lineText,
    section,
    checkFlag: false,
  }));
  return spliceLines(recipe, list, recipe[list].length, 0, lines);
}

/** A change resolves the line's text Check. Line breaks in `text` split the line. */
export function setLineText(
  recipe: Recipe,
  reference: LineReference,
  text: string,
  createId: () => string,
): Recipe {
  const { list, id } = reference;
  const index = findLineIndex(recipe, reference);
  const line = recipe[list][index];
  if (!line || text.trim() === line.text.trim()) {
    return recipe;
  }
  const texts = splitTextLines(text);
  if (list === 'steps' && texts.length === 1) {
    return updateStep(recipe, id, step => setStepText(step, text.trim()));
  }
  const lines = texts.map((lineText, textIndex) => ({
    id: textIndex === 0 ? id : createId(),
    text: lineText,
    section: line.section,
    sourceRegion: line.sourceRegion,
    checkFlag: false,
  }));
  return spliceLines(recipe, list, index, 1, lines);
}

/** Starts a section at `index`. An empty `heading` joins its lines to the section above. */
export function setHeading(
  recipe: Recipe,
  list: LineList,
  index: number,
  heading: string,
): Recipe {
  const lines: Line[] = recipe[list];
  if (heading === getHeading(lines, index)) {
    return recipe;
  }
  const section = heading || lines[index - 1]?.section;
  let isInSection = true;
  return {
    ...recipe,
    [list]: lines.map((line, lineIndex) => {
      if (lineIndex < index) {
        return line;
      }
      isInSection &&= line.section === lines[index]?.section;
      return isInSection ? { ...line, section } : line;
    }),
  };
}

export function confirmIngredient(recipe: Recipe, id: string): Recipe {
  return {
    ...recipe,
    ingredients: recipe.ingredients.map(line =>
      line.id === id ? clearCheck(line) : line,
    ),
  };
}

/** The result keeps a text Check of either line. */
export function mergeWithNextLine(
  recipe: Recipe,
  reference: LineReference,
): Recipe {
  const index = findLineIndex(recipe, reference);
  const first = recipe[reference.list][index];
  const second = recipe[reference.list][index + 1];
  if (!first || !second) {
    return recipe;
  }
  const flaggedLine = [first, second].find(hasTextCheck);
  return spliceLines(recipe, reference.list, index, 2, [
    {
      id: first.id,
      text: `${first.text} ${second.text}`,
      section: first.section,
      checkFlag: flaggedLine !== undefined,
      checkReason: flaggedLine?.checkReason,
      sourceRegion: first.sourceRegion
        ? mergeRegions(first.sourceRegion, second.sourceRegion)
        : second.sourceRegion,
    },
  ]);
}

export function deleteLine(recipe: Recipe, reference: LineReference): Recipe {
  const index = findLineIndex(recipe, reference);
  return index < 0 ? recipe : spliceLines(recipe, reference.list, index, 1);
}

/** Undoes `deleteLine(previous, reference)` without reverting the edits made since. */
export function restoreLine(
  recipe: Recipe,
  previous: Recipe,
  reference: LineReference,
): Recipe {
  const { list } = reference;
  const index = findLineIndex(previous, reference);
  const line = previous[list][index];
  const isDeleted =
    recipe.id === previous.id && findLineIndex(recipe, reference) < 0;
  return line && isDeleted
    ? { ...recipe, [list]: spliceItems(recipe[list], index, 0, [line]) }
    : recipe;
}
