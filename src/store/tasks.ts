const RETRY_DELAY_MS = 5000;

export interface SerialTask {
  /** Resolves, and never rejects, after a run that started later than this call. */
  run(): Promise<void>;
}

/** Owns the store's asynchronous work, so that it can be awaited and stopped. */
export function createTaskRunner() {
  const runningTasks = new Set<Promise<unknown>>();
  const retryTimeouts = new Map<unknown, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function trackTask<Result>(task: Promise<Result>): Promise<Result> {
    const removeTask = () => runningTasks.delete(task);
    runningTasks.add(task);
    task.then(removeTask, removeTask);
    return task;
  }

  /** Runs of `operation` never overlap, waiting calls share one run, and a rejected run is retried. */
  function createSerialTask(operation: () => Promise<void>): SerialTask {
    let lastRun = Promise.resolve();
    let isQueued = false;

    async function runOperation() {
      isQueued = false;
      clearTimeout(retryTimeouts.get(operation));
      try {
        await operation();
      } catch {
        if (!isStopped) {
          retryTimeouts.set(
            operation,
            setTimeout(queueOperation, RETRY_DELAY_MS),
          );
        }
      }
    }

    function queueOperation() {
      if (!isQueued && !isStopped) {
        isQueued = true;
        lastRun = trackTask(lastRun.then(runOperation));
      }
      return lastRun;
    }

    return { run: queueOperation };
  }

  return {
    trackTask,
    createSerialTask,
    isStopped: () => isStopped,
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.allSettled([...runningTasks]);
      }
    },
    stopTasks() {
      isStopped = true;
      retryTimeouts.forEach(timeout => clearTimeout(timeout));
    },
  };
}

export type TaskRunner = ReturnType<typeof createTaskRunner>;
