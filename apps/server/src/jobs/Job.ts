import type { Dependencies } from '../dependencies';

/**
 * Periodic work over rows that are due. The rows are the queue: `run` claims them with
 * `FOR UPDATE SKIP LOCKED`, so any number of workers may run it and a crash loses nothing.
 */
export interface Job {
  name: string;
  intervalMs: number;
  /** Handles everything that is due. One failing row must not stop the others. */
  run(dependencies: Dependencies): Promise<void>;
}
