import { getStepInterval, isMealClosed, isStepFinished } from './plan';
import {
  exceedsCapacity,
  getCapacity,
  getTemperaturesF,
  RESOURCE_KINDS,
  type ResourceKind,
  usesResource,
} from './resources';
import { getEntries } from './timeline';
import type { Meal, TimeInterval, TimelineEntry } from './types';

/** A period in which one set of steps needs more cooks or ovens than the meal has. */
export interface Conflict extends TimeInterval {
  kind: ResourceKind;
  entries: TimelineEntry[];
  /** Distinct and ascending. Empty when `kind` is `hands`. */
  temperaturesF: number[];
}

function findResourceConflicts(meal: Meal, kind: ResourceKind): Conflict[] {
  const usages = getEntries(meal)
    .filter(({ step }) => usesResource(step, kind) && !isStepFinished(step))
    .map(entry => ({ entry, ...getStepInterval(entry.step) }))
    .filter(({ start, end }) => start < end);
  const boundaries = [
    ...new Set(usages.flatMap(({ start, end }) => [start, end])),
  ].sort((left, right) => left - right);

  return boundaries.slice(1).flatMap((end, index) => {
    const start = boundaries[index]!;
    const entries = usages
      .filter(usage => usage.start < end && usage.end > start)
      .map(usage => usage.entry);
    const steps = entries.map(entry => entry.step);
    if (!exceedsCapacity(steps, kind, getCapacity(meal, kind))) {
      return [];
    }
    const temperaturesF = kind === 'ovens' ? getTemperaturesF(steps) : [];
    return [{ kind, start, end, entries, temperaturesF }];
  });
}

/** The conflicts between the unfinished steps of different dishes, in start order. */
export function findConflicts(meal: Meal): Conflict[] {
  if (isMealClosed(meal)) {
    return [];
  }
  return RESOURCE_KINDS.flatMap(kind => findResourceConflicts(meal, kind)).sort(
    (left, right) => left.start - right.start,
  );
}
