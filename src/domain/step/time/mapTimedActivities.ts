import type { Activity } from '../grammar/resolveActivities';
import type { Clause } from '../grammar/splitSentences';
import { MOMENTARY_VERBS } from '../words/verbs';

export function isTimeable({ action }: Activity): boolean {
  return (
    action !== null &&
    action.category !== 'minor' &&
    !MOMENTARY_VERBS.has(action.verb)
  );
}

/** Maps each clause to the activity that its time measures: in "Simmer and stir, 5 minutes", the simmering. */
export function mapTimedActivities(
  activities: readonly Activity[],
): Map<Clause, Activity> {
  const timedActivities = new Map<Clause, Activity>();
  let lastTimeable: Activity | null = null;
  for (const activity of activities) {
    if (isTimeable(activity)) {
      lastTimeable = activity;
    }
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
