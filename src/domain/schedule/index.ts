export { getScaleFactor } from './dish';
export { getActiveMinutes, getTotalMinutes } from './duration';
export {
  addDish,
  type AddDishError,
  cancelMeal,
  copyMeal,
  createMeal,
  isMealInPlanning,
  refreshDish,
  removeDish,
  setDishServeOffset,
  setDishServings,
  setKitchen,
  setMealMode,
  setServeAt,
} from './meal';
export {
  getDishServeTime,
  getServeTime,
  getStartTime,
  isMealClosed,
  isStepFinished,
} from './plan';
export { getLanes, getTimeline, type Lane } from './timeline';
export type * from './types';
export { type Conflict, findConflicts } from './conflicts';
export { resolveConflicts } from './resolveConflicts';
export { getPlanWarnings, type PlanWarning } from './warnings';
