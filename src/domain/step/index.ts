export { isWorkInOven, setOvenUse } from './editOvenUse';
export {
  acceptSuggestedDuration,
  canConfirmStep,
  getTimeCheckReason,
  setAdditionalTaskDuration,
  setStepDuration,
  setStepText,
} from './editStep';
export { findMissingPreheat } from './findMissingPreheat';
export { findDurations } from './findDurations';
export { isInstructionText } from './isInstructionText';
export { parseStep, parseSteps } from './parseStep';
export type { StepKind, StepTask } from './types';
