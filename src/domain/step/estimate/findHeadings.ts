import type { StepContent } from '../analyzeStep';
import { getText } from '../grammar/tokenizeText';
import { HEADING_VERBS } from '../words/verbs';

export const MAX_HEADING_TOKEN_COUNT = 6;
const MAX_TITLE_TOKEN_COUNT = 9;
/** A recipe with this many unpunctuated short steps before full sentences gives its steps titles. */
const MIN_TITLE_COUNT = 3;

const getLastText = ({ tokens }: StepContent) =>
  getText(tokens, tokens.length - 1);

/** "Make the sauce" and "To bake the pizza:" announce the steps after them. */
function isSectionHeading(step: StepContent): boolean {
  const { tokens, activities } = step;
  return (
    tokens.length <= MAX_HEADING_TOKEN_COUNT &&
    ([':', '-'].includes(getLastText(step)) ||
      (getText(tokens, 0) === 'to' && activities.length === 2) ||
      activities.every(
        ({ action }) => !action || HEADING_VERBS.has(action.verb),
      ))
  );
}

function hasTitleLength({ tokens }: StepContent, next: StepContent): boolean {
  return (
    tokens.length <= MAX_TITLE_TOKEN_COUNT &&
    next.tokens.length >= 2 * tokens.length
  );
}

function hasTitleStyle(
  step: StepContent,
  next: StepContent | undefined,
): boolean {
  return (
    next !== undefined &&
    hasTitleLength(step, next) &&
    step.tokens[step.tokens.length - 1]?.type === 'word' &&
    getLastText(next) === '.'
  );
}

/** "Whisk dry ingredients." before "In a bowl, whisk the flour and salt." */
function isRestatedBy(
  step: StepContent,
  next: StepContent | undefined,
): boolean {
  if (!next || !hasTitleLength(step, next)) {
    return false;
  }
  const activity = step.activities.find(({ action }) => action);
  if (!activity) {
    return false;
  }
  const name = step.objects.get(activity)?.name ?? '';
  const isGeneric = step.tokens.length === 1 || name.endsWith('ingredients');
  return next.activities.some(
    candidate =>
      candidate.action === activity.action &&
      (isGeneric || next.objects.get(candidate)?.name === name),
  );
}

/** For each of `steps`, whether it only names work that the following steps describe. */
export function findHeadings(steps: readonly StepContent[]): boolean[] {
  const titleFlags = steps.map((step, index) =>
    hasTitleStyle(step, steps[index + 1]),
  );
  const usesTitles = titleFlags.filter(Boolean).length >= MIN_TITLE_COUNT;
  return steps.map(
    (step, index) =>
      step.times.length === 0 &&
      ((usesTitles && titleFlags[index]) ||
        isSectionHeading(step) ||
        isRestatedBy(step, steps[index + 1])),
  );
}
