import { parseStep } from '../../step';
import type { DescribedLine } from './describeLine';
import { hasCookingWord, isChatText, startsWithAmount } from './lineKinds';
import type { RecipeReading } from './readRecipeLines';

const MAX_INGREDIENT_WORD_COUNT = 12;
/** Enough steps to decide; the rest are not parsed twice. */
const MAX_EXAMINED_STEP_COUNT = 30;

const isAmountLine = (line: DescribedLine) =>
  line.hasAmount &&
  line.wordCount <= MAX_INGREDIENT_WORD_COUNT &&
  (line.hasUnit || startsWithAmount(line.text)) &&
  !isChatText(line.text);

/** Excludes the imperatives of other texts, such as "Enter your password". */
function isCookingStep(line: DescribedLine): boolean {
  if (!line.isInstruction || isChatText(line.text)) {
    return false;
  }
  return parseStep(line.text).usesHeat || hasCookingWord(line.text);
}

/** True when the text is a recipe, or clearly the ingredients or the directions of one. */
export function isRecipe({ source, lines, groups }: RecipeReading): boolean {
  const [ingredientLines = [], stepLines = []] = ['ingredients', 'steps'].map(
    zone =>
      groups.filter(group => group.zone === zone).flatMap(group => group.lines),
  );
  const hasHeading = (part: string) =>
    groups.some(
      group => group.zone === part && group.headingLine?.heading?.part === part,
    );
  const amountCount = ingredientLines.filter(isAmountLine).length;
  const unitCount = ingredientLines.filter(
    line => line.hasUnit && isAmountLine(line),
  ).length;
  const examinedLines = stepLines.slice(0, MAX_EXAMINED_STEP_COUNT);
  const cookingStepCount = examinedLines.filter(isCookingStep).length;
  const hasIngredientList =
    (hasHeading('ingredients') &&
      (amountCount > 0 ||
        hasHeading('steps') ||
        cookingStepCount > 0 ||
        ingredientLines.length * 2 >= lines.length)) ||
    (unitCount >= 2 && amountCount * 4 >= ingredientLines.length) ||
    (unitCount >= 1 &&
      amountCount >= 2 &&
      amountCount * 2 >= ingredientLines.length);
  const hasDirections =
    cookingStepCount > 0 &&
    (hasHeading('steps') ||
      amountCount * 4 > ingredientLines.length ||
      (cookingStepCount * 3 >= examinedLines.length &&
        (cookingStepCount >= 3 ||
          (stepLines.length + ingredientLines.length) * 3 >= lines.length)));
  return (
    (hasIngredientList && source.ingredients.length > 0) ||
    (hasDirections && source.steps.length > 0)
  );
}
