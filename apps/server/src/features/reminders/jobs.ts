import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const REMINDER_JOBS: Job[] = [];
