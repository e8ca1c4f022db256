import { parseStep } from '../../step';
import type { DescribedLine } from './describeLines';
import type { LineGroup } from './groupLines';
import { hasCookingWord, startsWithAmount } from './lineKinds';
import type { RecipeReading } from './readRecipeLines';

const MAX_INGREDIENT_WORD_COUNT = 12;
/** Enough steps to decide; the rest are not parsed twice. */
const MAX_EXAMINED_STEP_COUNT = 30;
/** This many cooking instructions are directions, whatever surrounds them. */
const DECISIVE_STEP_COUNT = 3;

const isAmountLine = (line: DescribedLine) =>
  (line.hasUnit || startsWithAmount(line.text)) &&
  line.wordCount <= MAX_INGREDIENT_WORD_COUNT &&
  !line.isChat;

/** 0 for the imperatives of other texts, such as "Press the button for 10 seconds". */
function countCookingSigns({
  text,
  isInstruction,
  hasDuration,
  isChat,
}: DescribedLine): number {
  if (!isInstruction || isChat) {
    return 0;
  }
  const signCount =
    Number(parseStep(text).usesHeat) + Number(hasCookingWord(text));
  return signCount && signCount + Number(hasDuration);
}

function selectZone(
  groups: readonly LineGroup[],
  zone: 'ingredients' | 'steps',
) {
  const zoneGroups = groups.filter(group => group.zone === zone);
  return {
    lines: zoneGroups.flatMap(group => group.lines),
    hasHeading: zoneGroups.some(
      group => group.headingLine?.heading?.part === zone,
    ),
  };
}

/** True when the text is a recipe, or clearly the ingredients or the directions of one. */
export function isRecipe({ lines, groups }: RecipeReading): boolean {
  const ingredients = selectZone(groups, 'ingredients');
  const steps = selectZone(groups, 'steps');
  const amountLines = ingredients.lines.filter(isAmountLine);
  const unitCount = amountLines.filter(line => line.hasUnit).length;
  const amountShare = amountLines.length / ingredients.lines.length;
  const bodyShare =
    (ingredients.lines.length + steps.lines.length) / lines.length;
  const hasIngredientList = ingredients.hasHeading
    ? amountLines.length > 0 || steps.lines.length > 0 || bodyShare >= 1 / 2
    : (unitCount >= 2 && amountShare >= 1 / 4) ||
      (unitCount >= 1 && amountLines.length >= 2 && amountShare >= 1 / 2);
  if (hasIngredientList) {
    return true;
  }
  const signCounts = steps.lines
    .slice(0, MAX_EXAMINED_STEP_COUNT)
    .map(countCookingSigns);
  const cookingStepCount = signCounts.filter(Boolean).length;
  const cookingShare = cookingStepCount / signCounts.length;
  if (steps.hasHeading || amountShare > 1 / 4) {
    return cookingStepCount > 0;
  }
  if (cookingStepCount >= DECISIVE_STEP_COUNT) {
    return cookingShare >= 1 / 5;
  }
  const evidenceCount =
    signCounts.reduce((total, count) => total + count, 0) +
    Number(ingredients.lines.length >= 2);
  const minCookingShare = ingredients.lines.length >= 2 ? 1 / 4 : 1 / 2;
  return (
    evidenceCount >= 2 && cookingShare >= minCookingShare && bodyShare >= 1 / 3
  );
}
