import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const HANDOFF_JOBS: Job[] = [];
