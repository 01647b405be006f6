import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const KEY_JOBS: Job[] = [];
