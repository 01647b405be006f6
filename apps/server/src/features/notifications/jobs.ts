import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const NOTIFICATION_JOBS: Job[] = [];
