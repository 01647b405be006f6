import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const AUTH_JOBS: Job[] = [];
