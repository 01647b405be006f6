type Task = () => Promise<void>;

/** Returns a function that runs each task after the earlier ones have ended, even in failure. */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let latestRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = latestRun.then(task);
    latestRun = Promise.allSettled([run]);
    return run;
  };
}
