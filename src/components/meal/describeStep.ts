import { findMentionedIngredients, scaleStepText } from '../../domain/amount';
import { getScaleFactor, type TimelineEntry } from '../../domain/schedule';
import { describeIngredient } from '../recipe/IngredientText';

export function getScaledText({ step, dish }: TimelineEntry): string {
  return scaleStepText(step.text, dish.ingredientTexts, getScaleFactor(dish));
}

/** The unscaled ingredient lines that the step mentions. */
export function getMentionedLines({ step, dish }: TimelineEntry): string[] {
  return findMentionedIngredients(step.text, dish.ingredientTexts, {
    ingredientSections: dish.ingredientSections,
    stepSection: step.section,
  }).flatMap(index => dish.ingredientTexts[index] ?? []);
}

/** What StepIngredients displays, as one phrase for a screen reader. */
export function describeMentionedLines(entry: TimelineEntry): string {
  const factor = getScaleFactor(entry.dish);
  return getMentionedLines(entry)
    .map(text => describeIngredient(text, factor))
    .join('; ');
}
