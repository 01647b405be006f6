import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../dependencies';
import { AUTH_JOBS } from '../features/auth/jobs';
import { BILLING_JOBS } from '../features/billing/jobs';
import { DOCUMENT_JOBS } from '../features/documents/jobs';
import { DRILL_JOBS } from '../features/drills/jobs';
import { EXPORT_JOBS } from '../features/exports/jobs';
import { HANDOFF_JOBS } from '../features/handoff/jobs';
import { KEY_JOBS } from '../features/keys/jobs';
import { MEMBER_JOBS } from '../features/members/jobs';
import { NOTIFICATION_JOBS } from '../features/notifications/jobs';
import { REMINDER_JOBS } from '../features/reminders/jobs';
import { SETTINGS_JOBS } from '../features/settings/jobs';
import type { Job } from './Job';

/** Delivery is last, so that one pass in this order also sends what the other jobs enqueue. */
export const JOBS: Job[] = [
  ...AUTH_JOBS,
  ...BILLING_JOBS,
  ...MEMBER_JOBS,
  ...KEY_JOBS,
  ...HANDOFF_JOBS,
  ...DOCUMENT_JOBS,
  ...REMINDER_JOBS,
  ...DRILL_JOBS,
  ...EXPORT_JOBS,
  ...SETTINGS_JOBS,
  ...NOTIFICATION_JOBS,
];

async function repeatJob(dependencies: Dependencies, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.name }, 'Job failed');
    }
    // An abort rejects the timer, and the loop condition then ends the job.
    await setTimeout(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Resolves after `signal` aborts and every running job has finished its pass. */
export async function runJobsUntilAborted(
  dependencies: Dependencies,
  signal: AbortSignal
): Promise<void> {
  // Each job's timer listens to `signal`, and so may the caller.
  setMaxListeners(JOBS.length + 1, signal);
  await Promise.all(JOBS.map((job) => repeatJob(dependencies, job, signal)));
}
