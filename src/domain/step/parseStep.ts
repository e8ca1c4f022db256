import { MAX_STEP_DURATION_MIN } from '../limits';
import {
  analyzeStep,
  type StepAnalysis,
  type StepContent,
} from './analyzeStep';
import { createTask } from './createTask';
import { createEstimateContexts } from './estimate/createEstimateContexts';
import {
  estimateMinutes,
  type EstimateContext,
} from './estimate/estimateMinutes';
import { findImpliedOvenClauses } from './findImpliedOvenClauses';
import type { Activity } from './grammar/resolveActivities';
import { applyLeadTimes } from './overlap/applyLeadTimes';
import { extendOverlaps } from './overlap/extendOverlaps';
import { overlapInterveningSteps } from './overlap/overlapInterveningSteps';
import type { ParsedStep } from './types';
import { PREHEAT_MIN } from './words/times';

type StepTiming = Omit<ParsedStep, 'overlapsPreviousStep' | 'ovenTemperatureF'>;

const HOT_PREHEAT_MIN = 20;
const HOT_OVEN_F = 425;

const isPreheat = (activity: Activity) =>
  activity.action?.category === 'preheat';

function createWorkStep(
  content: StepContent,
  context: EstimateContext,
): StepTiming {
  const { times } = content;
  const task = createTask(content, context);
  const requiresDuration = times.some(time => time.type === 'perWeight');
  const isOverLimit = (task.durationMin ?? 0) > MAX_STEP_DURATION_MIN;
  const requiresAdvancePrep =
    !requiresDuration &&
    (isOverLimit || times.some(time => time.type === 'overnight'));
  const checkFlag = requiresDuration || requiresAdvancePrep;
  let suggestedDurationMin =
    times.length === 0 ? estimateMinutes(content, context) : null;
  if (requiresAdvancePrep && !isOverLimit) {
    suggestedDurationMin = task.durationMin;
  }
  return {
    ...task,
    durationMin: checkFlag ? null : task.durationMin,
    timers: checkFlag ? [] : task.timers,
    suggestedDurationMin,
    durationSource: checkFlag || times.length === 0 ? 'estimate' : 'recipe',
    checkFlag,
    requiresAdvancePrep,
    requiresDuration,
    additionalTask: null,
  };
}

/** Null when the step's time needs a Check, which only the step's own duration can resolve. */
function createPreheatStep(
  analysis: StepAnalysis,
  context: EstimateContext,
): StepTiming | null {
  const preheats = analysis.activities.filter(isPreheat);
  if (preheats.length === 0) {
    return null;
  }
  const preheatClauses = new Set(preheats.map(activity => activity.clause));
  const preheat = createWorkStep(
    {
      ...analysis,
      activities: preheats,
      times: analysis.times.filter(time => preheatClauses.has(time.clause)),
    },
    context,
  );
  const activities = analysis.activities.filter(
    activity => !isPreheat(activity),
  );
  const times = analysis.times.filter(time => !preheatClauses.has(time.clause));
  const hasOtherWork =
    times.length > 0 ||
    activities.some(activity => activity.action && !activity.isAside);
  const work = hasOtherWork
    ? createWorkStep({ ...analysis, activities, times }, context)
    : null;
  if (preheat.checkFlag || work?.checkFlag) {
    return null;
  }
  const isHot =
    preheat.usesOven && (analysis.ovenTemperatureF ?? 0) >= HOT_OVEN_F;
  return {
    ...preheat,
    kind: 'preheat',
    durationMin: preheat.durationMin ?? (isHot ? HOT_PREHEAT_MIN : PREHEAT_MIN),
    suggestedDurationMin: null,
    usesHeat: false,
    additionalTask: work && {
      label: work.label,
      kind: work.kind,
      durationMin: work.durationMin ?? work.suggestedDurationMin ?? 1,
      timers: work.timers,
      usesHeat: work.usesHeat,
      usesOven: work.usesOven,
    },
  };
}

function createStep(
  analysis: StepAnalysis,
  context: EstimateContext,
): ParsedStep {
  const timing =
    createPreheatStep(analysis, context) ?? createWorkStep(analysis, context);
  return {
    ...timing,
    overlapsPreviousStep: analysis.overlapsPreviousStep,
    ovenTemperatureF:
      timing.usesOven || timing.additionalTask?.usesOven
        ? analysis.ovenTemperatureF
        : null,
  };
}

function analyzeSteps(texts: readonly string[]): StepAnalysis[] {
  const analyses: StepAnalysis[] = [];
  texts.forEach((text, index) =>
    analyses.push(analyzeStep(text, analyses[index - 1])),
  );
  const ovenClauses = findImpliedOvenClauses(analyses);
  for (const index of new Set(ovenClauses.map(clause => clause.stepIndex))) {
    const starts = ovenClauses
      .filter(clause => clause.stepIndex === index)
      .map(clause => clause.start);
    analyses[index] = analyzeStep(
      texts[index]!,
      analyses[index - 1],
      new Set(starts),
    );
  }
  return analyses;
}

export function parseStep(text: string): ParsedStep {
  return parseSteps([text])[0]!;
}

/**
 * Parses the steps of one recipe. Each inherits the oven temperature and the food before it, and
 * estimates allow for what the other steps state.
 */
export function parseSteps(texts: readonly string[]): ParsedStep[] {
  const analyses = analyzeSteps(texts);
  const contexts = createEstimateContexts(analyses);
  const steps = analyses.map((analysis, index) =>
    createStep(analysis, contexts[index]!),
  );
  const extended = extendOverlaps(steps, analyses, contexts);
  return applyLeadTimes(overlapInterveningSteps(extended, analyses), analyses);
}
