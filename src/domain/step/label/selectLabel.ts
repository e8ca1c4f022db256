import type { StepContent } from '../analyzeStep';
import type { EstimateContext } from '../estimate/estimateMinutes';
import type { Activity } from '../grammar/resolveActivities';
import { getText, type Token } from '../grammar/tokenizeText';
import type { StepTask } from '../types';
import {
  INTRODUCTORY_WORDS,
  MOMENTARY_VERBS,
  VAGUE_VERBS,
  WEAK_VERBS,
} from '../words/verbs';
import { createFallbackLabel, createLabel } from './createLabel';

/** "Add the rice, 20 minutes" times the cooking or the wait, not the adding. */
export function createTimedLabel(
  { objects }: StepContent,
  activity: Activity,
  { usesHeat, usesOven }: Pick<StepTask, 'usesHeat' | 'usesOven'>,
): string | null {
  const verb = activity.action?.verb;
  if (!verb) {
    return null;
  }
  const object = objects.get(activity);
  if (!MOMENTARY_VERBS.has(verb)) {
    return createLabel(verb, object);
  }
  if (!usesHeat) {
    return createLabel('wait');
  }
  return createLabel(
    usesOven ? 'bake' : 'cook',
    object?.isFood ? { ...object, particle: null } : undefined,
  );
}

/** The first of `items` with the highest rank. */
export function findHighestRanked<Item>(
  items: readonly Item[],
  getRank: (item: Item) => number,
): Item | undefined {
  let highest: Item | undefined;
  let highestRank = -Infinity;
  for (const item of items) {
    const rank = getRank(item);
    if (rank > highestRank) {
      highest = item;
      highestRank = rank;
    }
  }
  return highest;
}

const MAX_INTRODUCTION_LENGTH = 6;

/** The token count of an opening such as "In each dish,"; 0 when there is none. */
function getIntroductionLength(tokens: readonly Token[]): number {
  const commaIndex = tokens
    .slice(0, MAX_INTRODUCTION_LENGTH)
    .findIndex(({ text }) => text === ',' || text === '.');
  return INTRODUCTORY_WORDS.has(getText(tokens, 0)) &&
    getText(tokens, commaIndex) === ','
    ? commaIndex + 1
    : 0;
}

/** Ranks that fall between whole minutes, so that they only order activities of equal length. */
const ASIDE_RANK = -1;
const WEAK_VERB_RANK = 0;
const VERB_RANK = 0.5;
const OBJECT_RANK = 0.25;

/** Names a step for the verb that takes longest; between equals, for the first that names its food. */
export function createUntimedLabel(
  { source, tokens, activities, objects }: StepContent,
  { activityMinutes }: EstimateContext,
): string {
  const selected = findHighestRanked(activities, activity => {
    const { action, isAside, sentence } = activity;
    if (!action || sentence.role === 'description') {
      return -Infinity;
    }
    if (isAside) {
      return ASIDE_RANK;
    }
    const object = objects.get(activity);
    const objectRank = object ? OBJECT_RANK : 0;
    if (WEAK_VERBS.has(action.verb)) {
      return WEAK_VERB_RANK + objectRank;
    }
    // "Add the rice and stir" is about the adding.
    if (action.verb === 'stir' && !object?.particle) {
      return VERB_RANK + objectRank;
    }
    return (
      (activityMinutes.get(activity) ?? action.estimateMin) +
      VERB_RANK +
      objectRank
    );
  });
  if (!selected?.action) {
    return createFallbackLabel(
      source,
      tokens.slice(getIntroductionLength(tokens)),
    );
  }
  const object = objects.get(selected);
  return !object && VAGUE_VERBS.has(selected.action.verb)
    ? createFallbackLabel(source, tokens.slice(selected.clause.start))
    : createLabel(selected.action.verb, object);
}
