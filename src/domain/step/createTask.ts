import { createFallbackLabel } from './createLabel';
import { getActivityMinutes } from './estimateMinutes';
import { getTotalSeconds, type StatedTime } from './findStatedTimes';
import { isOnHeat, type Activity } from './resolveActivities';
import type { Clause } from './splitSentences';
import { hasWord, type Token } from './tokenizeText';
import type { StepTask, StepTimer } from './types';
import { CONSTANT_WORDS, UNATTENDED_WORDS } from './words/actions';
import { MINUTE_SEC } from './words/times';

/** "Cook" for this long, or a time with no known verb, does not need the cook throughout. */
const MIN_UNATTENDED_SEC = 15 * MINUTE_SEC;

function isTimeable({ action }: Activity): boolean {
  return action !== null && action.category !== 'minor';
}

/** Maps each clause to the activity that its time measures: in "Simmer and stir, 5 minutes", the simmering. */
function mapTimedActivities(
  activities: readonly Activity[],
): Map<Clause, Activity> {
  const timedActivities = new Map<Clause, Activity>();
  let lastTimeable: Activity | null = null;
  for (const activity of activities) {
    const continuesLast =
      lastTimeable !== null &&
      !isTimeable(activity) &&
      (!activity.action ||
        lastTimeable.sentence === activity.sentence ||
        lastTimeable.action?.category === 'stove');
    timedActivities.set(
      activity.clause,
      continuesLast && lastTimeable ? lastTimeable : activity,
    );
    if (isTimeable(activity)) lastTimeable = activity;
  }
  return timedActivities;
}

function isHandsOff(
  tokens: readonly Token[],
  { action, clause, sentence }: Activity,
  durationSec: number,
): boolean {
  if (action?.isHandsOff)
    return (
      action.category !== 'stove' || !hasWord(tokens, clause, CONSTANT_WORDS)
    );
  if (action && action.verb !== 'cook' && action.category !== 'minor')
    return false;
  if (action?.verb === 'stir' || hasWord(tokens, clause, CONSTANT_WORDS))
    return false;
  const context = {
    start: Math.max(sentence.start, clause.start - 12),
    end: clause.end,
  };
  return (
    durationSec >= MIN_UNATTENDED_SEC ||
    (action?.verb === 'cook' && hasWord(tokens, context, UNATTENDED_WORDS))
  );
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

interface WeightedActivity {
  activity: Activity;
  durationSec: number;
}

function findLongest(
  candidates: readonly WeightedActivity[],
): WeightedActivity | undefined {
  return candidates.reduce<WeightedActivity | undefined>(
    (longest, candidate) =>
      longest && longest.durationSec >= candidate.durationSec
        ? longest
        : candidate,
    undefined,
  );
}

/** The task's `durationMin` is the sum of `times` rounded up, or null when there are none. */
export function createTask(
  source: string,
  tokens: readonly Token[],
  activities: readonly Activity[],
  times: readonly StatedTime[],
): StepTask {
  const timedActivities =
    times.length > 0 ? mapTimedActivities(activities) : null;
  const timed = times.flatMap(time => {
    const activity = timedActivities?.get(time.clause);
    return activity
      ? [{ activity, time, durationSec: getTotalSeconds([time]) }]
      : [];
  });
  const parts: WeightedActivity[] =
    timed.length > 0
      ? timed
      : activities
          .filter(activity => activity.action)
          .map(activity => ({
            activity,
            durationSec: getActivityMinutes(tokens, activity) * MINUTE_SEC,
          }));
  const label =
    findLongest(parts)?.activity.label ??
    activities.find(activity => activity.label)?.label ??
    createFallbackLabel(source, tokens);
  const handsOffBalanceSec = parts.reduce(
    (balance, { activity, durationSec }) =>
      balance +
      (isHandsOff(tokens, activity, durationSec) ? durationSec : -durationSec),
    0,
  );
  const performed = activities.filter(
    activity => !activity.isAside || timed.length > 0,
  );
  return {
    label,
    kind: handsOffBalanceSec > 0 ? 'handsOff' : 'active',
    durationMin:
      times.length > 0 ? Math.ceil(getTotalSeconds(times) / MINUTE_SEC) : null,
    timers: timed.flatMap(({ activity, time }) =>
      createTimers(time, activity.label ?? label),
    ),
    usesHeat: performed.some(activity => isOnHeat(tokens, activity)),
    usesOven: performed.some(activity => activity.usesOven),
  };
}
