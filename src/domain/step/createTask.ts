import type { StepContent } from './analyzeStep';
import type { EstimateContext } from './estimate/estimateMinutes';
import { isOnHeat, type Activity } from './grammar/resolveActivities';
import type { Token } from './grammar/tokenizeText';
import { isHandsOff } from './isHandsOff';
import {
  createTimedLabel,
  createUntimedLabel,
  findHighestRanked,
} from './label/selectLabel';
import type { StatedTime } from './time/findSentenceTimes';
import { getTotalSeconds } from './time/findStatedTimes';
import { mapTimedActivities } from './time/mapTimedActivities';
import type { StepKind, StepTask, StepTimer } from './types';
import { MINUTE_SEC } from './words/times';

/** An activity with its stated or estimated length. */
interface TaskPart {
  activity: Activity;
  durationSec: number;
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

/** The kind of the greater share of the time. */
function getKind(
  tokens: readonly Token[],
  parts: readonly TaskPart[],
): StepKind {
  let handsOffBalanceSec = 0;
  for (const { activity, durationSec } of parts) {
    handsOffBalanceSec += isHandsOff(tokens, activity, durationSec)
      ? durationSec
      : -durationSec;
  }
  return handsOffBalanceSec > 0 ? 'handsOff' : 'active';
}

function getHeatUse(tokens: readonly Token[], activities: readonly Activity[]) {
  return {
    usesHeat: activities.some(activity => isOnHeat(tokens, activity)),
    usesOven: activities.some(activity => activity.usesOven),
  };
}

function createUntimedTask(
  content: StepContent,
  context: EstimateContext,
): StepTask {
  const { tokens } = content;
  const performed = context.isHeading
    ? []
    : content.activities.filter(activity => !activity.isAside);
  const parts = performed.map(activity => ({
    activity,
    durationSec: (context.activityMinutes.get(activity) ?? 0) * MINUTE_SEC,
  }));
  const { usesHeat, usesOven } = getHeatUse(tokens, performed);
  return {
    label: createUntimedLabel(content, context),
    kind: getKind(tokens, parts),
    durationMin: null,
    timers: [],
    usesHeat,
    usesOven,
  };
}

function createTimedTask(
  content: StepContent,
  context: EstimateContext,
): StepTask {
  const { tokens, activities, times } = content;
  const heatUse = getHeatUse(
    tokens,
    activities.filter(activity => activity.sentence.role !== 'advice'),
  );
  const timedActivities = mapTimedActivities(activities);
  const parts = times.flatMap(time => {
    const activity = timedActivities.get(time.clause);
    return activity
      ? {
          activity,
          time,
          durationSec: getTotalSeconds([time]),
          label: createTimedLabel(content, activity, heatUse),
        }
      : [];
  });
  // "Bake 10 minutes, then cool 30" is the baking step.
  const heatIndex = parts.findIndex(({ activity }) =>
    isOnHeat(tokens, activity),
  );
  const candidates = parts.filter(
    ({ label, activity }, index) =>
      label &&
      !(
        heatIndex >= 0 &&
        index > heatIndex &&
        activity.action?.category === 'wait'
      ),
  );
  const label =
    findHighestRanked(candidates, part => part.durationSec)?.label ??
    createUntimedLabel(content, context);
  return {
    label,
    kind: getKind(tokens, parts),
    durationMin: Math.ceil(getTotalSeconds(times) / MINUTE_SEC),
    timers: parts.flatMap(part => createTimers(part.time, part.label ?? label)),
    ...heatUse,
  };
}

/** The task's `durationMin` is the sum of the stated times rounded up, or null when there are none. */
export function createTask(
  content: StepContent,
  context: EstimateContext,
): StepTask {
  return content.times.length > 0
    ? createTimedTask(content, context)
    : createUntimedTask(content, context);
}
