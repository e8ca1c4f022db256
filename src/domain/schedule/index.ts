export { type Conflict, findConflicts } from './conflicts';
export { getScaleFactor } from './dish';
export { getActiveMinutes, getTotalMinutes } from './duration';
export { formatTimelineText } from './formatTimelineText';
export {
  addDish,
  type AddDishError,
  cancelMeal,
  copyMeal,
  createMeal,
  hasMovedSteps,
  refreshDish,
  removeDish,
  setDishServeOffset,
  setDishServings,
  setKitchen,
  setMealMode,
  setServeAt,
} from './meal';
export { isMealInPlanning } from './mealState';
export {
  getServeTime,
  getStartTime,
  isMealClosed,
  isStepFinished,
} from './plan';
export { resolveConflicts } from './resolveConflicts';
export { getLanes, getTimeline, type Lane } from './timeline';
export type * from './types';
export { getPlanWarnings, type PlanWarning } from './warnings';
