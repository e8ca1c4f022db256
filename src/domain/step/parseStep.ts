import { MAX_STEP_DURATION_MIN } from '../limits';
import { createTask } from './createTask';
import { estimateMinutes } from './estimateMinutes';
import { findOvenTemperatures } from './findOvenTemperatures';
import { findStatedTimes, type StatedTime } from './findStatedTimes';
import { resolveActivities, type Activity } from './resolveActivities';
import { splitSentences } from './splitSentences';
import { startsWithOverlap } from './startsWithOverlap';
import { tokenizeText, type Token } from './tokenizeText';
import type { ParsedStep } from './types';

/** What the preceding steps of a recipe established. */
interface RecipeContext {
  ovenTemperatureF: number | null;
  mainFood: string | null;
}

type StepTiming = Omit<ParsedStep, 'overlapsPreviousStep' | 'ovenTemperatureF'>;

const PREHEAT_MIN = 15;
const HOT_PREHEAT_MIN = 20;
const HOT_OVEN_F = 425;

const isPreheat = (activity: Activity) =>
  activity.action?.category === 'preheat';

function createWorkStep(
  source: string,
  tokens: readonly Token[],
  activities: readonly Activity[],
  times: readonly StatedTime[],
): StepTiming {
  const task = createTask(source, tokens, activities, times);
  const requiresDuration = times.some(time => time.type === 'perWeight');
  const isOverLimit = (task.durationMin ?? 0) > MAX_STEP_DURATION_MIN;
  const requiresAdvancePrep =
    !requiresDuration &&
    (isOverLimit || times.some(time => time.type === 'overnight'));
  const checkFlag = requiresDuration || requiresAdvancePrep;
  let suggestedDurationMin =
    times.length === 0 ? estimateMinutes(tokens, activities) : null;
  if (requiresAdvancePrep && !isOverLimit)
    suggestedDurationMin = task.durationMin;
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
  source: string,
  tokens: readonly Token[],
  activities: readonly Activity[],
  times: readonly StatedTime[],
  temperatureF: number | null,
): StepTiming | null {
  const preheats = activities.filter(isPreheat);
  const preheatClauses = new Set(preheats.map(activity => activity.clause));
  const otherActivities = activities.filter(activity => !isPreheat(activity));
  const otherTimes = times.filter(time => !preheatClauses.has(time.clause));
  const preheat = createWorkStep(
    source,
    tokens,
    preheats,
    times.filter(time => preheatClauses.has(time.clause)),
  );
  const hasOtherWork =
    otherTimes.length > 0 ||
    otherActivities.some(activity => activity.action && !activity.isAside);
  const work = hasOtherWork
    ? createWorkStep(source, tokens, otherActivities, otherTimes)
    : null;
  if (preheat.checkFlag || work?.checkFlag) return null;
  const usesOven = preheats.some(activity => activity.usesOven);
  return {
    ...preheat,
    kind: 'preheat',
    durationMin:
      preheat.durationMin ??
      (usesOven && (temperatureF ?? 0) >= HOT_OVEN_F
        ? HOT_PREHEAT_MIN
        : PREHEAT_MIN),
    suggestedDurationMin: null,
    usesHeat: false,
    usesOven,
    additionalTask: work && {
      label: work.label,
      kind: work.kind,
      durationMin: work.durationMin ?? work.suggestedDurationMin,
      timers: work.timers,
      usesHeat: work.usesHeat,
      usesOven: work.usesOven,
    },
  };
}

function parseStepInContext(
  text: string,
  context: RecipeContext,
): { step: ParsedStep; context: RecipeContext } {
  const tokens = tokenizeText(text);
  const sentences = splitSentences(tokens);
  const times = findStatedTimes(tokens, sentences);
  const { activities, mainFood } = resolveActivities(
    tokens,
    sentences,
    context.mainFood,
  );
  const temperatures = activities.some(activity => activity.usesOven)
    ? findOvenTemperatures(tokens, sentences)
    : [];
  const temperatureF = temperatures[0] ?? context.ovenTemperatureF;
  const timing =
    (activities.some(isPreheat)
      ? createPreheatStep(text, tokens, activities, times, temperatureF)
      : null) ?? createWorkStep(text, tokens, activities, times);
  return {
    step: {
      ...timing,
      overlapsPreviousStep: startsWithOverlap(tokens, sentences),
      ovenTemperatureF:
        timing.usesOven || timing.additionalTask?.usesOven
          ? temperatureF
          : null,
    },
    context: {
      ovenTemperatureF:
        temperatures[temperatures.length - 1] ?? context.ovenTemperatureF,
      mainFood,
    },
  };
}

const EMPTY_CONTEXT: RecipeContext = { ovenTemperatureF: null, mainFood: null };

export function parseStep(text: string): ParsedStep {
  return parseStepInContext(text, EMPTY_CONTEXT).step;
}

/** Parses a recipe's steps in order, so that each inherits the oven temperature and the food before it. */
export function parseSteps(texts: readonly string[]): ParsedStep[] {
  let context = EMPTY_CONTEXT;
  return texts.map(text => {
    const result = parseStepInContext(text, context);
    context = result.context;
    return result.step;
  });
}
