/**
 * Runs `operation` with a signal that aborts after `deadlineMs` or with `signal`.
 * Rejects at that moment even if `operation` ignores its signal.
 */
export async function runWithDeadline<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  deadlineMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) {
    throw new Error('Operation was aborted');
  }
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      abortOperation,
      deadlineMs,
      `Operation exceeded its deadline of ${deadlineMs} ms`,
    );
    const handleAbort = () => abortOperation('Operation was aborted');
    function removeListeners() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }
    function abortOperation(message: string) {
      removeListeners();
      reject(new Error(message));
      controller.abort();
    }
    signal?.addEventListener('abort', handleAbort);
    operation(controller.signal).finally(removeListeners).then(resolve, reject);
  });
}
