import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const DRILL_JOBS: Job[] = [];
