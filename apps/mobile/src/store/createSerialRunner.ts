import { createTaskQueue } from '@/services/createTaskQueue';

/**
 * Returns a function that resolves once a run of `task` that started after the call has ended.
 * Runs never overlap, and the calls that arrive during one run share the next.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
