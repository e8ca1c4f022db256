import type { PlanTask } from './tasks';

/** An ordering between two tasks of one dish. `fromIndex` is less than `toIndex`. */
export interface Dependency {
  fromIndex: number;
  toIndex: number;
  type: 'finishToStart' | 'startToStart';
}

export function isOvenTask(task: PlanTask): boolean {
  return task.usesOven && task.kind !== 'preheat';
}

/**
 * The dependency graph of one dish, in ascending order of `toIndex`. A preheat
 * that precedes an oven task leaves the sequence and depends only on the oven.
 */
export function getDependencies(tasks: readonly PlanTask[]): Dependency[] {
  const dependencies: Dependency[] = [];
  const lastOvenIndex = tasks.map(isOvenTask).lastIndexOf(true);
  // The latest sequential task, followed by the tasks that overlap it.
  let concurrentIndexes: number[] = [];
  let preheatIndexes: number[] = [];
  let previousOvenIndexes: number[] = [];
  let previousTask: PlanTask | null = null;

  tasks.forEach((task, toIndex) => {
    const addDependencies = (indexes: number[], type: Dependency['type']) => {
      for (const fromIndex of indexes) {
        dependencies.push({ fromIndex, toIndex, type });
      }
    };

    if (task.kind === 'preheat' && task.usesOven && toIndex < lastOvenIndex) {
      addDependencies(previousOvenIndexes, 'finishToStart');
      preheatIndexes.push(toIndex);
      // "Meanwhile" in the next step refers to this preheat, which already runs beside it.
      previousTask = task.overlapsPreviousStep ? previousTask : null;
      return;
    }

    const overlappedKind = task.overlapsPreviousStep && previousTask?.kind;
    if (overlappedKind && overlappedKind !== 'active') {
      addDependencies(concurrentIndexes.slice(-1), 'startToStart');
      concurrentIndexes.push(toIndex);
    } else if (overlappedKind && concurrentIndexes.length > 1) {
      // Two active tasks beside one hands-off task run one after the other.
      addDependencies(concurrentIndexes.slice(-1), 'finishToStart');
      concurrentIndexes.push(toIndex);
    } else {
      addDependencies(concurrentIndexes, 'finishToStart');
      concurrentIndexes = [toIndex];
    }

    if (isOvenTask(task)) {
      addDependencies(preheatIndexes, 'finishToStart');
      preheatIndexes = [];
      previousOvenIndexes = [toIndex];
    }
    previousTask = task;
  });
  return dependencies;
}

/**
 * The latest start of each task such that it ends by `end`, starts by its entry
 * in `startLimits`, and satisfies `dependencies`.
 */
export function getLatestStarts(
  dependencies: readonly Dependency[],
  durationsMs: readonly number[],
  end: number,
  startLimits: readonly number[] = [],
): number[] {
  const starts = durationsMs.map((durationMs, index) =>
    Math.min(end - durationMs, startLimits[index] ?? Infinity),
  );
  for (const { fromIndex, toIndex, type } of [...dependencies].reverse()) {
    const lagMs = type === 'finishToStart' ? durationsMs[fromIndex]! : 0;
    starts[fromIndex] = Math.min(starts[fromIndex]!, starts[toIndex]! - lagMs);
  }
  return starts;
}
