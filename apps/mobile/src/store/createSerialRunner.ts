/**
 * Returns a function that resolves once a run of `task` that started after the call has ended.
 * Runs never overlap, and the calls that arrive during one run share the next.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;
  return () => {
    if (!waitingRun) {
      waitingRun = latestRun.then(() => {
        waitingRun = null;
        return task();
      });
      latestRun = Promise.allSettled([waitingRun]);
    }
    return waitingRun;
  };
}
