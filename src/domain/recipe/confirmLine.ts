import { getTimeCheckReason, setStepDuration } from '../step';
import type { RecipeLine, Step } from './types';

function hasTimeCheck({ checkFlag, checkReason }: RecipeLine): boolean {
  return (
    checkFlag &&
    (checkReason === 'advancePrep' || checkReason === 'perWeightTime')
  );
}

export function hasTextCheck(line: RecipeLine): boolean {
  return line.checkFlag && !hasTimeCheck(line);
}

export function clearCheck<Line extends RecipeLine>(line: Line): Line {
  return { ...line, checkFlag: false, checkReason: undefined };
}

/** Flags an overnight or per-weight step whose time is undecided. An existing Check comes first. */
export function raiseTimeCheck(step: Step): Step {
  const checkReason = getTimeCheckReason(step);
  const isDecided = step.durationMin !== null || step.timeConfirmed;
  return checkReason && !isDecided && !step.checkFlag
    ? { ...step, checkFlag: true, checkReason }
    : step;
}

/** Accepts the text as recognized. The step's time may then need its own Check. */
export function confirmStepText(step: Step): Step {
  return raiseTimeCheck(clearCheck(step));
}

/** An unchanged `durationMin` keeps the step's named timers. Null is "when ready" or "do ahead". */
export function confirmStepDuration(
  step: Step,
  durationMin: number | null,
): Step {
  const confirmed = { ...step, timeConfirmed: true };
  return durationMin !== null && durationMin === step.durationMin
    ? confirmed
    : setStepDuration(confirmed, durationMin);
}
