import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const EXPORT_JOBS: Job[] = [];
