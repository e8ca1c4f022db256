import { MAX_STEP_DURATION_MIN } from '../../limits';
import type { StepContent } from '../analyzeStep';
import type { Activity } from '../grammar/resolveActivities';
import { hasWord } from '../grammar/tokenizeText';
import { isHandwork } from '../words/actions';
import { ENGLISH_WORDS, UNTIL_WORDS } from '../words/cues';

/** What the whole recipe says about the length of an untimed step. */
export interface EstimateContext {
  isHeading: boolean;
  /** The usual length of each activity. Empty when the step needs no estimate. */
  activityMinutes: ReadonlyMap<Activity, number>;
  /** Multiplies the time that the cook spends at the counter and the stove. */
  workScale: number;
}

interface Workload {
  /** Time at the counter and the stove, before `workScale`. */
  workMin: number;
  /** The least that `workMin` can be scaled to. */
  minimumMin: number;
  /** Baking and waiting, which no cook does faster. */
  fixedMin: number;
}

/** Even quick actions take this long when a step has several, or one that lasts "until" something. */
const SUSTAINED_WORK_MIN = 2;
const MIN_SUSTAINED_ACTION_COUNT = 3;
/** For a step in another language, whose verbs are unknown. */
const FOREIGN_STEP_MIN = 3;

const createCategoryMinutes = () => ({
  preheat: 0,
  oven: 0,
  stove: 0,
  wait: 0,
  work: 0,
  minor: 0,
});

export function getWorkload(
  { tokens, activities }: StepContent,
  { activityMinutes }: EstimateContext,
): Workload {
  // Verbs of one category usually describe the same cooking or waiting, so only the longest counts.
  const longest = createCategoryMinutes();
  const minimum = createCategoryMinutes();
  let handworkMin = 0;
  let actionCount = 0;
  for (const activity of activities) {
    const { action, clause } = activity;
    const minutes = activityMinutes.get(activity);
    if (!action || !minutes) {
      continue;
    }
    const { category } = action;
    actionCount += 1;
    if (isHandwork(action)) {
      handworkMin += minutes;
    }
    longest[category] = Math.max(longest[category], minutes);
    minimum[category] = Math.max(
      minimum[category],
      Math.min(minutes, action.minimumMin),
    );
    if (
      actionCount >= MIN_SUSTAINED_ACTION_COUNT ||
      (category === 'minor' && hasWord(tokens, clause, UNTIL_WORDS))
    ) {
      minimum.minor = SUSTAINED_WORK_MIN;
    }
  }
  return {
    workMin: longest.stove + handworkMin,
    minimumMin: Math.max(minimum.stove + minimum.work, minimum.minor),
    fixedMin: longest.oven + longest.wait,
  };
}

/** The usual length of the step's activities; null for a heading, a remark or "Serve", which take no time. */
export function estimateMinutes(
  content: StepContent,
  context: EstimateContext,
): number | null {
  const { tokens, activities } = content;
  if (context.isHeading) {
    return null;
  }
  if (!activities.some(activity => activity.action)) {
    return hasWord(tokens, { start: 0, end: tokens.length }, ENGLISH_WORDS)
      ? null
      : FOREIGN_STEP_MIN;
  }
  const { workMin, minimumMin, fixedMin } = getWorkload(content, context);
  const totalMin = fixedMin + Math.max(minimumMin, workMin * context.workScale);
  if (totalMin === 0) {
    return null;
  }
  // Rounded as a cook would say it: 7, 10, 15, 25.
  const roundedMin =
    totalMin < 10 ? Math.round(totalMin) : 5 * Math.round(totalMin / 5);
  return Math.min(MAX_STEP_DURATION_MIN, roundedMin);
}
