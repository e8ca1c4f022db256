export { ADVANCE_PREP_STEP_ID, getExpectedAlarms } from './alarms';
export { applyCookingAction } from './applyCookingAction';
export { getLockScreenContent } from './lockScreen';
export { getNextSteps, type NextStep } from './nextSteps';
export {
  type ActionPreview,
  previewAction,
  type WaitingDish,
} from './previewAction';
export { getProjectedServeTime } from './projection';
export { restoreSnapshot } from './restoreSnapshot';
export {
  getAllRunningSteps,
  getCurrentTimer,
  getNextTimer,
  getNextTransitionTime,
  getProgress,
  getRemainingSec,
  getRingingSteps,
  getRunningSteps,
  getStepsInDisplayOrder,
  getStepStatus,
  isAlarmArmed,
  type MealEntry,
} from './status';
export type * from './types';
