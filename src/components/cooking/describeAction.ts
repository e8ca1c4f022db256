import type { CookingAction } from '../../domain/cooking';
import type { Meal } from '../../domain/schedule';

const ACTION_NAMES: Record<CookingAction['type'], string> = {
  startCooking: 'Start cooking',
  startStep: 'Start',
  pauseStep: 'Pause',
  addTime: 'Add time',
  startNextTimer: 'Start next timer',
  completeStep: 'Done',
  skipStep: 'Skip',
  skipDish: 'Skip this dish',
  finishMeal: 'Finish meal',
  dismissAlarm: 'Stop',
  applyDelay: 'Running late',
  serveAtEarliestTime: 'New dinner time',
  resolveConflicts: 'Fix it',
  resolveConflictsWithDelay: 'Fix it',
};

/** The action's button label in quotes, and the step that it applied to. */
export function describeAction(action: CookingAction, meal: Meal): string {
  const name = `“${ACTION_NAMES[action.type]}”`;
  const step =
    'stepId' in action && meal.steps.find(({ id }) => id === action.stepId);
  return step ? `${name} for ${step.label}` : name;
}
