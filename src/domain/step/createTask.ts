import type { StepContent } from './analyzeStep';
import { createFallbackLabel, createLabel } from './createLabel';
import { getActivityMinutes, type EstimateContext } from './estimateMinutes';
import type { StatedTime } from './findSentenceTimes';
import { getTotalSeconds } from './findStatedTimes';
import { isOnHeat, type Activity } from './resolveActivities';
import type { Clause } from './splitSentences';
import { hasWord, type Token } from './tokenizeText';
import type { StepTask, StepTimer } from './types';
import {
  CONSTANT_WORDS,
  MOMENTARY_VERBS,
  UNATTENDED_WORDS,
} from './words/actions';
import { MINUTE_SEC } from './words/times';

/** An activity with its stated or estimated length. */
interface TaskPart {
  activity: Activity;
  durationSec: number;
  label: string | null;
}

/** "Cook" for this long, or a time with no known verb, does not need the cook throughout. */
const MIN_UNATTENDED_SEC = 15 * MINUTE_SEC;
/** How far from its verb a word such as "cover" still applies, in tokens. It keeps parsing linear. */
const CONTEXT_LENGTH = 12;

function isTimeable({ action }: Activity): boolean {
  return (
    action !== null &&
    action.category !== 'minor' &&
    !MOMENTARY_VERBS.has(action.verb)
  );
}

/** Maps each clause to the activity that its time measures: in "Simmer and stir, 5 minutes", the simmering. */
function mapTimedActivities(
  activities: readonly Activity[],
): Map<Clause, Activity> {
  const timedActivities = new Map<Clause, Activity>();
  let lastTimeable: Activity | null = null;
  for (const activity of activities) {
    if (isTimeable(activity)) lastTimeable = activity;
    const isCooking =
      lastTimeable?.action?.category === 'stove' ||
      lastTimeable?.action?.category === 'oven';
    const continuesLast =
      !activity.action ||
      lastTimeable?.sentence === activity.sentence ||
      isCooking;
    timedActivities.set(
      activity.clause,
      (continuesLast && lastTimeable) || activity,
    );
  }
  return timedActivities;
}

function isHandsOff(
  tokens: readonly Token[],
  { activity, durationSec }: TaskPart,
): boolean {
  const { action, sentence } = activity;
  const clause = {
    start: activity.clause.start,
    end: Math.min(
      activity.clause.end,
      activity.clause.start + 2 * CONTEXT_LENGTH,
    ),
  };
  if (action?.isHandsOff)
    return (
      action.category !== 'stove' || !hasWord(tokens, clause, CONSTANT_WORDS)
    );
  if (action?.verb !== 'cook' && isTimeable(activity)) return false;
  if (action?.verb === 'stir' || hasWord(tokens, clause, CONSTANT_WORDS))
    return false;
  const context = {
    start: Math.max(sentence.start, clause.start - CONTEXT_LENGTH),
    end: clause.end,
  };
  return (
    durationSec >= MIN_UNATTENDED_SEC ||
    (action?.verb === 'cook' && hasWord(tokens, context, UNATTENDED_WORDS))
  );
}

/** "Add the rice, 20 minutes" times the cooking or the wait, not the adding. */
function createTimedLabel(
  { action, food }: Activity,
  usesHeat: boolean,
  usesOven: boolean,
): string | null {
  if (!action) return null;
  if (!MOMENTARY_VERBS.has(action.verb)) return createLabel(action.verb, food);
  if (usesOven) return createLabel('bake', food);
  return usesHeat ? createLabel('cook', food) : createLabel('wait', null);
}

function createTimers(
  { type, durationSec, lowerBoundSec }: StatedTime,
  label: string,
): StepTimer[] {
  const timer = {
    label,
    durationSec,
    reminderSec: lowerBoundSec,
    endsWithFlip: false,
  };
  return type === 'perSide'
    ? [{ ...timer, endsWithFlip: true }, timer]
    : [timer];
}

function getEstimatedParts(
  content: StepContent,
  context: EstimateContext,
): TaskPart[] {
  return content.activities.flatMap(activity =>
    activity.action
      ? {
          activity,
          durationSec:
            getActivityMinutes(content, activity, context) * MINUTE_SEC,
          label: createLabel(activity.action.verb, activity.food),
        }
      : [],
  );
}

/** The label of the longest part; between equals, of the first that names its food. */
function selectLabel(parts: readonly TaskPart[]): string | null {
  const getRank = ({ durationSec, activity }: TaskPart) =>
    durationSec + (activity.food ? 0.5 : 0);
  let selected: TaskPart | null = null;
  for (const part of parts) {
    if (part.label && (!selected || getRank(part) > getRank(selected)))
      selected = part;
  }
  return selected?.label ?? null;
}

/** The task's `durationMin` is the sum of the stated times rounded up, or null when there are none. */
export function createTask(
  content: StepContent,
  context: EstimateContext,
): StepTask {
  const { source, tokens, activities, times } = content;
  const isTimed = times.length > 0;
  const performed = activities.filter(activity => isTimed || !activity.isAside);
  const usesHeat = performed.some(activity => isOnHeat(tokens, activity));
  const usesOven = performed.some(activity => activity.usesOven);
  const timedActivities = isTimed ? mapTimedActivities(activities) : null;
  const timedParts = times.flatMap(time => {
    const activity = timedActivities?.get(time.clause);
    return activity
      ? {
          activity,
          time,
          durationSec: getTotalSeconds([time]),
          label: createTimedLabel(activity, usesHeat, usesOven),
        }
      : [];
  });
  const parts = isTimed ? timedParts : getEstimatedParts(content, context);
  const label =
    selectLabel(parts) ??
    selectLabel(getEstimatedParts(content, context)) ??
    createFallbackLabel(source, tokens);
  const handsOffBalanceSec = parts.reduce(
    (balance, part) =>
      balance +
      (isHandsOff(tokens, part) ? part.durationSec : -part.durationSec),
    0,
  );
  return {
    label,
    kind: handsOffBalanceSec > 0 ? 'handsOff' : 'active',
    durationMin: isTimed
      ? Math.ceil(getTotalSeconds(times) / MINUTE_SEC)
      : null,
    timers: timedParts.flatMap(part =>
      createTimers(part.time, part.label ?? label),
    ),
    usesHeat,
    usesOven,
  };
}
